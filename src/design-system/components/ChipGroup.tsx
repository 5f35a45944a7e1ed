import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import type { OptionGroupProps } from './SegmentedControl';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among short options, which wrap onto further lines. */
export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: OptionGroupProps<Value> & { accessibilityLabel: string }) {
  const { colors } = useTheme();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              {
                borderColor: colors.border,
                backgroundColor: isSelected ? colors.primary : colors.inset,
              },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.header,
    borderWidth: 1,
  },
});
