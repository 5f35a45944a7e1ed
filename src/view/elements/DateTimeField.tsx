import { useState } from 'react';
import { FieldButton, type FieldButtonProps } from '../../design-system';
import { useServices } from '../../hooks/useServices';
import type { DateTimeDialogProps } from '../../shared/services/DateTimePickerService';

type DateTimeFieldProps = Omit<FieldButtonProps, 'onPress'> &
  Pick<DateTimeDialogProps, 'mode' | 'minimumDate' | 'maximumDate'> & {
    /** `HH:MM` or `YYYY-MM-DD`, in store time. */
    value: string;
    onChange: (value: string) => void;
  };

/** A field that opens the platform's time or date picker. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...buttonProps
}: DateTimeFieldProps) {
  const { Dialog } = useServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          mode={mode}
          title={buttonProps.label}
          initialValue={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
