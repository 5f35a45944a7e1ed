import { useTranslation } from 'react-i18next';
import { Badge } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import { selectStreamState } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';

export function ConnectionBadge() {
  const { t } = useTranslation();
  const streamState = useAppSelector(selectStreamState);
  if (useIsOffline() || streamState === 'connecting') {
    return null;
  }
  return streamState === 'open' ? (
    <Badge tone="success" dot="pulsing" label={t('common.live')} />
  ) : (
    <Badge tone="warning" dot="static" label={t('common.reconnecting')} />
  );
}
