import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Text,
} from '../../../design-system';
import { ActionButton } from '../ActionButton';
import type { ItemStep, StepProps } from './stepProps';

type OpenStep = (step: ItemStep) => void;

export function OptionsStep({
  order,
  item,
  pendingUpdate,
  onSubmit,
  onOpenStep,
}: StepProps & { onOpenStep: OpenStep }) {
  const { t } = useTranslation();
  const canAdjust = order.allowedActions.includes('adjustItems');
  const isLastAvailable =
    !item.unavailable &&
    order.items.every(other => other.id === item.id || other.unavailable);
  // A packed order's flags are final, so a retailer makes the same changes through foundQty.
  const restoration = canAdjust
    ? { foundQty: item.qty }
    : { unavailable: false };
  const removal = canAdjust ? { foundQty: 0 } : { unavailable: true };
  const isRemoving =
    pendingUpdate?.foundQty === 0 || pendingUpdate?.unavailable === true;

  return (
    <>
      {canAdjust ? (
        <AdjustmentOptions item={item} onOpenStep={onOpenStep} />
      ) : (
        <Text color="textSecondary">
          {t(
            isLastAvailable
              ? 'picking.options.pickerLastItemHint'
              : 'picking.options.pickerHint',
          )}
        </Text>
      )}
      {isLastAvailable && (
        <Banner
          tone="danger"
          icon={Ban}
          message={t('orders.item.lastItemMessage')}
        />
      )}
      <Column gap="sm">
        {(item.unavailable || (canAdjust && item.foundQty !== undefined)) && (
          <ActionButton
            variant="secondary"
            icon={Undo2}
            label={t(
              item.unavailable
                ? 'orders.item.markAvailable'
                : 'picking.options.undo',
            )}
            isLoading={!!pendingUpdate && !isRemoving}
            onPress={() => onSubmit(restoration)}
          />
        )}
        {!item.unavailable && (
          <ActionButton
            variant={isLastAvailable ? 'danger' : 'secondary'}
            icon={Ban}
            label={t(
              isLastAvailable
                ? 'orders.actions.cancel'
                : 'orders.item.markUnavailable',
            )}
            isLoading={isRemoving}
            onPress={() =>
              onSubmit({ ...removal, confirmCancellation: isLastAvailable })
            }
          />
        )}
      </Column>
    </>
  );
}

function AdjustmentOptions({
  item,
  onOpenStep,
}: Pick<StepProps, 'item'> & { onOpenStep: OpenStep }) {
  const { t } = useTranslation();
  const { qty, foundQty, substitute, preference = 'substitute' } = item;
  return (
    <ListCard>
      {qty > 1 && (
        <ListRow
          leading={<IconTile icon={PackageMinus} tone="warning" />}
          title={t('picking.options.foundFewer')}
          subtitle={
            foundQty === undefined
              ? t('picking.options.foundFewerHint')
              : t('picking.item.found', { foundQty, qty })
          }
          onPress={() => onOpenStep('foundQty')}
        />
      )}
      <ListRow
        leading={
          <IconTile
            icon={ArrowLeftRight}
            tone={preference === 'remove' ? 'neutral' : 'info'}
          />
        }
        title={t(
          substitute
            ? 'picking.options.changeSubstitute'
            : 'picking.options.substitute',
        )}
        subtitle={
          substitute
            ? `${substitute.qty} × ${substitute.name}`
            : t(`picking.preference.${preference}`)
        }
        isDisabled={preference === 'remove'}
        onPress={() => onOpenStep('substitute')}
      />
    </ListCard>
  );
}
