import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../icons/types';
import { SPACING, type Tone } from '../tokens';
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

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <Column align="center" gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
});
