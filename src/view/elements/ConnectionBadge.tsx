import { useTranslation } from 'react-i18next';
import { Badge } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import { selectIsStreamOpen } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';

export function ConnectionBadge() {
  const { t } = useTranslation();
  const isStreamOpen = useAppSelector(selectIsStreamOpen);
  if (useIsOffline()) {
    return null;
  }
  return isStreamOpen ? (
    <Badge tone="success" dot="pulsing" label={t('common.live')} />
  ) : (
    <Badge tone="warning" dot="static" label={t('common.reconnecting')} />
  );
}
