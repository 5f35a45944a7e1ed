import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  IconTile,
  Row,
  SPACING,
  Text,
  useAnnouncement,
} from '../../../design-system';
import type { ImportResult } from '../../../shared/api/schema.generated';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { CountsCard } from './CountsCard';
import { RowExcerpt } from './RowExcerpt';
import type { UploadedFile } from './useFileUpload';

const WRITTEN_OUTCOMES = ['added', 'changed', 'recounted'] as const;

interface ResultStepProps {
  file: UploadedFile;
  result: ImportResult;
  onRestart: () => void;
  onDone: () => void;
}

export function ResultStep({
  file: { name, preview },
  result,
  onRestart,
  onDone,
}: ResultStepProps) {
  const { t } = useTranslation();
  const rowsQuery = { importId: preview.id, version: preview.version };
  useAnnouncement(t('catalog.result.heading'));
  return (
    <Screen
      title={t('catalog.result.title')}
      subtitle={name}
      onBack={onRestart}
      footer={
        <Button
          size="lg"
          label={t('catalog.result.viewProducts')}
          onPress={onDone}
        />
      }
    >
      <ScrollContent>
        <Row gap="md" style={styles.heading}>
          <IconTile icon={CircleCheck} tone="success" isRound />
          <Column fill>
            <Text role="heading" variant="title">
              {t('catalog.result.heading')}
            </Text>
          </Column>
        </Row>
        <CountsCard
          overline={t(`catalog.sources.${preview.source}`)}
          figures={WRITTEN_OUTCOMES.map(outcome => ({
            label: t(`catalog.result.${outcome}`),
            count: result[outcome],
          }))}
        />
        {result.conflicted > 0 && (
          <RowExcerpt
            {...rowsQuery}
            outcome="conflicted"
            rowCount={result.conflicted}
          />
        )}
        {preview.counts.skipped > 0 && (
          <RowExcerpt
            {...rowsQuery}
            outcome="skipped"
            rowCount={preview.counts.skipped}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { padding: SPACING.xs } });
