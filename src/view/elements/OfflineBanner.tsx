import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectAccount } from '../../shared/redux/sessionSlice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isSignedIn = useAppSelector(state => selectAccount(state) !== null);
  return isOffline && isSignedIn ? (
    <Banner icon={WifiOff} message={t('common.offline')} />
  ) : null;
}
