import type { PreviewSettings } from '../settings';

type ChoiceName = Exclude<keyof PreviewSettings, 'cameraImage'>;

/** `options` must have a label for every value of the setting. */
export type Field = {
  [Name in ChoiceName]: {
    name: Name;
    label: string;
    options: Record<PreviewSettings[Name], string>;
  };
}[ChoiceName];

export const CAMERA_FIELDS: Field[] = [
  {
    name: 'cameraState',
    label: 'Camera state',
    options: {
      ready: 'Ready',
      starting: 'Starting',
      interrupted: 'Interrupted',
      unavailable: 'No camera',
      error: 'Error',
    },
  },
  {
    name: 'flash',
    label: 'Flash',
    options: { available: 'Available', none: 'No flash' },
  },
];

export const PERMISSION_FIELDS: Field[] = [
  {
    name: 'cameraPermission',
    label: 'Camera access',
    options: {
      undetermined: 'Not asked',
      granted: 'Granted',
      denied: 'Denied',
    },
  },
  {
    name: 'cameraPromptResult',
    label: 'Camera prompt',
    options: { granted: 'User allows', denied: 'User denies' },
  },
  {
    name: 'locationPermission',
    label: 'Location access',
    options: {
      undetermined: 'Not asked',
      granted: 'Granted',
      approximate: 'Approximate',
      denied: 'Denied',
    },
  },
  {
    name: 'locationPromptResult',
    label: 'Location prompt',
    options: {
      granted: 'User allows',
      approximate: 'Approximate only',
      denied: 'User denies',
    },
  },
];

export const CONDITION_FIELDS: Field[] = [
  {
    name: 'fix',
    label: 'Location fix',
    options: {
      good: 'Good',
      weak: 'Weak',
      mocked: 'Mocked',
      noAltitude: 'No altitude',
      noSignal: 'No signal',
      switchedOff: 'Switched off',
    },
  },
  {
    name: 'network',
    label: 'Network',
    options: { online: 'Online', offline: 'Offline' },
  },
  {
    name: 'geocoder',
    label: 'Geocoder',
    options: {
      answers: 'Answers',
      slow: 'Slow',
      refuses: 'Refuses',
      unreachable: 'Unreachable',
      notSetUp: 'Not set up',
    },
  },
  {
    name: 'freeStorage',
    label: 'Free storage',
    options: { ample: '20 GB', low: '50 MB', none: 'None' },
  },
];
