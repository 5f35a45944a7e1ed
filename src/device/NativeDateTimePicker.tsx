import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet, useTheme } from '../design-system';
import type {
  DateTimeDialogProps,
  DateTimePickerService,
} from '../shared/services/DateTimePickerService';

type Mode = DateTimeDialogProps['mode'];

// The picker runs in UTC, which has no clock changes, so it shows and returns
// the store's wall-clock value whatever the phone's timezone.
const TIME_ZONE = 'UTC';

function parseValue(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

function formatValue(mode: Mode, date: Date): string {
  const text = date.toISOString();
  return mode === 'date' ? text.slice(0, 10) : text.slice(11, 16);
}

function getPickerOptions(props: DateTimeDialogProps) {
  const { mode, minimumDate, maximumDate } = props;
  return {
    mode,
    timeZoneName: TIME_ZONE,
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue('date', maximumDate) : undefined,
  };
}

export function AndroidDialog(props: DateTimeDialogProps) {
  const { mode, initialValue, onConfirm, onCancel } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatValue(mode, date)),
  );
  const cancelDialog = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      value: parseValue(mode, initialValue),
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export function IosDialog(props: DateTimeDialogProps) {
  const { mode, title, initialValue, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, initialValue));
  return (
    <Sheet title={title} onClose={onCancel} hasWheel>
      <DateTimePicker
        {...getPickerOptions(props)}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.link}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button
        size="lg"
        label={t('common.done')}
        onPress={() => onConfirm(formatValue(mode, date))}
      />
    </Sheet>
  );
}

export const nativeDateTimePicker: DateTimePickerService = {
  Dialog: Platform.OS === 'ios' ? IosDialog : AndroidDialog,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
