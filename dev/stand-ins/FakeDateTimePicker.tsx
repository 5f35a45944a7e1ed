import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  RADIUS,
  Sheet,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../src/design-system';
import type {
  DateTimeDialogProps,
  DateTimePickerService,
} from '../../src/shared/services/DateTimePickerService';

/** Shows the browser's own date or time input, whose value has the service's format. */
function BrowserDialog({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  const isValid =
    value !== '' &&
    value >= (minimumDate ?? value) &&
    value <= (maximumDate ?? value);
  const inputStyle = {
    fontFamily: TYPOGRAPHY.headline.fontFamily,
    fontSize: TYPOGRAPHY.headline.fontSize,
    padding: SPACING.lg,
    border: 'none',
    borderRadius: RADIUS.control,
    color: colors.textPrimary,
    background: colors.inset,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setValue(event.target.value)}
        style={inputStyle}
      />
      <Button
        size="lg"
        label={t('common.done')}
        isDisabled={!isValid}
        onPress={() => onConfirm(value)}
      />
    </Sheet>
  );
}

export const fakeDateTimePicker: DateTimePickerService = {
  Dialog: BrowserDialog,
};
