import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { RADIUS, SPACING, type Tone } from '../tokens';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

const MAX_TEXT_WIDTH = 270;

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Column align="center" gap="lg" style={styles.state}>
      <View style={[styles.tileOutline, { borderColor: colors.border }]}>
        <IconTile icon={icon} tone={tone} size={78} isRound />
      </View>
      <Column
        gap="xs"
        style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}
      >
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {!!action && <View style={styles.action}>{action}</View>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
  tileOutline: { borderWidth: 1, borderRadius: RADIUS.full },
  texts: { width: '100%' },
  action: { minWidth: 160, maxWidth: '100%' },
});
