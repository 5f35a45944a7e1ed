import Share from 'react-native-share';
import type {
  FileShareService,
  SharedFile,
} from '../shared/services/FileShareService';

function readAsBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(';base64,')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

export class NativeFileShareService implements FileShareService {
  async shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${await readAsBase64(content)}`],
      filenames: [name],
      type: mimeType,
      // The app's own cache directory needs no storage permission.
      useInternalStorage: true,
      failOnCancel: false,
    });
  }
}
