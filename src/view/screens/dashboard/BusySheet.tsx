import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BUSY_MINUTE_CHOICES } from '../../../config/store';
import { ChipGroup, Column, Row, Sheet, Text } from '../../../design-system';
import type { Store } from '../../../shared/api/schema.generated';
import { ActionButton } from '../../elements/ActionButton';
import { useStoreAction } from './useStoreAction';

const DURATION_MINUTES = {
  halfHour: 30,
  oneHour: 60,
  twoHours: 120,
  untilEnded: undefined,
};

type Duration = keyof typeof DURATION_MINUTES;

export function BusySheet({
  store,
  onClose,
}: {
  store: Store;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { runningKey, runUpdate } = useStoreAction(onClose);
  const [duration, setDuration] = useState<Duration>('oneHour');
  const durationOptions = (Object.keys(DURATION_MINUTES) as Duration[]).map(
    value => ({ value, label: t(`dashboard.durations.${value}`) }),
  );

  const startBusyMode = (minutes: number) =>
    runUpdate(
      String(minutes),
      {
        busyMode: true,
        busyExtraMinutes: minutes,
        busyForMinutes: DURATION_MINUTES[duration],
      },
      t('dashboard.busy.started', {
        minutes: store.preparationMinutes + minutes,
      }),
    );

  return (
    <Sheet
      title={t('dashboard.busy.title')}
      subtitle={t('dashboard.busy.hint', { minutes: store.estimatedMinutes })}
      onClose={onClose}
    >
      <Column gap="sm">
        <Text variant="label">{t('dashboard.busy.duration')}</Text>
        <ChipGroup
          accessibilityLabel={t('dashboard.busy.duration')}
          options={durationOptions}
          value={duration}
          onChange={setDuration}
        />
      </Column>
      <Column gap="sm">
        <Text variant="label">{t('dashboard.busy.extraTime')}</Text>
        <Row wrap gap="sm">
          {BUSY_MINUTE_CHOICES.map(minutes => (
            <ActionButton
              key={minutes}
              size="lg"
              label={t('dashboard.busy.addMinutes', { minutes })}
              isLoading={runningKey === String(minutes)}
              onPress={() => startBusyMode(minutes)}
              style={styles.choice}
            />
          ))}
        </Row>
      </Column>
      {store.busyMode && (
        <ActionButton
          variant="secondary"
          label={t('dashboard.busy.end')}
          isLoading={runningKey === 'end'}
          onPress={() =>
            runUpdate('end', { busyMode: false }, t('dashboard.busy.ended'))
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, paddingHorizontal: 8 },
});
