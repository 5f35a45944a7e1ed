import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../design-system';
import type { useOrder } from '../../hooks/useOrder';
import type { Order } from '../../shared/api/schema.generated';
import { QueryContent } from './QueryContent';

interface OrderQueryContentProps {
  query: ReturnType<typeof useOrder>;
  onBack: () => void;
  children: (order: Order) => ReactNode;
}

/** QueryContent for one order, with the state of an order that the user can no longer see. */
export function OrderQueryContent({
  query,
  onBack,
  children,
}: OrderQueryContentProps) {
  const { t } = useTranslation();
  if (query.isGone) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('orders.detail.goneTitle')}
        message={t('orders.detail.goneMessage')}
        action={<Button label={t('common.goBack')} onPress={onBack} />}
      />
    );
  }
  return (
    <QueryContent query={query} skeleton={['summary', 'rows']}>
      {children}
    </QueryContent>
  );
}
