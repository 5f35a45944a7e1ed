import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SPECIAL_DATE_COUNT } from '../../../config/store';
import {
  ErrorText,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  SPACING,
} from '../../../design-system';
import type { SpecialDate } from '../../../shared/api/schema.generated';
import { addDays } from '../../../shared/utils/dateRange';
import { formatCalendarDate } from '../../../shared/utils/wallClock';
import { formatRanges } from './hoursText';
import { SpecialDateSheet } from './SpecialDateSheet';
import type { SectionProps } from './sectionProps';

export function SpecialDatesSection({
  settings: { specialDates },
  errors,
  today,
  isDisabled,
  onChange,
  getRowRef,
}: SectionProps) {
  const { t, i18n } = useTranslation();
  const [edited, setEdited] = useState<{ original?: SpecialDate }>();
  const otherDates = specialDates.filter(
    ({ date }) => date !== edited?.original?.date,
  );

  function replaceEditedDate(...replacements: SpecialDate[]): void {
    onChange({
      specialDates: [...otherDates, ...replacements].sort((a, b) =>
        a.date.localeCompare(b.date),
      ),
    });
    setEdited(undefined);
  }

  return (
    <>
      <SectionHeader title={t('store.specialDates.title')} />
      <ListCard>
        {specialDates.map((specialDate, index) => {
          const { date, label, ranges } = specialDate;
          const error = errors[`specialDates.${index}`];
          const icon = ranges.length > 0 ? CalendarClock : CalendarOff;
          return (
            <View
              key={date}
              ref={getRowRef(`specialDates.${index}`)}
              style={!!error && styles.invalidRow}
            >
              <ListRow
                leading={<IconTile icon={icon} tone="violet" size={40} />}
                title={[formatCalendarDate(date, i18n.language), label]
                  .filter(Boolean)
                  .join(' · ')}
                subtitle={formatRanges(ranges).join(', ')}
                isDisabled={isDisabled}
                onPress={() => setEdited({ original: specialDate })}
              />
              {!!error && <ErrorText message={error} />}
            </View>
          );
        })}
        <ListRow
          leading={<IconTile icon={CalendarPlus} size={40} />}
          title={t('store.specialDates.add')}
          subtitle={t('store.specialDates.addHint')}
          isDisabled={
            isDisabled || specialDates.length >= MAX_SPECIAL_DATE_COUNT
          }
          onPress={() => setEdited({})}
        />
      </ListCard>
      {edited && (
        <SpecialDateSheet
          initialValue={
            edited.original ?? {
              date: addDays(today, 1),
              label: '',
              ranges: [],
            }
          }
          today={today}
          takenDates={otherDates.map(({ date }) => date)}
          onConfirm={replaceEditedDate}
          onRemove={edited.original && (() => replaceEditedDate())}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ invalidRow: { paddingBottom: SPACING.md } });
