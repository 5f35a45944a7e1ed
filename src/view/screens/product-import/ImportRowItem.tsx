import Boxes from 'lucide-react-native/icons/boxes';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, SPACING, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type {
  ImportOutcome,
  ImportReason,
  ImportRow,
  ImportValues,
} from '../../../shared/api/schema.generated';

const TILES = {
  added: { icon: Plus, tone: 'success' },
  changed: { icon: Pencil, tone: 'info' },
  recounted: { icon: Boxes, tone: 'violet' },
  skipped: { icon: TriangleAlert, tone: 'danger' },
  conflicted: { icon: ShieldCheck, tone: 'warning' },
} as const;

const VALUE_FIELDS = [
  ['name', 'name'],
  ['priceMinor', 'price'],
  ['stockCount', 'stock'],
  ['category', 'category'],
  ['barcode', 'barcode'],
  ['aisle', 'aisle'],
] as const;

function NewValues({ values, isDraft }: ImportRow) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { priceMinor = 0, stockCount, category } = values;
  const stock =
    stockCount === undefined
      ? t('catalog.row.noStock')
      : t('catalog.row.stock', { count: stockCount });
  return (
    <>
      <Text color="textSecondary">
        {[formatMoney(priceMinor), stock, category].filter(Boolean).join(' · ')}
      </Text>
      {isDraft && <Text color="warning">{t('catalog.row.draft')}</Text>}
    </>
  );
}

function ChangedValues({ values, previousValues = {} }: ImportRow) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();

  function formatValue(source: ImportValues, key: keyof ImportValues): string {
    const value = source[key];
    if (typeof value !== 'number') {
      return value || t('catalog.row.emptyValue');
    }
    return key === 'priceMinor' ? formatMoney(value) : formatNumber(value);
  }

  return VALUE_FIELDS.filter(([key]) => key in values).map(([key, field]) => (
    <Text key={key} color="textSecondary">
      {t('catalog.row.change', {
        field: t(`catalog.fields.${field}`),
        previous: formatValue(previousValues, key),
        next: formatValue(values, key),
      })}
    </Text>
  ));
}

function Reason({ code, field, value, firstRowNumber }: ImportReason) {
  const { t } = useTranslation();
  return (
    <Text color="textSecondary">
      {t(`catalog.reasons.${code}`, {
        field: field && t(`catalog.fields.${field}`),
        value,
        firstRowNumber,
      })}
    </Text>
  );
}

export function ImportRowItem({
  row,
  outcome,
}: {
  row: ImportRow;
  outcome: ImportOutcome;
}) {
  const { t } = useTranslation();
  const { name, sku, rowNumber, reason, previousValues } = row;
  return (
    <Row gap="md" align="flex-start" accessible style={styles.row}>
      <IconTile size={36} {...TILES[outcome]} />
      <Column fill>
        <Text variant="rowTitle">{name || t('catalog.row.unnamed')}</Text>
        {outcome === 'added' && <NewValues {...row} />}
        {previousValues && <ChangedValues {...row} />}
        {reason && <Reason {...reason} />}
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {sku
            ? t('catalog.row.captionWithSku', { rowNumber, sku })
            : t('catalog.row.caption', { rowNumber })}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
