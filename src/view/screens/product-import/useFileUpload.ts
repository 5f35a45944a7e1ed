import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import { isOutcomeUnknown, toApiError } from '../../../shared/api/ApiError';
import type { ImportPreview } from '../../../shared/api/schema.generated';
import { translateError } from '../../../shared/i18n/translateError';
import { useCreateImportMutation } from '../../../shared/redux/catalogApi';
import type { PickedDocument } from '../../../shared/services/DocumentPicker';

export interface UploadedFile {
  name: string;
  preview: ImportPreview;
}

interface Failure {
  message: string;
  /** Set when the same file could succeed on another attempt. */
  retry?: () => void;
}

// The server's limit. Checking it here spares the upload of a file that would be refused.
const MAX_FILE_MEBIBYTES = 50;

export function useFileUpload(onUploaded: (file: UploadedFile) => void) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const [createImport] = useCreateImportMutation();
  const [upload, setUpload] = useState<{
    fileName: string;
    fraction: number;
  }>();
  const [failure, setFailure] = useState<Failure>();

  async function uploadDocument(document: PickedDocument): Promise<void> {
    if ((document.sizeBytes ?? 0) > MAX_FILE_MEBIBYTES * 2 ** 20) {
      setFailure({
        message: t('errors.import_too_large', { limit: MAX_FILE_MEBIBYTES }),
      });
      return;
    }
    setFailure(undefined);
    setUpload({ fileName: document.name, fraction: 0 });
    const { data: preview, error } = await createImport({
      document,
      onProgress: fraction =>
        setUpload(current => current && { ...current, fraction }),
    });
    setUpload(undefined);
    if (preview) {
      onUploaded({ name: document.name, preview });
      return;
    }
    setFailure({
      message: translateError(error),
      retry: isOutcomeUnknown(toApiError(error))
        ? () => uploadDocument(document)
        : undefined,
    });
  }

  function chooseFile(): void {
    documentPicker.pickSpreadsheet().then(
      document => document && uploadDocument(document),
      () => setFailure({ message: t('catalog.unreadableFile') }),
    );
  }

  return { upload, failure, chooseFile };
}
