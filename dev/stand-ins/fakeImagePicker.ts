import type { ImagePicker } from '../../src/shared/services/ImagePicker';
import { openFileDialog } from './openFileDialog';

/** Opens the browser's file dialog for both the camera and the library. */
export const fakeImagePicker: ImagePicker = {
  async pickImage() {
    const file = await openFileDialog('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    return {
      status: 'picked',
      image: {
        uri: URL.createObjectURL(file),
        appendTo: (form, fieldName) => form.append(fieldName, file),
      },
    };
  },
};
