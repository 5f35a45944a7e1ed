import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../../design-system';
import type { ImportColumn } from '../../../shared/api/schema.generated';

interface ColumnOptionProps {
  column: ImportColumn;
  isDisabled?: boolean;
  onPress: () => void;
}

export function getColumnTitle(
  t: TFunction,
  { header, letter }: ImportColumn,
): string {
  return header || t('catalog.columns.untitled', { letter });
}

/** One column of the file, with a sample value and the field that uses it. */
export function ColumnOption({ column, ...props }: ColumnOptionProps) {
  const { t } = useTranslation();
  const { sample, field } = column;
  return (
    <ListRow
      title={getColumnTitle(t, column)}
      subtitle={
        sample
          ? t('catalog.columns.sample', { sample })
          : t('catalog.columns.empty')
      }
      trailing={
        field && <Badge tone="info" label={t(`catalog.fields.${field}`)} />
      }
      {...props}
    />
  );
}
