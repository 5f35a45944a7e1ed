import {
  launchCamera,
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type { ImagePicker } from '../shared/services/ImagePicker';

// Resizing on the phone keeps the upload small, and re-encodes HEIC, which the server cannot read, as JPEG.
const OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(OPTIONS);
    if (didCancel) {
      return { status: 'cancelled' };
    }
    const { uri, type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri) {
      return { status: errorCode === 'permission' ? 'denied' : 'failed' };
    }
    // React Native's FormData takes a file as this descriptor, which the DOM's types lack.
    const file = { uri, type, name: 'photo' } as unknown as Blob;
    return {
      status: 'picked',
      image: {
        uri,
        appendTo: (form, fieldName) => form.append(fieldName, file),
      },
    };
  },
};
