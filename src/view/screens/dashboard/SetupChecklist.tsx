import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  SummaryCard,
  Text,
} from '../../../design-system';
import type { SetupProgress } from '../../../shared/api/schema.generated';

const STEPS = [
  { name: 'hasHours', icon: Clock, tab: 'Store' },
  { name: 'hasProducts', icon: Package, tab: 'Inventory' },
  { name: 'hasPicker', icon: UserPlus, tab: 'Team' },
] as const;

export function isSetupComplete(setup: SetupProgress): boolean {
  return STEPS.every(({ name }) => setup[name]);
}

export function SetupSummary({ setup }: { setup: SetupProgress }) {
  const { t } = useTranslation();
  const doneCount = STEPS.filter(({ name }) => setup[name]).length;
  const progress = t('dashboard.setup.progress', {
    doneCount,
    stepCount: STEPS.length,
  });
  return (
    <SummaryCard>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {progress}
        </Text>
        <Text role="heading" variant="headline" color="onSummary">
          {t('dashboard.setup.title')}
        </Text>
      </Column>
      <ProgressBar
        fraction={doneCount / STEPS.length}
        accessibilityLabel={progress}
      />
    </SummaryCard>
  );
}

export function SetupChecklist({ setup }: { setup: SetupProgress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {STEPS.map(({ name, icon, tab }) => {
        const title = t(`dashboard.setup.${name}.title`);
        return setup[name] ? (
          <ListRow
            key={name}
            leading={<IconTile icon={Check} tone="success" />}
            title={title}
            subtitle={t('common.done')}
          />
        ) : (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={t(`dashboard.setup.${name}.hint`)}
            onPress={() => navigation.navigate('Tabs', { screen: tab })}
          />
        );
      })}
    </ListCard>
  );
}
