import { ScrollView, StyleSheet, View } from 'react-native';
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

/** Scrolls sideways when its labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: colors.inset, borderColor: colors.border },
      ]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.segments}>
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
                  isSelected && { backgroundColor: colors.primary },
                ]}
              >
                {isSelected && <GradientFill stops={colors.primaryGradient} />}
                {option.icon && (
                  <Icon icon={option.icon} size={16} color={color} />
                )}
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.listItem, borderWidth: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', padding: 3 },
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
  label: { fontSize: 13 },
  compactLabel: { fontSize: 12 },
});
