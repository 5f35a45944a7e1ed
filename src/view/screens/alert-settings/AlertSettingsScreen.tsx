import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionHeader, Text } from '../../../design-system';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { savePreferences } from '../../../shared/redux/preferencesSlice';
import type { ScreenProps } from '../../../shared/routes';
import { ConnectionBadge } from '../../elements/ConnectionBadge';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { DeviceSettingsCard } from './DeviceSettingsCard';
import { SoundCard } from './SoundCard';

export function AlertSettingsScreen({
  navigation,
}: ScreenProps<'AlertSettings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const background = useServices().power.supportsBackground
    ? 'supported'
    : 'unsupported';

  useEffect(() => {
    dispatch(savePreferences({ hasSeenAlertSettings: true }));
  }, [dispatch]);

  return (
    <Screen
      title={t('alerts.title')}
      onBack={navigation.goBack}
      actions={<ConnectionBadge />}
    >
      <ScrollContent>
        <SoundCard />
        <SectionHeader title={t('alerts.device')} />
        <DeviceSettingsCard />
        <SectionHeader title={t(`alerts.background.${background}.title`)} />
        <Card>
          <Text color="textSecondary">
            {t(`alerts.background.${background}.body`)}
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
