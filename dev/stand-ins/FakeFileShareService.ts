import type {
  FileShareService,
  SharedFile,
} from '../../src/shared/services/FileShareService';

/** Downloads the file in place of the share sheet. */
export class FakeFileShareService implements FileShareService {
  async shareFile({ name, content }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(content);
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
