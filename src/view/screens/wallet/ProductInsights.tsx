import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ProductFigures } from '../../../shared/api/schema.generated';
import { useGetProductReportQuery } from '../../../shared/redux/walletApi';
import type { DateRange } from '../../../shared/utils/dateRange';
import { ProductThumbnail } from '../../elements/ProductThumbnail';
import { QueryContent } from '../../elements/QueryContent';
import { AmountRow } from './AmountRow';

function RankingCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}) {
  return (
    children.length > 0 && (
      <>
        <SectionHeader title={title} />
        <ListCard>{children}</ListCard>
      </>
    )
  );
}

export function ProductInsights({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const query = useGetProductReportQuery(range);
  const getRowProps = (product: ProductFigures) => ({
    leading: <ProductThumbnail product={product} />,
    title: product.name,
    onPress: product.deleted
      ? undefined
      : () =>
          navigation.navigate('ProductForm', { productId: product.productId }),
  });
  return (
    <QueryContent
      query={{ ...query, data: query.currentData }}
      skeleton={['rows']}
    >
      {({ unavailableProducts, topProducts }) => (
        <>
          <RankingCard title={t('wallet.insights.unavailable')}>
            {unavailableProducts.map(product => (
              <ListRow
                key={product.productId}
                {...getRowProps(product)}
                subtitle={t('wallet.insights.unavailableCount', {
                  count: product.unavailableCount,
                })}
              />
            ))}
          </RankingCard>
          <RankingCard title={t('wallet.insights.topProducts')}>
            {topProducts.map(product => (
              <AmountRow
                key={product.productId}
                {...getRowProps(product)}
                subtitle={t('wallet.insights.soldCount', {
                  count: product.soldQty,
                  quantity: formatNumber(product.soldQty),
                })}
                amount={formatMoney(product.salesMinor)}
              />
            ))}
          </RankingCard>
        </>
      )}
    </QueryContent>
  );
}
