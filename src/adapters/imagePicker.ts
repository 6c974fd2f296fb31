import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from 'src/types';
import { decodeFileUri } from './fileUri';

async function openPhotoLibrary(): Promise<string | null> {
  // `quality` and `maxWidth` would re-encode the file, and `includeExtra` needs a permission.
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // Asks for JPEG instead of HEIC.
      assetRepresentationMode: 'compatible',
    });
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(
      `launchImageLibrary returned no image: errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  return decodeFileUri(uri);
}

export function createImagePicker(): ImagePicker {
  let isOpen = false;

  return {
    async pickImage() {
      // The library keeps one callback, so a second launch would leave the first unsettled.
      if (isOpen) {
        return null;
      }
      isOpen = true;
      try {
        return await openPhotoLibrary();
      } finally {
        isOpen = false;
      }
    },
  };
}
