import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const pickMock = pick as jest.Mock;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;

beforeEach(() => {
  pickMock.mockResolvedValue([
    { uri: 'content://drive/7', name: 'Prices.csv', size: 120 },
  ]);
  keepLocalCopyMock.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/import' },
  ]);
});

test('reports the name and size of the picked file', async () => {
  expect(await nativeDocumentPicker.pickSpreadsheet()).toMatchObject({
    name: 'Prices.csv',
    sizeBytes: 120,
  });
});

test('uploads the local copy', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();
  (await nativeDocumentPicker.pickSpreadsheet())?.appendTo(form, 'file');
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/import',
    name: 'import',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the user cancels', async () => {
  pickMock.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await nativeDocumentPicker.pickSpreadsheet()).toBeNull();
});

test('rejects when the file cannot be copied', async () => {
  keepLocalCopyMock.mockResolvedValue([
    { status: 'error', copyError: 'not downloaded' },
  ]);
  await expect(nativeDocumentPicker.pickSpreadsheet()).rejects.toThrow(
    'not downloaded',
  );
});
