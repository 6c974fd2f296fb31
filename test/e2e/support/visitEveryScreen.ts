import type { Page } from '@playwright/test';
import type { Settings } from 'src/types';
import type { AppDriver } from './appDriver';
import { createUser } from './user';

interface NavigationStep {
  screenName: string;
  /** The controls that lead here from the previous step. */
  taps: (string | RegExp)[];
  /** A control that shows once the screen is complete. */
  lastControl: string | RegExp;
}

const STEPS: NavigationStep[] = [
  { screenName: 'Permissions', taps: [], lastControl: 'Go to camera' },
  {
    screenName: 'Camera',
    taps: ['Allow camera', 'Go to camera'],
    lastControl: 'Flash: auto',
  },
  {
    screenName: 'Photo Detail',
    taps: ['Take photo'],
    lastControl: 'Next photo',
  },
  {
    screenName: 'Photo viewer',
    taps: ['View photo full screen'],
    lastControl: 'Close',
  },
  {
    screenName: 'Settings',
    taps: ['Close', 'Next photo', 'Settings'],
    lastControl: 'Save',
  },
  {
    screenName: 'Logo editor',
    taps: ['Company logo'],
    lastControl: 'Replace logo',
  },
  {
    screenName: 'Gallery',
    taps: ['Back', 'Back', 'Gallery'],
    lastControl: /^Photo at/,
  },
  {
    screenName: 'Gallery selection',
    taps: ['Select', 'Select day: Today'],
    lastControl: 'Clear day: Today',
  },
  {
    screenName: 'Delete dialog',
    taps: ['Delete selected photos'],
    lastControl: 'Delete',
  },
  {
    screenName: 'Report Builder',
    taps: ['Cancel', 'Create report'],
    lastControl: 'Remove photo 1',
  },
  {
    screenName: 'Photo picker',
    taps: ['Add photos'],
    lastControl: /^Photo at/,
  },
  {
    screenName: 'Reports',
    taps: ['Back', 'Back', 'Discard', 'Back', 'Reports'],
    lastControl: 'Options for Weekly site progress',
  },
  {
    screenName: 'Report Preview',
    taps: [/^Weekly site progress/],
    lastControl: 'Share',
  },
  {
    screenName: 'Report menu',
    taps: ['Options for Weekly site progress'],
    lastControl: 'Edit',
  },
];

/** Opens every screen with the sample data, and calls `checkScreen` on each. */
export async function visitEveryScreen(
  { app, page }: { app: AppDriver; page: Page },
  settings: Partial<Settings>,
  checkScreen: (screenName: string) => Promise<void>,
): Promise<void> {
  const { findControl, tapControl } = createUser(page);
  await app.open({
    hasSampleData: true,
    settings: { ...settings, onboarded: false },
  });
  for (const { screenName, taps, lastControl } of STEPS) {
    for (const name of taps) {
      await tapControl(name);
    }
    await findControl(lastControl).waitFor();
    await checkScreen(screenName);
  }
}
