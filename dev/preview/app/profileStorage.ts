import { clear, delMany, entries, setMany } from 'idb-keyval';
import type { StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from 'src/operations/jobs/serialQueue';
import { createFakeDisk, type FakeDisk } from '../../fakes/disk';
import { DEFAULT_SETTINGS, type PreviewSettings } from '../settings';

/** What survives a reload. IndexedDB holds `settings`, `directories`, `values`, and each file under its path. */
export interface Profile {
  disk: FakeDisk;
  settings: PreviewSettings;
}

interface Autosave {
  flush(): Promise<void>;
  stop(): Promise<void>;
}

function writeProfile(
  { disk, settings }: Profile,
  changedFiles: [string, Uint8Array][],
): Promise<void> {
  return setMany([
    ['settings', settings],
    ['directories', disk.directories],
    ['values', disk.values],
    ...changedFiles,
  ]);
}

export async function loadProfile(): Promise<Profile> {
  const { settings, directories, values, ...files } = Object.fromEntries(
    await entries<string>(),
  );
  return {
    disk: createFakeDisk({
      directories,
      values,
      files: new Map(Object.entries(files)),
    }),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export async function replaceProfile(profile: Profile): Promise<void> {
  await clear();
  await writeProfile(profile, Array.from(profile.disk.files));
}

/** Stores each later change. `disk` must equal the stored disk. */
export function startAutosave(
  disk: FakeDisk,
  settings: StoreApi<PreviewSettings>,
): Autosave {
  const queue = createSerialQueue();
  let storedFiles = new Map(disk.files);
  let timerId: number | undefined;
  let isStopped = false;

  async function saveChanges(): Promise<void> {
    if (isStopped) {
      return;
    }
    const files = new Map(disk.files);
    await writeProfile(
      { disk, settings: settings.getState() },
      Array.from(files).filter(
        ([path, bytes]) => storedFiles.get(path) !== bytes,
      ),
    );
    await delMany(
      Array.from(storedFiles.keys()).filter(path => !files.has(path)),
    );
    storedFiles = files;
  }

  // The save runs in a later task, because the disk reports a change before it applies it.
  function scheduleSave(): void {
    window.clearTimeout(timerId);
    timerId = window.setTimeout(() => queue.enqueue(saveChanges));
  }

  disk.beforeChange = scheduleSave;
  settings.subscribe(scheduleSave);
  return {
    flush: () => queue.enqueue(saveChanges),
    stop: () =>
      queue.enqueue(async () => {
        isStopped = true;
      }),
  };
}
