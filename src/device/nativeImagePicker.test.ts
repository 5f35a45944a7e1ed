import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('appends the picked file to a form by its URI', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///cache/1.png', type: 'image/png' }],
  });
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  const result = await nativeImagePicker.pickImage('library');
  if (result.status === 'picked') {
    result.image.appendTo(form, 'photo');
  }

  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///cache/1.png',
    type: 'image/png',
    name: 'photo',
  });
});

test.each<[ImagePickerResponse, string]>([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
])('reports %j as %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativeImagePicker.pickImage('camera')).toEqual({
    status: expectedStatus,
  });
});
