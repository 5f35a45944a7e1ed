import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Sheet } from '../../../design-system';
import {
  findRangeError,
  MIN_DATE,
  type DateRange,
} from '../../../shared/utils/dateRange';
import { DateTimeField } from '../../elements/DateTimeField';
import { useReportFormatters } from './useReportFormatters';

const FIELD_NAMES = ['from', 'to'] as const;

interface CustomRangeSheetProps {
  initialRange: DateRange;
  today: string;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  initialRange,
  today,
  onApply,
  onClose,
}: CustomRangeSheetProps) {
  const { t } = useTranslation();
  const { formatDayWithYear } = useReportFormatters();
  const [range, setRange] = useState(initialRange);
  const errorCode = findRangeError(range);
  return (
    <Sheet
      title={t('wallet.customRange.title')}
      subtitle={t('wallet.customRange.subtitle')}
      onClose={onClose}
    >
      {FIELD_NAMES.map(name => (
        <DateTimeField
          key={name}
          mode="date"
          label={t(`wallet.customRange.${name}`)}
          value={range[name]}
          valueText={formatDayWithYear(range[name])}
          minimumDate={MIN_DATE}
          maximumDate={today}
          isInvalid={errorCode !== undefined}
          onChange={date => setRange({ ...range, [name]: date })}
        />
      ))}
      {errorCode && <ErrorText message={t(`errors.${errorCode}`)} />}
      <Button
        size="lg"
        label={t('wallet.customRange.apply')}
        isDisabled={errorCode !== undefined}
        onPress={() => {
          onApply(range);
          onClose();
        }}
      />
    </Sheet>
  );
}
