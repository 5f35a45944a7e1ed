import CheckCheck from 'lucide-react-native/icons/check-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  SPACING,
  Switch,
  Text,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunAction } from '../../../hooks/useRunAction';
import type { AutomationUpdate } from '../../../shared/api/schema.generated';
import {
  useGetAutomationQuery,
  useUpdateAutomationMutation,
} from '../../../shared/redux/automationApi';
import type { ScreenProps } from '../../../shared/routes';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';

const SETTING_TILES = {
  autoAccept: { icon: CheckCheck, tone: 'success' },
  autoAssign: { icon: UsersRound, tone: 'info' },
  autoPause: { icon: CirclePause, tone: 'danger' },
} as const;

export function AutomationScreen({ navigation }: ScreenProps<'Automation'>) {
  const { t } = useTranslation();
  const query = useGetAutomationQuery();
  return (
    <Screen
      title={t('picking.automation.title')}
      subtitle={t('picking.automation.subtitle')}
      onBack={navigation.goBack}
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={['rows']}>
          {automation => (
            <>
              <SectionHeader title={t('picking.automation.busySection')} />
              <ListCard>
                <SettingRow name="autoAccept" value={automation.autoAccept} />
                <SettingRow name="autoAssign" value={automation.autoAssign} />
              </ListCard>
              <SectionHeader title={t('picking.automation.awaySection')} />
              <ListCard>
                <SettingRow name="autoPause" value={automation.autoPause} />
              </ListCard>
              <Text variant="caption" color="textTertiary" align="center">
                {t('picking.automation.footnote')}
              </Text>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function SettingRow({
  name,
  value,
}: {
  name: keyof AutomationUpdate;
  value: boolean;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAction = useRunAction();
  const [updateAutomation, { isLoading }] = useUpdateAutomationMutation();
  const title = t(`picking.automation.${name}.title`);
  return (
    <Column style={styles.setting}>
      <ListRow
        leading={<IconTile {...SETTING_TILES[name]} />}
        title={title}
        trailing={
          <Switch
            value={value}
            accessibilityLabel={title}
            isDisabled={isOffline || isLoading}
            onChange={isOn =>
              runAction(() => updateAutomation({ [name]: isOn }).unwrap())
            }
          />
        }
      />
      <Text color="textSecondary">
        {t(`picking.automation.${name}.description`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ setting: { paddingBottom: SPACING.md } });
