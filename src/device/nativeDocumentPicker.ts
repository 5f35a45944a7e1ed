import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {
  DocumentPicker,
  PickedDocument,
} from '../shared/services/DocumentPicker';

const LOCAL_FILE_NAME = 'import';

async function pickAndCopyFile(): Promise<PickedDocument> {
  // Providers give CSV files many media types, so a filter would lock some out. The server checks the content.
  const [file] = await pick({ type: types.allFiles });
  // A cloud file is downloaded here, so that a failure is not mistaken for a lost connection during the upload.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${file.uri} failed: ${copy.copyError}`);
  }
  // React Native's FormData takes a file as this descriptor, which the DOM's types lack.
  const formPart = {
    uri: copy.localUri,
    name: LOCAL_FILE_NAME,
    type: 'application/octet-stream',
  } as unknown as Blob;
  return {
    name: file.name ?? LOCAL_FILE_NAME,
    sizeBytes: file.size,
    appendTo: (form, fieldName) => form.append(fieldName, formPart),
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      return await pickAndCopyFile();
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        (error.code === errorCodes.OPERATION_CANCELED ||
          error.code === errorCodes.IN_PROGRESS)
      ) {
        return null;
      }
      throw error;
    }
  },
};
