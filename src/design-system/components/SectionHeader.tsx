import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../tokens';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  variant?: 'overline' | 'title';
  action?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'overline',
  action,
}: SectionHeaderProps) {
  return (
    <Row
      justify="space-between"
      gap="sm"
      style={[styles.header, !!action && styles.withAction]}
    >
      <Text
        role="heading"
        variant={variant}
        color={variant === 'title' ? 'textPrimary' : 'textSecondary'}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, marginTop: SPACING.xs },
  withAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
  title: { flexShrink: 1 },
});
