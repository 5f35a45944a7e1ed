import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import PackageSearch from 'lucide-react-native/icons/package-search';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Entrance,
  IconButton,
  IconTile,
  Row,
  SPACING,
  Text,
  Touchable,
  useAnnouncement,
  type IconComponent,
  type Tone,
} from '../../../design-system';
import type {
  PushKind,
  PushMessage,
} from '../../../shared/api/schema.generated';
import { describePushMessage } from '../../../shared/i18n/describePushMessage';

interface NoticeBannerProps {
  message: PushMessage;
  onOpen: (message: PushMessage) => void;
  onDismiss: (message: PushMessage) => void;
}

const MAX_FONT_SCALE = 1.4;
const CANCELLATION_TILE = { icon: CircleX, tone: 'danger' } as const;
const TILES: Partial<Record<PushKind, { icon: IconComponent; tone: Tone }>> = {
  item_unavailable: { icon: PackageSearch, tone: 'warning' },
  store_auto_paused: { icon: CirclePause, tone: 'warning' },
  order_reassigned: { icon: UserRound, tone: 'info' },
};

/** A push message that changes what the user should be doing, and so stays until it is opened or dismissed. */
export function NoticeBanner({
  message,
  onOpen,
  onDismiss,
}: NoticeBannerProps) {
  const { t } = useTranslation();
  const { title, body } = describePushMessage(message);
  useAnnouncement(title);
  return (
    <Entrance>
      <Row testID="notice-banner">
        <Touchable onPress={() => onOpen(message)} style={styles.summary}>
          <IconTile {...(TILES[message.kind] ?? CANCELLATION_TILE)} />
          <Column fill>
            <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {body}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('alerts.dismiss')}
          onPress={() => onDismiss(message)}
        />
      </Row>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
