import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that destroys something. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isLoading,
  isDisabled,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Column gap="sm">
        <Button
          variant="danger"
          label={confirmLabel}
          isLoading={isLoading}
          isDisabled={isDisabled}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.goBack')}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
