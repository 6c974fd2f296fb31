import { createStore } from 'zustand/vanilla';
import { createAppContext } from 'src/operations/appContext';
import { createFakeDisk } from '../../fakes/disk';
import { createSampleDisk } from '../../samples/sampleDisk';
import type { PreviewApi } from '../previewApi';
import { DEFAULT_SETTINGS, GRANTED_PERMISSIONS } from '../settings';
import { bindSettings } from './bindSettings';
import { createBrowserServices } from './createBrowserServices';
import { loadSkia } from './loadSkia';
import {
  loadProfile,
  replaceProfile,
  startAutosave,
  type Profile,
} from './profileStorage';
import { printPdf, readProjectFile } from './serverRequests';

async function loadInitialProfile(): Promise<Profile> {
  const seed = await window.takePreviewSeed?.();
  if (seed) {
    await replaceProfile({
      settings: seed.settings,
      disk: createFakeDisk({
        files: new Map(seed.files),
        directories: new Set(seed.directories),
        values: new Map(seed.values),
      }),
    });
  }
  return loadProfile();
}

export async function createPreview(): Promise<PreviewApi> {
  const [profile, skia] = await Promise.all([loadInitialProfile(), loadSkia()]);
  const settings = createStore(() => profile.settings);
  const autosave = startAutosave(profile.disk, settings);
  const fakes = createBrowserServices(profile.disk, skia);
  bindSettings(fakes, settings);

  // The app reads once, at launch, whether it has a geocoder.
  const hasGeocoder = (): boolean =>
    settings.getState().geocoder !== 'notSetUp';
  const hasGeocoderAtLaunch = hasGeocoder();

  return {
    context: createAppContext(
      hasGeocoderAtLaunch ? fakes : { ...fakes, geocoder: null },
    ),
    fakes,
    settings,
    isReloadRequired: () => hasGeocoder() !== hasGeocoderAtLaunch,
    flushStorage: autosave.flush,
    async loadSampleData() {
      const disk = await createSampleDisk({ skia, printPdf, readProjectFile });
      await autosave.stop();
      await replaceProfile({
        disk,
        settings: { ...settings.getState(), ...GRANTED_PERMISSIONS },
      });
    },
    async resetProfile() {
      await autosave.stop();
      await replaceProfile({
        disk: createFakeDisk(),
        settings: DEFAULT_SETTINGS,
      });
    },
  };
}
