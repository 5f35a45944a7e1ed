import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, ListRow, Switch } from '../../../design-system';
import type { ImportCounts } from '../../../shared/api/schema.generated';
import { parseStockCount } from '../../../shared/products/productInput';
import { FormTextField } from '../../elements/FormTextField';

export interface StockValues {
  replaceStock: boolean;
  startingStockCount: string;
}

interface StockChoicesProps {
  control: Control<StockValues>;
  counts: ImportCounts;
}

export function StockChoices({ control, counts }: StockChoicesProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'replaceStock' });
  return (
    <>
      {counts.addedWithoutStock > 0 && (
        <Card>
          <FormTextField
            control={control}
            name="startingStockCount"
            label={t('catalog.preview.startingCount')}
            hint={t('catalog.preview.startingCountHint', {
              count: counts.addedWithoutStock,
            })}
            inputMode="numeric"
            enterKeyHint="done"
            rules={{
              validate: text =>
                parseStockCount(String(text)) !== null ||
                t('catalog.preview.startingCountError'),
            }}
          />
        </Card>
      )}
      {counts.recounted > 0 && (
        <ListCard>
          <ListRow
            title={t('catalog.preview.replaceStock')}
            subtitle={t('catalog.preview.replaceStockMessage', {
              count: counts.recounted,
            })}
            trailing={
              <Switch
                value={field.value}
                onChange={field.onChange}
                accessibilityLabel={t('catalog.preview.replaceStock')}
              />
            }
          />
        </ListCard>
      )}
    </>
  );
}
