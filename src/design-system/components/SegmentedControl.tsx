import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { useLayout } from '../useLayout';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

export interface OptionGroupProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Wraps onto further lines when its labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const { colors } = useTheme();
  const { isCompact, hasLargeText } = useLayout();
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        { backgroundColor: colors.inset, borderColor: colors.border },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasLargeText && styles.wideSegment,
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            {isSelected && <GradientFill stops={colors.primaryGradient} />}
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              style={isCompact ? styles.compactLabel : styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.listItem,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  wideSegment: { paddingHorizontal: SPACING.md },
  label: { fontSize: 13 },
  compactLabel: { fontSize: 12 },
});
