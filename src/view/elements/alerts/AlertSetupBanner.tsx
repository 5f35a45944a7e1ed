import { useNavigation } from '@react-navigation/native';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../design-system';
import { useAlertCapabilities } from '../../../hooks/alerts/useAlertCapabilities';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPreferences } from '../../../shared/redux/preferencesSlice';

/** Names the first thing that keeps an alert from reaching this device in the background. */
export function AlertSetupBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { power } = useServices();
  const { hasSeenAlertSettings } = useAppSelector(selectPreferences);
  const { isPermissionDenied, isBatteryOptimized, openNotificationSettings } =
    useAlertCapabilities();
  const openAlertSettings = () => navigation.navigate('AlertSettings');

  if (isPermissionDenied) {
    return (
      <Banner
        icon={BellOff}
        message={t('alerts.permissionBanner')}
        action={{
          label: t('alerts.turnOn'),
          onPress: openNotificationSettings,
        }}
      />
    );
  }
  if (isBatteryOptimized) {
    return (
      <Banner
        icon={BatteryWarning}
        message={t('alerts.batteryBanner')}
        action={{ label: t('alerts.fix'), onPress: openAlertSettings }}
      />
    );
  }
  if (!power.supportsBackground && !hasSeenAlertSettings) {
    return (
      <Banner
        tone="info"
        icon={Smartphone}
        message={t('alerts.foregroundBanner')}
        action={{ label: t('alerts.why'), onPress: openAlertSettings }}
      />
    );
  }
  return null;
}
