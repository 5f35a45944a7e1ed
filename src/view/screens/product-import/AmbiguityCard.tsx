import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, useAnnouncement } from '../../../design-system';
import type { ImportAmbiguity } from '../../../shared/api/schema.generated';
import { ColumnOption } from './ColumnOption';
import { HeadlineCard } from './HeadlineCard';
import {
  assignColumn,
  listReadings,
  type OptionsEditorProps,
} from './importOptions';

function Question({ title, message }: { title: string; message: string }) {
  useAnnouncement(title);
  return (
    <HeadlineCard icon={CircleQuestionMark} title={title} message={message} />
  );
}

/** Asks what the server needs to know before it reads any row. */
export function AmbiguityCard({
  ambiguity: { code, field, columnIndexes = [], value = '', rowNumber },
  preview: { columns, options },
  isDisabled,
  onChange,
}: OptionsEditorProps & { ambiguity: ImportAmbiguity }) {
  const { t, i18n } = useTranslation();

  if (!field) {
    return (
      <Question
        title={t('catalog.ambiguity.unknownTitle')}
        message={t('catalog.ambiguity.unknownMessage')}
      />
    );
  }
  const fieldLabel = t(`catalog.fields.${field}`);
  if (code === 'ambiguous_column') {
    return (
      <>
        <Question
          title={t('catalog.ambiguity.columnTitle', { field: fieldLabel })}
          message={t('catalog.ambiguity.columnMessage')}
        />
        <ListCard>
          {columnIndexes.map(index => (
            <ColumnOption
              key={index}
              column={columns[index]}
              isDisabled={isDisabled}
              onPress={() => onChange(assignColumn(options, field, index))}
            />
          ))}
        </ListCard>
      </>
    );
  }
  return (
    <>
      <Question
        title={t('catalog.ambiguity.numberTitle', { value })}
        message={t('catalog.ambiguity.numberMessage', {
          field: fieldLabel,
          rowNumber,
        })}
      />
      <ListCard>
        {listReadings(value).map(reading => (
          <ListRow
            key={reading.kind}
            title={t('catalog.ambiguity.reading', {
              // With grouping, 1800 would look like the ambiguous cell again.
              number: reading.value.toLocaleString(i18n.language, {
                useGrouping: false,
              }),
            })}
            subtitle={t(`catalog.ambiguity.${reading.kind}`)}
            isDisabled={isDisabled}
            onPress={() =>
              onChange({
                ...options,
                decimalSeparator: reading.decimalSeparator,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
