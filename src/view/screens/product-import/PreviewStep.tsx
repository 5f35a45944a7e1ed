import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type {
  ImportCounts,
  ImportOptions,
  ImportPreview,
  ImportResult,
} from '../../../shared/api/schema.generated';
import { parseStockCount } from '../../../shared/products/productInput';
import {
  useConfirmImportMutation,
  useGetImportProgressQuery,
  useSetImportOptionsMutation,
} from '../../../shared/redux/catalogApi';
import { showFormErrors } from '../../../shared/utils/formErrors';
import { ActionButton } from '../../elements/ActionButton';
import { FormErrorBanner } from '../../elements/FormErrorBanner';
import { Screen } from '../../elements/Screen';
import { FormContent } from '../../elements/ScrollContent';
import { AmbiguityCard } from './AmbiguityCard';
import { ColumnsCard } from './ColumnsCard';
import { CountsCard } from './CountsCard';
import { OutcomeTabs } from './OutcomeTabs';
import { ProgressCard } from './ProgressCard';
import { StockChoices, type StockValues } from './StockChoices';
import type { UploadedFile } from './useFileUpload';

const PROGRESS_INTERVAL_MS = 300;
const SUMMARY_OUTCOMES = ['added', 'changed', 'skipped'] as const;

interface PreviewStepProps {
  file: UploadedFile;
  onPreviewChange: (preview: ImportPreview) => void;
  onConfirmed: (result: ImportResult) => void;
  onBack: () => void;
}

function hasChanges({ added, changed, recounted }: ImportCounts): boolean {
  return added + changed + recounted > 0;
}

function SavingProgress({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const { data } = useGetImportProgressQuery(importId, {
    pollingInterval: PROGRESS_INTERVAL_MS,
  });
  return (
    <ProgressCard
      title={t('catalog.progress.saving')}
      message={t('catalog.progress.savingMessage')}
      fraction={(data?.percent ?? 0) / 100}
    />
  );
}

function PreviewSummary({ source, counts }: ImportPreview) {
  const { t } = useTranslation();
  return (
    <CountsCard
      overline={t(`catalog.sources.${source}`)}
      figures={SUMMARY_OUTCOMES.map(outcome => ({
        label: t(`catalog.outcomes.${outcome}`),
        count: counts[outcome],
      }))}
    >
      {counts.unchanged > 0 && (
        <Text color="onSummaryMuted">
          {t('catalog.preview.unchanged', { count: counts.unchanged })}
        </Text>
      )}
      <Text color="onSummaryMuted">
        {hasChanges(counts)
          ? t('catalog.preview.notSaved')
          : t('catalog.preview.nothingToImport')}
      </Text>
    </CountsCard>
  );
}

export function PreviewStep({
  file: { name, preview },
  onPreviewChange,
  onConfirmed,
  onBack,
}: PreviewStepProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isOffline = useIsOffline();
  const [setOptions, { isLoading: isPreviewing }] =
    useSetImportOptionsMutation();
  const [confirmImport, { isLoading: isSaving }] = useConfirmImportMutation();
  const form = useForm<StockValues>({
    defaultValues: { replaceStock: false, startingStockCount: '' },
  });
  const { id: importId, version, counts, ambiguity } = preview;
  const selectedCount =
    counts.added +
    counts.changed +
    (form.watch('replaceStock') ? counts.recounted : 0);

  const editor = {
    preview,
    isDisabled: isOffline || isPreviewing,
    onChange: (options: ImportOptions) =>
      runAction(async () =>
        onPreviewChange(await setOptions({ importId, options }).unwrap()),
      ),
  };
  const submitForm = form.handleSubmit(async values => {
    const { data: result, error } = await confirmImport({
      importId,
      version,
      replaceStock: values.replaceStock,
      startingStockCount:
        parseStockCount(values.startingStockCount) ?? undefined,
    });
    if (result) {
      onConfirmed(result);
    } else {
      showFormErrors(form, error);
    }
  });

  if (isSaving) {
    return (
      <Screen title={t('catalog.preview.title')} subtitle={name}>
        <SavingProgress importId={importId} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('catalog.preview.title')}
      subtitle={name}
      onBack={onBack}
      toolbar={
        <FormErrorBanner message={form.formState.errors.root?.message} />
      }
      footer={
        ambiguity || hasChanges(counts) ? (
          <ActionButton
            size="lg"
            label={t('catalog.preview.confirm')}
            isLoading={isPreviewing}
            isDisabled={selectedCount === 0}
            onPress={submitForm}
          />
        ) : (
          <Button
            size="lg"
            label={t('catalog.chooseAnotherFile')}
            isLoading={isPreviewing}
            onPress={onBack}
          />
        )
      }
    >
      <FormContent>
        {ambiguity ? (
          <AmbiguityCard ambiguity={ambiguity} {...editor} />
        ) : (
          <PreviewSummary {...preview} />
        )}
        <StockChoices control={form.control} counts={counts} />
        <ColumnsCard {...editor} />
        <OutcomeTabs preview={preview} />
      </FormContent>
    </Screen>
  );
}
