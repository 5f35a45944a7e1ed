import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
  useTheme,
} from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSetAvailability } from '../../hooks/useSetAvailability';

const OPTIONS = [
  { availability: 'available', icon: CircleCheck, tone: 'success' },
  { availability: 'unavailable_until_tomorrow', icon: Moon, tone: 'violet' },
  { availability: 'unavailable', icon: CircleOff, tone: 'danger' },
] as const;

interface AvailabilitySheetProps {
  productIds: string[];
  subtitle: string;
  /** The option to mark, when all of `productIds` have it. */
  current?: (typeof OPTIONS)[number]['availability'];
  onSwitched: () => void;
  onClose: () => void;
}

/** Switches one or more products on, off, or off until tomorrow. */
export function AvailabilitySheet({
  productIds,
  subtitle,
  current,
  onSwitched,
  onClose,
}: AvailabilitySheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { setAvailability, pendingAvailability } = useSetAvailability();
  return (
    <Sheet
      title={t('inventory.availability.title')}
      subtitle={subtitle}
      onClose={onClose}
    >
      <ListCard>
        {OPTIONS.map(({ availability, icon, tone }) => (
          <ListRow
            key={availability}
            title={t(`inventory.availability.options.${availability}`)}
            subtitle={t(`inventory.availability.hints.${availability}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={
              pendingAvailability === availability ? (
                <ActivityIndicator color={colors.link} aria-hidden />
              ) : (
                current === availability && <Icon icon={Check} color="link" />
              )
            }
            isDisabled={isOffline || pendingAvailability !== undefined}
            onPress={async () => {
              if (await setAvailability(productIds, availability)) {
                onSwitched();
              }
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
