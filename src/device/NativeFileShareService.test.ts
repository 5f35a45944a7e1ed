import Share from 'react-native-share';
import { NativeFileShareService } from './NativeFileShareService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

class FakeFileReader {
  result = 'data:text/csv; charset=utf-8;base64,YSxi';
  onload = () => {};
  readAsDataURL() {
    this.onload();
  }
}

Object.assign(globalThis, { FileReader: FakeFileReader });

test('shares the content as a named file, without a storage permission', async () => {
  await new NativeFileShareService().shareFile({
    name: 'statement.csv',
    mimeType: 'text/csv',
    content: new Blob(['a,b']),
  });

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['data:text/csv;base64,YSxi'],
    filenames: ['statement.csv'],
    type: 'text/csv',
    useInternalStorage: true,
    failOnCancel: false,
  });
});
