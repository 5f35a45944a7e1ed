import type { ComponentType } from 'react';

/** Values are wall-clock text without a timezone: `HH:MM` in time mode, and `YYYY-MM-DD` in date mode. */
export interface DateTimeDialogProps {
  mode: 'time' | 'date';
  title: string;
  initialValue: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DateTimePickerService {
  /** The platform's picker, which is open while it is mounted. */
  Dialog: ComponentType<DateTimeDialogProps>;
}
