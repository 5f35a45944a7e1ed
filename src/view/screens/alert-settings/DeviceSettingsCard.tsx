import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, Switch } from '../../../design-system';
import { useAlertCapabilities } from '../../../hooks/alerts/useAlertCapabilities';
import { useIsKeepAwakeEnabled } from '../../../hooks/alerts/useKeepAwake';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { savePreferences } from '../../../shared/redux/preferencesSlice';

export function DeviceSettingsCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const { power } = useServices();
  const isKeepAwakeEnabled = useIsKeepAwakeEnabled();
  const {
    isPermissionDenied,
    isBatteryOptimized,
    openNotificationSettings,
    openBatterySettings,
  } = useAlertCapabilities();
  const notificationState = isPermissionDenied ? 'denied' : 'granted';
  const batteryState = isBatteryOptimized ? 'optimized' : 'exempt';

  return (
    <ListCard>
      <ListRow
        leading={
          isPermissionDenied ? (
            <IconTile icon={BellOff} tone="warning" />
          ) : (
            <IconTile icon={Bell} tone="success" />
          )
        }
        title={t(`alerts.notifications.${notificationState}.title`)}
        subtitle={t(`alerts.notifications.${notificationState}.hint`)}
        onPress={openNotificationSettings}
      />
      {power.supportsBackground && (
        <ListRow
          leading={
            isBatteryOptimized ? (
              <IconTile icon={BatteryWarning} tone="warning" />
            ) : (
              <IconTile icon={BatteryCharging} tone="success" />
            )
          }
          title={t(`alerts.battery.${batteryState}.title`)}
          subtitle={t(`alerts.battery.${batteryState}.hint`)}
          onPress={openBatterySettings}
        />
      )}
      <ListRow
        leading={<IconTile icon={Sun} />}
        title={t('alerts.keepAwake.title')}
        subtitle={t(`alerts.keepAwake.${role}`)}
        trailing={
          <Switch
            accessibilityLabel={t('alerts.keepAwake.title')}
            value={isKeepAwakeEnabled}
            onChange={keepAwake => dispatch(savePreferences({ keepAwake }))}
          />
        }
      />
    </ListCard>
  );
}
