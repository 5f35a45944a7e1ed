import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Column, ErrorText, IconButton, Row } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerTime } from '../../../hooks/useServerTime';
import {
  getNextOccurrence,
  splitDateTime,
} from '../../../shared/utils/wallClock';
import { DateTimeField } from '../../elements/DateTimeField';
import { formatDateTime } from '../../elements/storeText';

const CLOCK_INTERVAL_MS = 5000;
const SUGGESTED_DURATION_MS = 30 * 60_000;

interface EndTimeFieldProps {
  name: 'pause' | 'busy';
  /** A date-time in store time, or undefined for no end. */
  value: string | undefined;
  today: string;
  error: string | undefined;
  isDisabled: boolean;
  onChange: (value: string | undefined) => void;
}

/** Picks the optional end of a pause or busy mode. A time that has passed today means tomorrow. */
export function EndTimeField({
  name,
  value,
  today,
  error,
  isDisabled,
  onChange,
}: EndTimeFieldProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column fill>
          <DateTimeField
            mode="time"
            label={t(`store.${name}.end`)}
            value={
              value
                ? splitDateTime(value).time
                : formatTime(nowMs + SUGGESTED_DURATION_MS)
            }
            valueText={value ? formatDateTime(value, today) : t('store.noEnd')}
            isInvalid={!!error}
            isDisabled={isDisabled}
            onChange={time =>
              onChange(getNextOccurrence(time, today, formatTime(nowMs)))
            }
          />
        </Column>
        {!!value && (
          <IconButton
            icon={X}
            accessibilityLabel={t(`store.${name}.removeEnd`)}
            isDisabled={isDisabled}
            onPress={() => onChange(undefined)}
          />
        )}
      </Row>
      {!!error && <ErrorText message={error} />}
    </Column>
  );
}
