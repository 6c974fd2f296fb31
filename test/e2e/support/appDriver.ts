import type { Page } from '@playwright/test';
import { createStores } from 'src/store';
import type { Settings } from 'src/types';
import { createFakeDisk } from '../../../dev/fakes/disk';
import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import type { PreviewSeed } from '../../../dev/preview/previewApi';
import {
  DEFAULT_SETTINGS,
  GRANTED_PERMISSIONS,
  type PreviewSettings,
} from '../../../dev/preview/settings';
import { loadSampleDisk } from './sampleDiskCache';

export interface OpenOptions {
  /** The panel's settings. Both permissions default to `granted` when the app is onboarded. */
  panel?: Partial<PreviewSettings>;
  /** The app's own stored settings, such as `onboarded` and `theme`. */
  settings?: Partial<Settings>;
  hasSampleData?: boolean;
  /** The heights of the status bar and the home bar. Both default to 0. */
  safeAreaInsets?: { top: number; bottom: number };
}

export interface AppDriver {
  /** Opens the app without the panel, and replaces all of its stored data. */
  open(options?: OpenOptions): Promise<void>;
  setPanel(changes: Partial<PreviewSettings>): Promise<void>;
  /** Reloads the page and keeps the stored data. */
  restart(): Promise<void>;
}

async function createSeed(
  { panel, settings, hasSampleData }: OpenOptions,
  outputDirectory: string,
): Promise<PreviewSeed> {
  const disk = hasSampleData
    ? await loadSampleDisk(outputDirectory)
    : createFakeDisk();
  const stores = createStores(createFakeKeyValueStorage(disk), null);
  if (settings) {
    stores.settings.update(settings);
  }
  const permissions = stores.settings.get().onboarded
    ? GRANTED_PERMISSIONS
    : {};
  return {
    settings: { ...DEFAULT_SETTINGS, ...permissions, ...panel },
    files: Array.from(disk.files),
    directories: Array.from(disk.directories),
    values: Array.from(disk.values),
  };
}

export async function createAppDriver(
  page: Page,
  outputDirectory: string,
): Promise<AppDriver> {
  const devTools = await page.context().newCDPSession(page);
  const pendingSeeds: PreviewSeed[] = [];
  await page.exposeFunction(
    'takePreviewSeed',
    () => pendingSeeds.pop() ?? null,
  );

  async function loadAppPage(): Promise<void> {
    await page.goto('/app.html');
    await page.waitForFunction(() => window.preview !== undefined);
  }

  async function restart(): Promise<void> {
    await page.evaluate(() => window.preview.flushStorage());
    await loadAppPage();
  }

  return {
    async open(options = {}) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: options.safeAreaInsets ?? {},
      });
      pendingSeeds.push(await createSeed(options, outputDirectory));
      await loadAppPage();
    },
    async setPanel(changes) {
      await page.evaluate(
        values => window.preview.settings.setState(values),
        changes,
      );
      if (await page.evaluate(() => window.preview.isReloadRequired())) {
        await restart();
      }
    },
    restart,
  };
}
