import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { FONT_FAMILY, RADIUS, SPACING } from '../tokens';
import type { OptionGroupProps } from './SegmentedControl';
import { Column } from './Stack';
import { Text } from './Text';

interface SelectFieldProps<
  Value extends string,
> extends OptionGroupProps<Value> {
  label: string;
  hint?: string;
  isDisabled?: boolean;
}

/** The platform's own picker: a drop-down on Android, and a wheel on iOS. */
export function SelectField<Value extends string>({
  label,
  hint,
  options,
  value,
  onChange,
  isDisabled = false,
}: SelectFieldProps<Value>) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, color: colors.textPrimary };
  return (
    <Column style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          enabled={!isDisabled}
          selectedValue={value}
          onValueChange={selected => onChange(selected)}
          dropdownIconColor={colors.textSecondary}
          style={[styles.picker, surface]}
          itemStyle={[styles.wheel, surface]}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
              style={surface}
            />
          ))}
        </Picker>
      </View>
      {!!hint && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  picker: {
    minHeight: 50,
    borderWidth: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  wheel: { height: 110, fontFamily: FONT_FAMILY.regular, fontSize: 16 },
});
