import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChipGroup,
  Column,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
  Text,
  type OptionGroupProps,
} from '../../../design-system';
import type {
  ImportField,
  ImportPreview,
} from '../../../shared/api/schema.generated';
import { ColumnOption, getColumnTitle } from './ColumnOption';
import { assignColumn, type OptionsEditorProps } from './importOptions';

const FIELDS: readonly ImportField[] = [
  'name',
  'sku',
  'price',
  'stock',
  'category',
  'barcode',
  'aisle',
];
const SEPARATORS = ['point', 'comma'] as const;

/** Reports whether a spreadsheet has a column that could hold one of the fields that were not found. */
function hasUnknownColumns({ source, columns }: ImportPreview): boolean {
  return (
    source === 'spreadsheet' &&
    columns.some(({ field, sample }) => !field && sample) &&
    columns.filter(({ field }) => field).length < FIELDS.length
  );
}

function ChoiceCard<Value extends string>({
  title,
  ...props
}: OptionGroupProps<Value> & { title: string }) {
  return (
    <Card>
      <Column gap="sm">
        <Text variant="label">{title}</Text>
        <ChipGroup accessibilityLabel={title} {...props} />
      </Column>
    </Card>
  );
}

export function ColumnsCard({
  preview,
  isDisabled,
  onChange,
}: OptionsEditorProps) {
  const { t } = useTranslation();
  const { columns, options, sheetName, sheetNames, ambiguity } = preview;
  const [isExpanded, setIsExpanded] = useState(
    ambiguity?.code === 'unknown_columns' || hasUnknownColumns(preview),
  );
  const [editedField, setEditedField] = useState<ImportField>();

  function selectColumn(field: ImportField, columnIndex: number | null): void {
    setEditedField(undefined);
    onChange(assignColumn(options, field, columnIndex));
  }

  function describeField(field: ImportField): string {
    const column = columns.find(candidate => candidate.field === field);
    return column
      ? getColumnTitle(t, column)
      : t('catalog.columns.notImported');
  }

  return (
    <>
      {sheetNames.length > 1 && (
        <ChoiceCard
          title={t('catalog.columns.sheet')}
          options={sheetNames.map(name => ({ value: name, label: name }))}
          value={sheetName}
          onChange={name => isDisabled || onChange({ sheetName: name })}
        />
      )}
      {options.decimalSeparator && (
        <ChoiceCard
          title={t('catalog.columns.decimalSeparator')}
          options={SEPARATORS.map(value => ({
            value,
            label: t(`catalog.columns.${value}`),
          }))}
          value={options.decimalSeparator}
          onChange={decimalSeparator =>
            isDisabled || onChange({ ...options, decimalSeparator })
          }
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon={Columns3} />}
          title={t('catalog.columns.title')}
          subtitle={t('catalog.columns.summary', {
            matched: columns.filter(({ field }) => field).length,
            total: columns.length,
          })}
          trailing={
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={18}
              color="textSecondary"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          FIELDS.map(field => (
            <ListRow
              key={field}
              title={t(`catalog.fields.${field}`)}
              subtitle={describeField(field)}
              isDisabled={isDisabled}
              onPress={() => setEditedField(field)}
            />
          ))}
      </ListCard>
      {editedField && (
        <Sheet
          title={t('catalog.columns.sheetTitle', {
            field: t(`catalog.fields.${editedField}`),
          })}
          onClose={() => setEditedField(undefined)}
        >
          <ListCard>
            {columns.map((column, index) => (
              <ColumnOption
                key={column.letter}
                column={column}
                onPress={() => selectColumn(editedField, index)}
              />
            ))}
          </ListCard>
          <Button
            variant="secondary"
            label={t('catalog.columns.leaveOut')}
            onPress={() => selectColumn(editedField, null)}
          />
        </Sheet>
      )}
    </>
  );
}
