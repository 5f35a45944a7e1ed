import { useState } from 'react';
import type { ImportResult } from '../../../shared/api/schema.generated';
import type { ScreenProps } from '../../../shared/routes';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import type { UploadedFile } from './useFileUpload';

export function ProductImportScreen({
  navigation,
}: ScreenProps<'ProductImport'>) {
  const [file, setFile] = useState<UploadedFile>();
  const [result, setResult] = useState<ImportResult>();
  const discardFile = () => {
    setFile(undefined);
    setResult(undefined);
  };

  if (!file) {
    return <FileStep onUploaded={setFile} onBack={navigation.goBack} />;
  }
  if (!result) {
    return (
      <PreviewStep
        file={file}
        onPreviewChange={preview =>
          setFile(current =>
            current?.preview.id === preview.id
              ? { ...current, preview }
              : current,
          )
        }
        onConfirmed={setResult}
        onBack={discardFile}
      />
    );
  }
  return (
    <ResultStep
      file={file}
      result={result}
      onRestart={discardFile}
      onDone={() => navigation.popTo('Tabs', { screen: 'Inventory' })}
    />
  );
}
