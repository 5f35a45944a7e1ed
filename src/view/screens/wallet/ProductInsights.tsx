import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ProductFigures } from '../../../shared/api/schema.generated';
import { useGetProductReportQuery } from '../../../shared/redux/walletApi';
import type { DateRange } from '../../../shared/utils/dateRange';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { QueryContent } from '../../elements/QueryContent';

interface ProductRankingProps {
  title: string;
  products: ProductFigures[];
  getDetails: (product: ProductFigures) => {
    subtitle: string;
    trailing?: ReactNode;
  };
}

function ProductRanking({ title, products, getDetails }: ProductRankingProps) {
  const navigation = useNavigation();
  if (products.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {products.map(product => (
          <ListRow
            key={product.productId}
            leading={<ProductThumbnail product={product} />}
            title={product.name}
            onPress={
              product.deleted
                ? undefined
                : () =>
                    navigation.navigate('ProductForm', {
                      productId: product.productId,
                    })
            }
            {...getDetails(product)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ProductInsights({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const query = useGetProductReportQuery(range);
  return (
    <QueryContent
      query={{ ...query, data: query.currentData }}
      skeleton={['rows']}
    >
      {({ unavailableProducts, topProducts }) => (
        <>
          <ProductRanking
            title={t('wallet.insights.unavailable')}
            products={unavailableProducts}
            getDetails={({ unavailableCount }) => ({
              subtitle: t('wallet.insights.unavailableCount', {
                count: unavailableCount,
              }),
            })}
          />
          <ProductRanking
            title={t('wallet.insights.topProducts')}
            products={topProducts}
            getDetails={({ soldQty, salesMinor }) => ({
              subtitle: t('wallet.insights.soldCount', {
                count: soldQty,
                quantity: formatNumber(soldQty),
              }),
              trailing: <Text variant="label">{formatMoney(salesMinor)}</Text>,
            })}
          />
        </>
      )}
    </QueryContent>
  );
}
