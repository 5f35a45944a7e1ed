import { StyleSheet } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { useLayout } from '../useLayout';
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
  const { hasLargeText } = useLayout();
  useAnnouncement(message);
  const color = TEXT_COLORS[tone];
  const backgroundColor =
    tone === 'warning'
      ? colors.bannerBackground
      : colors.tones[tone].background;
  return (
    <Row wrap={hasLargeText} style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={18} color={color} />
      <Text
        role="alert"
        variant="bodyMedium"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[
            styles.action,
            hasLargeText ? styles.actionBelow : styles.actionBeside,
          ]}
        >
          <Text
            variant="label"
            color={color}
            align="right"
            maxFontSizeMultiplier={1.5}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    columnGap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center' },
  actionBeside: { maxWidth: '35%' },
  actionBelow: { width: '100%', marginTop: -SPACING.md },
});
