import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../tokens';
import { useLayout } from '../useLayout';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Left out with very large text, which needs the width. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. In that case it must not be a control itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  onPress,
  trailing,
  isDisabled = false,
}: ListRowProps) {
  const { hasLargeText } = useLayout();
  const content = (
    <>
      {!hasLargeText && leading}
      <Column fill>
        <Text
          variant="rowTitle"
          color={isDisabled ? 'textTertiary' : titleColor}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
  },
});
