import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Column,
  ErrorText,
  IconButton,
  RADIUS,
  Row,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useLayout,
  useTheme,
} from '../../../design-system';
import type {
  OpeningHours,
  TimeRange,
} from '../../../shared/api/schema.generated';
import { formatRanges, formatWeekday } from './hoursText';
import {
  appendRange,
  canAppendRange,
  isOpenAllDay,
  MAX_RANGE_COUNT,
} from './timeRanges';

interface DayRowProps {
  ref: Ref<View>;
  day: OpeningHours;
  error: string | undefined;
  isDisabled: boolean;
  onEdit: () => void;
  onChange: (ranges: TimeRange[]) => void;
}

const WEEKDAY_WIDTH = 40;

export function DayRow({
  ref,
  day: { weekday, ranges },
  error,
  isDisabled,
  onEdit,
  onChange,
}: DayRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { hasLargeText } = useLayout();
  const day = formatWeekday(weekday, 'long');
  const rangeTexts = formatRanges(ranges);
  const chipStyle = {
    backgroundColor: ranges.length > 0 ? colors.inset : colors.card,
    borderColor: error ? colors.danger : colors.border,
  };
  const textColor =
    ranges.length > 0 && !isDisabled ? 'textPrimary' : 'textTertiary';

  function addRange(): void {
    onChange(appendRange(ranges));
    onEdit();
  }

  return (
    <View ref={ref} style={styles.row}>
      {!hasLargeText && (
        <View
          aria-hidden
          style={[styles.weekday, { minWidth: WEEKDAY_WIDTH * fontScale }]}
        >
          <Text variant="label">{formatWeekday(weekday, 'short')}</Text>
        </View>
      )}
      <Column fill gap="xs">
        {hasLargeText && (
          <Text variant="label" aria-hidden>
            {day}
          </Text>
        )}
        <Touchable
          aria-label={`${day}: ${rangeTexts.join(', ')}`}
          disabled={isDisabled}
          onPress={onEdit}
        >
          <Row wrap gap="xs">
            {rangeTexts.map((text, index) => (
              <View key={index} style={[styles.chip, chipStyle]}>
                <Text variant="label" color={error ? 'danger' : textColor}>
                  {text}
                </Text>
              </View>
            ))}
          </Row>
        </Touchable>
        {!!error && <ErrorText message={error} />}
      </Column>
      {isOpenAllDay(ranges) && (
        <IconButton
          variant="plain"
          icon={Pencil}
          accessibilityLabel={t('store.hours.editOn', { day })}
          isDisabled={isDisabled}
          onPress={onEdit}
        />
      )}
      {canAppendRange(ranges) && (
        <IconButton
          variant="plain"
          icon={Plus}
          accessibilityLabel={t('store.hours.addRangeOn', { day })}
          isDisabled={isDisabled}
          onPress={addRange}
        />
      )}
      {ranges.length === MAX_RANGE_COUNT && (
        <IconButton
          variant="plain"
          icon={X}
          accessibilityLabel={t('store.hours.removeSecondRangeOn', { day })}
          isDisabled={isDisabled}
          onPress={() => onChange(ranges.slice(0, 1))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: SPACING.sm,
    marginRight: -SPACING.md,
  },
  weekday: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingRight: SPACING.xs,
  },
  chip: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
