import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, SIZE, SPACING, Text } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { createShortage } from '../../../shared/picking/substitutes';
import { ActionButton } from '../ActionButton';
import { FormTextField } from '../FormTextField';
import type { StepProps } from './stepProps';

// A larger quantity is typed.
const MAX_BUTTON_COUNT = 15;

export function FoundQtyStep({
  order,
  item,
  pendingUpdate,
  onSubmit,
}: StepProps) {
  const { t } = useTranslation();
  const maxQty = item.qty - 1;

  function submitFoundQty(foundQty: number): void {
    // A retailer who is picking has those units in hand.
    const isPicked =
      order.assignedToCaller &&
      order.status === 'preparing' &&
      !item.substitute;
    onSubmit({
      ...createShortage(item, foundQty),
      picked: isPicked || undefined,
    });
  }

  if (maxQty > MAX_BUTTON_COUNT) {
    return (
      <FoundQtyForm
        maxQty={maxQty}
        isLoading={!!pendingUpdate}
        onSubmit={submitFoundQty}
      />
    );
  }
  return (
    <Column gap="md">
      <Text variant="label">{t('picking.foundQty.question')}</Text>
      <Row wrap gap="sm">
        {Array.from({ length: maxQty }, (_, index) => index + 1).map(
          foundQty => (
            <ActionButton
              key={foundQty}
              variant={foundQty === item.foundQty ? 'primary' : 'secondary'}
              label={String(foundQty)}
              accessibilityLabel={t('picking.item.found', {
                foundQty,
                qty: item.qty,
              })}
              isLoading={pendingUpdate?.foundQty === foundQty}
              onPress={() => submitFoundQty(foundQty)}
              style={styles.button}
            />
          ),
        )}
      </Row>
      <Text variant="caption" color="textTertiary">
        {t('picking.options.foundFewerHint')}
      </Text>
    </Column>
  );
}

function FoundQtyForm({
  maxQty,
  isLoading,
  onSubmit,
}: {
  maxQty: number;
  isLoading: boolean;
  onSubmit: (foundQty: number) => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useForm({
    defaultValues: { foundQty: '' },
  });
  const submitForm = handleSubmit(({ foundQty }) => onSubmit(Number(foundQty)));
  const validateQty = (text: string) =>
    (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= maxQty) ||
    t('picking.foundQty.range', { maxQty });
  return (
    <>
      <FormTextField
        control={control}
        name="foundQty"
        rules={{ validate: validateQty }}
        label={t('picking.foundQty.question')}
        hint={t('picking.options.foundFewerHint')}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={3}
        autoFocus
        onSubmitEditing={
          isLoading || isOffline ? undefined : () => submitForm()
        }
      />
      <ActionButton
        label={t('common.save')}
        isLoading={isLoading}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    // Five buttons fit in a row on the narrowest phone.
    minWidth: '17%',
    minHeight: SIZE.mainButton,
    paddingHorizontal: SPACING.sm,
  },
});
