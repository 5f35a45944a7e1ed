import CircleCheck from 'lucide-react-native/icons/circle-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../design-system';
import { useOrderTransition } from '../../../hooks/useOrder';
import type { Order } from '../../../shared/api/schema.generated';
import { ActionButton } from '../../elements/ActionButton';
import { countResolvedItems } from '../../elements/orderText';

export function PickerAction({
  order,
  onPacked,
}: {
  order: Order;
  onPacked?: () => void;
}) {
  const { t } = useTranslation();
  const { transitionTo, isLoading } = useOrderTransition(order);
  if (order.allowedActions.includes('complete')) {
    return (
      <ActionButton
        size="lg"
        icon={CircleCheck}
        label={t('orders.actions.complete')}
        isLoading={isLoading}
        onPress={() => transitionTo('completed')}
      />
    );
  }
  const remainingCount = order.items.length - countResolvedItems(order);
  return (
    <>
      {remainingCount > 0 && (
        <Text
          variant="caption"
          color="textTertiary"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {t('orders.queue.remaining', { count: remainingCount })}
        </Text>
      )}
      <ActionButton
        size="lg"
        icon={PackageCheck}
        label={t('orders.actions.pack')}
        isDisabled={remainingCount > 0}
        isLoading={isLoading}
        onPress={async () => (await transitionTo('packed')) && onPacked?.()}
      />
    </>
  );
}
