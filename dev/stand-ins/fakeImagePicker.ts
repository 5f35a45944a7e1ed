import type { ImagePicker } from '../../src/shared/services/ImagePicker';

/** Opens the browser's file dialog for both the camera and the library. */
export const fakeImagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                status: 'picked',
                image: {
                  uri: URL.createObjectURL(file),
                  appendTo: (form, fieldName) => form.append(fieldName, file),
                },
              }
            : { status: 'cancelled' },
        );
      };
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.click();
    }),
};
