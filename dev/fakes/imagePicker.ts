import type { ImagePicker } from 'src/types';
import type { FakeDisk } from './disk';
import { writeTemporaryFile } from './fileSystem';

export interface FakeImagePicker extends ImagePicker {
  /** Stands for the user's choice. Null cancels the picker. */
  chooseFile: () => Promise<Uint8Array | null>;
}

export function createFakeImagePicker(disk: FakeDisk): FakeImagePicker {
  const picker: FakeImagePicker = {
    chooseFile: async () => null,
    async pickImage() {
      const bytes = await picker.chooseFile();
      return bytes && writeTemporaryFile(disk, bytes);
    },
  };
  return picker;
}
