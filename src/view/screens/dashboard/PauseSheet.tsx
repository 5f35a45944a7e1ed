import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Sheet } from '../../../design-system';
import { ActionButton } from '../../elements/ActionButton';
import { useStoreAction } from './useStoreAction';

const DURATIONS = [
  { name: 'quarterHour', minutes: 15 },
  { name: 'halfHour', minutes: 30 },
  { name: 'oneHour', minutes: 60 },
  { name: 'twoHours', minutes: 120 },
  { name: 'untilResumed', minutes: undefined },
] as const;

export function PauseSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { runningKey, runUpdate } = useStoreAction(onClose);
  return (
    <Sheet
      title={t('dashboard.pause.title')}
      subtitle={t('dashboard.pause.hint')}
      onClose={onClose}
    >
      <Row wrap gap="sm">
        {DURATIONS.map(({ name, minutes }) => (
          <ActionButton
            key={name}
            variant="secondary"
            size="lg"
            label={t(`dashboard.durations.${name}`)}
            isLoading={runningKey === name}
            onPress={() =>
              runUpdate(
                name,
                { paused: true, pausedForMinutes: minutes },
                t('dashboard.pause.started'),
              )
            }
            style={styles.choice}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '45%' } });
