import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, Column, IconButton, Row, Text } from '../../../design-system';
import type { TimeRange } from '../../../shared/api/schema.generated';
import { DateTimeField } from '../../elements/DateTimeField';
import { appendRange, canAppendRange } from './timeRanges';

interface RangesEditorProps {
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

const MIN_FIELD_WIDTH = 88;

/** Edits one day's ranges. A picker has no 24:00, so a closing time of 00:00 stands for it. */
export function RangesEditor({ ranges, onChange }: RangesEditorProps) {
  const { t } = useTranslation();
  const fieldStyle = {
    minWidth: MIN_FIELD_WIDTH * useWindowDimensions().fontScale,
  };
  const changeRange = (index: number, change: Partial<TimeRange>) =>
    onChange(
      ranges.map((range, rangeIndex) =>
        rangeIndex === index ? { ...range, ...change } : range,
      ),
    );
  return (
    <Column gap="sm">
      {ranges.map(({ open, close }, index) => (
        <Row key={index} wrap gap="sm">
          <Column fill style={fieldStyle}>
            <DateTimeField
              mode="time"
              label={t('store.hours.opens')}
              value={open}
              valueText={open}
              onChange={time => changeRange(index, { open: time })}
            />
          </Column>
          <Column fill style={fieldStyle}>
            <DateTimeField
              mode="time"
              label={t('store.hours.closes')}
              value={close === '24:00' ? '00:00' : close}
              valueText={close}
              onChange={time =>
                changeRange(index, { close: time === '00:00' ? '24:00' : time })
              }
            />
          </Column>
          <IconButton
            icon={Trash}
            accessibilityLabel={t('store.hours.removeRange', { open, close })}
            onPress={() =>
              onChange(ranges.filter((_, rangeIndex) => rangeIndex !== index))
            }
          />
        </Row>
      ))}
      {ranges.length === 0 && (
        <Text color="textSecondary">{t('store.hours.closedAllDay')}</Text>
      )}
      {canAppendRange(ranges) && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('store.hours.addRange')}
          onPress={() => onChange(appendRange(ranges))}
        />
      )}
    </Column>
  );
}
