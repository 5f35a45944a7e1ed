import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSetAvailability } from '../../../hooks/useSetAvailability';
import type { Product } from '../../../shared/api/schema.generated';
import {
  MAX_STOCK_COUNT,
  parseStockCount,
} from '../../../shared/products/productInput';
import { getProductStatus } from '../../../shared/products/productStatus';
import { useUpdateProductMutation } from '../../../shared/redux/productsApi';

export interface ProductActions {
  switchProduct(product: Product, available: boolean): Promise<unknown>;
  /** `product` must be the copy that was on screen when the edit began. */
  saveStockCount(product: Product, text: string): Promise<unknown>;
}

/** Returns the writes of a list row. All rows share them, which keeps a row cheap to render. */
export function useProductActions(): ProductActions {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showToast = useToast();
  const runAction = useRunAction();
  const [updateProduct] = useUpdateProductMutation();
  const { setAvailability } = useSetAvailability();

  return useMemo(() => {
    function switchProduct({ id, name }: Product, available: boolean) {
      return runAction(async () => {
        await updateProduct({ productId: id, available }).unwrap();
        if (!available) {
          showToast(t('inventory.availability.turnedOff', { name }), {
            action: {
              label: t('inventory.availability.untilTomorrow'),
              onPress: () =>
                setAvailability([id], 'unavailable_until_tomorrow'),
            },
          });
        }
      });
    }

    function reportSavedStock(product: Product) {
      const { name, stockCount } = product;
      if (getProductStatus(product) === 'off') {
        showToast(t('inventory.stock.savedButOff', { name }), {
          action: {
            label: t('inventory.stock.switchOn'),
            onPress: () => switchProduct(product, true),
          },
        });
      } else {
        showToast(
          t('inventory.stock.saved', { name, total: formatNumber(stockCount) }),
        );
      }
    }

    async function saveStockCount(product: Product, text: string) {
      const stockCount = parseStockCount(text);
      if (stockCount === null) {
        showToast(
          t('inventory.stock.invalid', {
            limit: formatNumber(MAX_STOCK_COUNT),
          }),
          { tone: 'error' },
        );
      } else if (stockCount !== product.stockCount) {
        const update = {
          productId: product.id,
          stockCount,
          expectedStockCount: product.stockCount,
        };
        await runAction(async () =>
          reportSavedStock(await updateProduct(update).unwrap()),
        );
      }
    }

    return { switchProduct, saveStockCount };
  }, [formatNumber, runAction, setAvailability, showToast, t, updateProduct]);
}
