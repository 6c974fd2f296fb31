import type { StoreApi } from 'zustand/vanilla';
import type { AppContext } from 'src/operations/appContext';
import type { FakeServices } from '../fakes/createFakeServices';
import type { PreviewSettings } from './settings';

/** What the app page offers to the panel and to the browser tests. */
export interface PreviewApi {
  context: AppContext;
  fakes: FakeServices;
  settings: StoreApi<PreviewSettings>;
  /** True when a changed setting takes effect only after a reload. */
  isReloadRequired(): boolean;
  /** Resolves when every change so far is in IndexedDB. */
  flushStorage(): Promise<void>;
  /** Replaces the app's stored data. The caller reloads the page. */
  loadSampleData(): Promise<void>;
  /** Removes the app's stored data and restores the default settings. The caller reloads the page. */
  resetProfile(): Promise<void>;
}

/** The initial state of a browser test. It uses arrays because Playwright cannot serialize a Map or a Set. */
export interface PreviewSeed {
  settings: PreviewSettings;
  files: [string, Uint8Array][];
  directories: string[];
  values: [string, string][];
}

/** The app page dispatches it on the top window after it sets `window.preview`. */
export const PREVIEW_READY_EVENT = 'previewready';

declare global {
  interface Window {
    preview: PreviewApi;
    /** Exposed by the browser tests. Resolves with null on a reload. */
    takePreviewSeed?: () => Promise<PreviewSeed | null>;
  }
}
