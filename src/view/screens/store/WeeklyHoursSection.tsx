import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  SectionHeader,
  Sheet,
  Text,
  useToast,
} from '../../../design-system';
import { useAccount } from '../../../hooks/useAccount';
import type {
  OpeningHours,
  TimeRange,
} from '../../../shared/api/schema.generated';
import { DayRow } from './DayRow';
import { formatWeekday } from './hoursText';
import { RangesEditor } from './RangesEditor';
import type { SectionProps } from './sectionProps';

export function WeeklyHoursSection({
  settings: { hours },
  errors,
  isDisabled,
  onChange,
  getRowRef,
}: SectionProps) {
  const { t } = useTranslation();
  const { timezone } = useAccount();
  const showToast = useToast();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const editedDay = hours.find(day => day.weekday === editedWeekday);
  const firstOpenDay = hours.find(day => day.ranges.length > 0);
  const closeSheet = () => setEditedWeekday(undefined);

  function changeRanges(weekday: number, ranges: TimeRange[]): void {
    onChange({
      hours: hours.map(day =>
        day.weekday === weekday ? { weekday, ranges } : day,
      ),
    });
  }

  function copyToAllDays({ weekday, ranges }: OpeningHours): void {
    onChange({ hours: hours.map(day => ({ ...day, ranges })) });
    closeSheet();
    showToast(t('store.hours.copied', { day: formatWeekday(weekday, 'long') }));
  }

  return (
    <>
      <SectionHeader
        title={t('store.hours.title')}
        action={
          firstOpenDay && (
            <Button
              variant="link"
              label={t('store.hours.copyToAll')}
              isDisabled={isDisabled}
              onPress={() => copyToAllDays(firstOpenDay)}
            />
          )
        }
      />
      <ListCard>
        {hours.map((day, index) => (
          <DayRow
            key={day.weekday}
            ref={getRowRef(`hours.${index}`)}
            day={day}
            error={errors[`hours.${index}`]}
            isDisabled={isDisabled}
            onEdit={() => setEditedWeekday(day.weekday)}
            onChange={ranges => changeRanges(day.weekday, ranges)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textTertiary" align="center">
        {t('store.hours.timezone', { timezone: timezone.replace(/_/g, ' ') })}
      </Text>
      {editedDay && (
        <Sheet
          title={formatWeekday(editedDay.weekday, 'long')}
          subtitle={t('store.hours.sheetHint')}
          onClose={closeSheet}
        >
          <RangesEditor
            ranges={editedDay.ranges}
            onChange={ranges => changeRanges(editedDay.weekday, ranges)}
          />
          <Button size="lg" label={t('common.done')} onPress={closeSheet} />
          <Button
            variant="link"
            label={t('store.hours.copyToAll')}
            onPress={() => copyToAllDays(editedDay)}
          />
        </Sheet>
      )}
    </>
  );
}
