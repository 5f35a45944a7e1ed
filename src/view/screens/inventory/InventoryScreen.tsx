import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  Row,
  SPACING,
  useLayout,
  type ScreenHeaderProps,
} from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProducts } from '../../../hooks/useProducts';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { CategoryFilter } from './CategoryFilter';
import { NoMatches, NoProducts } from './EmptyStates';
import { InventoryActions } from './InventoryActions';
import { InventoryToolbar } from './InventoryToolbar';
import { ProductList } from './ProductList';
import { SelectButton, SwitchSelectionButton } from './SelectionControls';
import { NO_FILTER, useInventoryFilter } from './useInventoryFilter';
import { useSelection } from './useSelection';

// One element, so that a keystroke in the search field does not render the header.
const HEADER_ACTIONS = <InventoryActions />;

export function InventoryScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { hasLargeText } = useLayout();
  const query = useProducts();
  const { filter, changeFilter, visibleProducts = [] } = useInventoryFilter();
  const selection = useSelection();
  const { selectedIds, stopSelecting } = selection;
  const products = query.data ?? [];
  const hasProducts = products.length > 0;
  // The filters show while the list loads, so that its rows replace the skeleton without moving.
  const hasFilters = hasProducts || (!query.data && !query.error);

  const header: ScreenHeaderProps = selectedIds
    ? {
        title: t('inventory.selection.title', {
          count: selectedIds.size,
          total: formatNumber(selectedIds.size),
        }),
        subtitle: t('inventory.selection.hint'),
        actions: (
          <IconButton
            icon={X}
            accessibilityLabel={t('inventory.selection.cancel')}
            onPress={stopSelecting}
          />
        ),
      }
    : {
        title: t('inventory.title'),
        subtitle:
          query.data &&
          t('inventory.productCount', {
            count: products.length,
            total: formatNumber(products.length),
          }),
        actions: HEADER_ACTIONS,
      };

  return (
    <Screen
      {...header}
      toolbar={
        hasFilters && (
          <InventoryToolbar
            products={products}
            filter={filter}
            onChange={changeFilter}
          />
        )
      }
      footer={
        selectedIds && (
          <SwitchSelectionButton
            selectedIds={selectedIds}
            onSwitched={stopSelecting}
          />
        )
      }
    >
      <ProductList
        products={visibleProducts}
        filterKey={JSON.stringify(filter)}
        selection={selection}
        onRefresh={query.refetch}
        header={
          hasFilters ? (
            <Row
              wrap={hasLargeText}
              justify="space-between"
              style={styles.listHeader}
            >
              <CategoryFilter
                products={products}
                category={filter.category}
                onChange={changeFilter}
              />
              {visibleProducts.length > 0 && (
                <SelectButton
                  products={visibleProducts}
                  selection={selection}
                />
              )}
            </Row>
          ) : null
        }
        emptyState={
          <QueryContent query={query} skeleton={['rows', 'rows']}>
            {() =>
              hasProducts ? (
                <NoMatches
                  filter={filter}
                  onClear={() => changeFilter(NO_FILTER)}
                />
              ) : (
                <NoProducts />
              )
            }
          </QueryContent>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { columnGap: SPACING.md } });
