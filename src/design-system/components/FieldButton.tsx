import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldButtonProps {
  label: string;
  valueText: string;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function FieldButton({
  label,
  valueText,
  isInvalid = false,
  isDisabled = false,
  onPress,
}: FieldButtonProps) {
  const { colors } = useTheme();
  const borderColor = isInvalid ? colors.danger : colors.border;
  return (
    <Touchable
      aria-label={`${label}: ${valueText}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.field, { borderColor, backgroundColor: colors.card }]}
    >
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text
          variant="rowTitle"
          color={isDisabled ? 'textTertiary' : 'textPrimary'}
        >
          {valueText}
        </Text>
      </Column>
      <Icon icon={ChevronDown} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
