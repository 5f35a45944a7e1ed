import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_SPECIAL_DATE_DAYS,
  MAX_SPECIAL_DATE_LABEL_LENGTH,
} from '../../../config/store';
import {
  Button,
  Column,
  ErrorText,
  SegmentedControl,
  Sheet,
  TextField,
} from '../../../design-system';
import type { SpecialDate } from '../../../shared/api/schema.generated';
import { addDays } from '../../../shared/utils/dateRange';
import { formatCalendarDate } from '../../../shared/utils/wallClock';
import { DateTimeField } from '../../elements/DateTimeField';
import { RangesEditor } from './RangesEditor';
import { appendRange } from './timeRanges';

interface SpecialDateSheetProps {
  initialValue: SpecialDate;
  today: string;
  takenDates: string[];
  onConfirm: (specialDate: SpecialDate) => void;
  /** Absent for a new date. */
  onRemove?: () => void;
  onClose: () => void;
}

export function SpecialDateSheet({
  initialValue,
  today,
  takenDates,
  onConfirm,
  onRemove,
  onClose,
}: SpecialDateSheetProps) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(initialValue.date);
  const [label, setLabel] = useState(initialValue.label);
  const [ranges, setRanges] = useState(initialValue.ranges);
  const isTaken = takenDates.includes(date);
  const isOpen = ranges.length > 0;
  return (
    <Sheet
      title={t('store.specialDates.sheetTitle')}
      subtitle={t('store.specialDates.sheetHint')}
      onClose={onClose}
    >
      <Column gap="xs">
        <DateTimeField
          mode="date"
          label={t('store.specialDates.date')}
          value={date}
          valueText={formatCalendarDate(date, i18n.language)}
          minimumDate={today}
          maximumDate={addDays(today, MAX_SPECIAL_DATE_DAYS)}
          isInvalid={isTaken}
          onChange={setDate}
        />
        {isTaken && <ErrorText message={t('errors.duplicate_date')} />}
      </Column>
      <SegmentedControl
        options={[
          { value: 'closed', label: t('store.hours.closed') },
          { value: 'open', label: t('store.specialDates.differentHours') },
        ]}
        value={isOpen ? 'open' : 'closed'}
        onChange={choice => {
          if (choice === 'closed') {
            setRanges([]);
          } else if (!isOpen) {
            setRanges(appendRange([]));
          }
        }}
      />
      {isOpen && <RangesEditor ranges={ranges} onChange={setRanges} />}
      <TextField
        label={t('store.specialDates.label')}
        placeholder={t('store.specialDates.labelPlaceholder')}
        value={label}
        onChangeText={setLabel}
        maxLength={MAX_SPECIAL_DATE_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <Button
        size="lg"
        label={t('common.done')}
        isDisabled={isTaken}
        onPress={() => onConfirm({ date, label: label.trim(), ranges })}
      />
      {onRemove && (
        <Button
          variant="link"
          label={t('store.specialDates.remove')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
