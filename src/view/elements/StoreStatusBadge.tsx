import { useTranslation } from 'react-i18next';
import { Badge, useLayout, type Tone } from '../../design-system';
import type { Store, StoreStatus } from '../../shared/api/schema.generated';

const STATUS_TONES: Record<StoreStatus, Tone> = {
  open: 'success',
  busy: 'warning',
  paused: 'danger',
  closed: 'neutral',
};

export function StoreStatusBadge({
  store: { status, busyExtraMinutes },
}: {
  store: Store;
}) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const labelKey = status === 'busy' && isCompact ? 'busyShort' : status;
  return (
    <Badge
      testID="store-status"
      dot="static"
      tone={STATUS_TONES[status]}
      label={t(`dashboard.status.${labelKey}`, { minutes: busyExtraMinutes })}
    />
  );
}
