import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconTile, ListRow, Row, SPACING } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Order } from '../../../shared/api/schema.generated';
import { useExtendOrderMutation } from '../../../shared/redux/ordersApi';
import { ActionButton } from '../../elements/ActionButton';

const EXTENSION_MINUTES = [5, 10, 20] as const;

export function ExtensionCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const runAction = useRunAction();
  const [extendOrder, { isLoading, originalArgs }] = useExtendOrderMutation();
  if (!order.readyBy || !order.allowedActions.includes('extendTime')) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={Timer} tone="warning" isRound />}
        title={t('picking.extension.title')}
        subtitle={t('picking.extension.readyBy', {
          time: formatTime(order.readyBy),
        })}
      />
      <Row gap="sm" align="stretch">
        {EXTENSION_MINUTES.map(minutes => (
          <ActionButton
            key={minutes}
            variant="secondary"
            label={t('picking.extension.option', { minutes })}
            accessibilityLabel={t('picking.extension.optionLabel', { minutes })}
            isLoading={isLoading && originalArgs?.minutes === minutes}
            onPress={() =>
              runAction(
                () => extendOrder({ orderId: order.id, minutes }).unwrap(),
                t('picking.changes.time_extended', { minutes }),
              )
            }
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
