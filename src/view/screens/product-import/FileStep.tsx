import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../design-system';
import { ActionButton } from '../../elements/ActionButton';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { ExportCard } from './ExportCard';
import { HeadlineCard } from './HeadlineCard';
import { ProgressCard } from './ProgressCard';
import { useFileUpload, type UploadedFile } from './useFileUpload';

const FILE_KINDS = [
  { kind: 'shop', icon: ShoppingBag, tone: 'violet' },
  { kind: 'spreadsheet', icon: FileSpreadsheet, tone: 'success' },
  { kind: 'update', icon: Tags, tone: 'warning' },
] as const;

interface FileStepProps {
  onUploaded: (file: UploadedFile) => void;
  onBack: () => void;
}

export function FileStep({ onUploaded, onBack }: FileStepProps) {
  const { t } = useTranslation();
  const { upload, failure, chooseFile } = useFileUpload(onUploaded);

  if (upload) {
    const stage = upload.fraction < 1 ? 'uploading' : 'checking';
    return (
      <Screen
        title={t('catalog.title')}
        subtitle={upload.fileName}
        onBack={onBack}
      >
        <ProgressCard
          title={t(`catalog.progress.${stage}`)}
          message={t('catalog.progress.uploadMessage')}
          fraction={upload.fraction}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('catalog.title')}
      onBack={onBack}
      toolbar={
        failure && (
          <Banner
            icon={CircleAlert}
            tone="danger"
            message={failure.message}
            action={
              failure.retry && {
                label: t('common.retry'),
                onPress: failure.retry,
              }
            }
          />
        )
      }
      footer={
        <ActionButton
          size="lg"
          icon={FileUp}
          label={t('catalog.chooseFile')}
          onPress={chooseFile}
        />
      }
    >
      <ScrollContent>
        <HeadlineCard
          icon={FileUp}
          title={t('catalog.start.heading')}
          message={t('catalog.start.message')}
        />
        <SectionHeader title={t('catalog.start.sourcesTitle')} />
        <ListCard>
          {FILE_KINDS.map(({ kind, icon, tone }) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`catalog.start.${kind}Title`)}
              subtitle={t(`catalog.start.${kind}Message`)}
            />
          ))}
        </ListCard>
        <SectionHeader title={t('catalog.export.title')} />
        <ExportCard />
      </ScrollContent>
    </Screen>
  );
}
