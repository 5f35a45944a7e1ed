import { StyleSheet } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: 'warning' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

const TEXT_COLORS = {
  warning: 'bannerText',
  danger: 'danger',
  info: 'link',
} as const;

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
}: BannerProps) {
  const { colors } = useTheme();
  useAnnouncement(message);
  const color = TEXT_COLORS[tone];
  const backgroundColor =
    tone === 'warning'
      ? colors.bannerBackground
      : colors.tones[tone].background;
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={18} color={color} />
      <Text
        role="alert"
        variant="bodyMedium"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={color} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', maxWidth: '35%' },
});
