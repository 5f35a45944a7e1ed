import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  IconTile,
  ListCard,
  ListRow,
  SelectField,
  SPACING,
  Switch,
  type IconComponent,
  type Tone,
} from '../../../design-system';
import { BUSY_MINUTE_CHOICES } from '../../../config/store';
import { EndTimeField } from './EndTimeField';
import type { SectionProps } from './sectionProps';

const DEFAULT_BUSY_MINUTES = 20;

interface SwitchRowProps {
  name: 'pause' | 'busy' | 'closedToday';
  icon: IconComponent;
  tone: Tone;
  value: boolean;
  isDisabled: boolean;
  onChange: (value: boolean) => void;
}

function SwitchRow({ name, icon, tone, ...switchProps }: SwitchRowProps) {
  const { t } = useTranslation();
  const title = t(`store.${name}.title`);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      title={title}
      subtitle={t(`store.${name}.hint`)}
      trailing={<Switch accessibilityLabel={title} {...switchProps} />}
    />
  );
}

export function IntakeSection({
  settings: { pause, busy, closedToday },
  errors,
  today,
  isDisabled,
  onChange,
  getRowRef,
}: SectionProps) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <View ref={getRowRef('pausedUntil')}>
        <SwitchRow
          name="pause"
          icon={Pause}
          tone="danger"
          value={pause !== null}
          isDisabled={isDisabled}
          onChange={isOn => onChange({ pause: isOn ? {} : null })}
        />
        {pause && (
          <Column style={styles.fields}>
            <EndTimeField
              name="pause"
              value={pause.until}
              today={today}
              error={errors.pausedUntil}
              isDisabled={isDisabled}
              onChange={until => onChange({ pause: { until } })}
            />
          </Column>
        )}
      </View>
      <View ref={getRowRef('busyUntil')}>
        <SwitchRow
          name="busy"
          icon={Flame}
          tone="warning"
          value={busy !== null}
          isDisabled={isDisabled}
          onChange={isOn =>
            onChange({
              busy: isOn ? { extraMinutes: DEFAULT_BUSY_MINUTES } : null,
            })
          }
        />
        {busy && (
          <Column gap="sm" style={styles.fields}>
            <SelectField
              label={t('store.busy.extraTime')}
              options={BUSY_MINUTE_CHOICES.map(minutes => ({
                value: String(minutes),
                label: t('store.minutes', { minutes }),
              }))}
              value={String(busy.extraMinutes)}
              isDisabled={isDisabled}
              onChange={minutes =>
                onChange({ busy: { ...busy, extraMinutes: Number(minutes) } })
              }
            />
            <EndTimeField
              name="busy"
              value={busy.until}
              today={today}
              error={errors.busyUntil}
              isDisabled={isDisabled}
              onChange={until => onChange({ busy: { ...busy, until } })}
            />
          </Column>
        )}
      </View>
      <SwitchRow
        name="closedToday"
        icon={Moon}
        tone="violet"
        value={closedToday}
        isDisabled={isDisabled}
        onChange={isOn => onChange({ closedToday: isOn })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: SPACING.md } });
