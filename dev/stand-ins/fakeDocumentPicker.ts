import type { DocumentPicker } from '../../src/shared/services/DocumentPicker';
import { openFileDialog } from './openFileDialog';

export const fakeDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const file = await openFileDialog();
    return file
      ? {
          name: file.name,
          sizeBytes: file.size,
          appendTo: (form, fieldName) => form.append(fieldName, file),
        }
      : null;
  },
};
