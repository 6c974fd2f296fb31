import type { StoreApi } from 'zustand/vanilla';
import type { FakeServices } from '../../fakes/createFakeServices';
import { SAMPLE_POSITION } from '../../fakes/location';
import type { PreviewSettings } from '../settings';
import { setCameraImage } from './cameraImage';

const POSITIONS = {
  good: SAMPLE_POSITION,
  weak: { ...SAMPLE_POSITION, accuracyM: 85 },
  mocked: { ...SAMPLE_POSITION, isMocked: true },
  noAltitude: { ...SAMPLE_POSITION, altitudeM: null },
  noSignal: null,
  switchedOff: null,
};
const GEOCODER_BEHAVIORS = {
  answers: 'resolve',
  slow: 'resolve',
  refuses: 'refuse',
  unreachable: 'unreachable',
  notSetUp: 'unreachable',
} as const;
const SLOW_GEOCODER_DELAY_MS = 5000;
// `low` is too little for a capture, but enough for a report.
const FREE_BYTES = { ample: 20_000_000_000, low: 50_000_000, none: 0 };

/** Applies each setting now and when it changes, so a value that a test sets directly on a fake outlasts other changes. */
export function bindSettings(
  fakes: FakeServices,
  settings: StoreApi<PreviewSettings>,
): void {
  const {
    appState,
    camera,
    connectivity,
    disk,
    geocoder,
    location,
    permissions,
  } = fakes;

  function watchSetting<Name extends keyof PreviewSettings>(
    name: Name,
    applyValue: (value: PreviewSettings[Name]) => void,
  ): void {
    applyValue(settings.getState()[name]);
    settings.subscribe((state, previousState) => {
      if (state[name] !== previousState[name]) {
        applyValue(state[name]);
      }
    });
  }

  /** A user makes this change in the system's settings, with the app in the background. */
  function changeSystemSetting<Target, Key extends keyof Target>(
    target: Target,
    key: Key,
    value: Target[Key],
  ): void {
    if (target[key] !== value) {
      appState.setForeground(false);
      target[key] = value;
      appState.setForeground(true);
    }
  }

  watchSetting('cameraImage', image => setCameraImage(camera, image));
  watchSetting('cameraState', state => camera.device.setState({ state }));
  watchSetting('flash', flash =>
    camera.device.setState({ hasFlash: flash === 'available' }),
  );
  watchSetting('cameraPermission', status =>
    changeSystemSetting(permissions.statuses, 'camera', status),
  );
  watchSetting('locationPermission', status =>
    changeSystemSetting(permissions.statuses, 'location', status),
  );
  watchSetting('cameraPromptResult', status => {
    permissions.promptResults.camera = status;
  });
  watchSetting('locationPromptResult', status => {
    permissions.promptResults.location = status;
  });
  watchSetting('fix', fix => {
    location.position = POSITIONS[fix];
    changeSystemSetting(location, 'isEnabled', fix !== 'switchedOff');
  });
  watchSetting('network', network =>
    connectivity.setConnected(network === 'online'),
  );
  watchSetting('geocoder', mode => {
    geocoder.behavior = GEOCODER_BEHAVIORS[mode];
    geocoder.delayMs = mode === 'slow' ? SLOW_GEOCODER_DELAY_MS : 0;
  });
  watchSetting('freeStorage', freeStorage => {
    disk.freeBytes = FREE_BYTES[freeStorage];
  });

  // The result of a prompt becomes a setting, so that the panel shows it and a reload keeps it.
  const { requestPermission } = permissions;
  permissions.requestPermission = async name => {
    await requestPermission(name);
    settings.setState({
      cameraPermission: permissions.statuses.camera,
      locationPermission: permissions.statuses.location,
    });
  };
}
