import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Column,
  EmptyState,
  ListCard,
  ListRow,
  Text,
  useLayout,
  useTheme,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useProductSearch } from '../../../hooks/useProducts';
import type { Product } from '../../../shared/api/schema.generated';
import {
  canSubstitute,
  createSubstitution,
  getReplaceableQty,
  suggestSubstitutes,
} from '../../../shared/picking/substitutes';
import { ProductThumbnail } from '../ProductThumbnail';
import { QueryContent } from '../QueryContent';
import { SearchField } from '../SearchField';
import type { StepProps } from './stepProps';

const MAX_ROW_COUNT = 12;

export function SubstituteStep(props: StepProps) {
  const { item } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const query = useProductSearch(searchText);
  const isSearching = searchText.trim() !== '';

  return (
    <>
      <Column gap="xs">
        <Text variant="label">
          {t('picking.substitute.question', { count: getReplaceableQty(item) })}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('picking.substitute.priceRule', {
            price: formatMoney(item.unitPriceMinor ?? 0),
          })}
        </Text>
      </Column>
      <SearchField
        label={t('picking.substitute.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={query} skeleton={['rows']}>
        {products => {
          const candidates = isSearching
            ? products.filter(product => canSubstitute(product, item))
            : suggestSubstitutes(products, item);
          return candidates.length === 0 ? (
            <EmptyState
              icon={SearchX}
              title={t(
                isSearching
                  ? 'picking.substitute.noMatchTitle'
                  : 'picking.substitute.noSuggestionTitle',
              )}
              message={t('picking.substitute.emptyMessage')}
            />
          ) : (
            <ListCard>
              {candidates.slice(0, MAX_ROW_COUNT).map(product => (
                <SubstituteRow key={product.id} product={product} {...props} />
              ))}
            </ListCard>
          );
        }}
      </QueryContent>
    </>
  );
}

function SubstituteRow({
  product,
  item,
  pendingUpdate,
  onSubmit,
}: StepProps & { product: Product }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatNumber } = useFormatters();
  const { isCompact } = useLayout();
  const isOffline = useIsOffline();
  const update = createSubstitution(item, product);
  const chargedMinor = Math.min(product.priceMinor, item.unitPriceMinor ?? 0);
  const unitPrice = t('picking.substitute.unitPrice', {
    price: formatMoney(chargedMinor),
  });
  const details = [
    isCompact && unitPrice,
    t('picking.substitute.stock', { stock: formatNumber(product.stockCount) }),
    chargedMinor < product.priceMinor &&
      t('picking.substitute.usualPrice', {
        price: formatMoney(product.priceMinor),
      }),
  ];
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={`${update.substitute.qty} × ${product.name}`}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        pendingUpdate?.substitute?.productId === product.id ? (
          <ActivityIndicator
            color={colors.link}
            aria-label={t('common.loading')}
          />
        ) : (
          !isCompact && <Text variant="label">{unitPrice}</Text>
        )
      }
      isDisabled={isOffline || !!pendingUpdate}
      onPress={() => onSubmit(update)}
    />
  );
}
