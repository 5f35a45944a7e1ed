import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { IconComponent } from '../icons/types';
import { useTheme } from '../theme';
import { FONT_FAMILY, RADIUS, SPACING } from '../tokens';
import { useLayout } from '../useLayout';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const { hasLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.link : colors.border;
  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.frame,
          {
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : restingBorderColor,
          },
        ]}
      >
        {icon && !hasLargeText && (
          <Icon icon={icon} size={18} color="textTertiary" />
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textTertiary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoComplete="off"
          maxFontSizeMultiplier={2}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {!!error && <ErrorText message={error} />}
      {!error && !!hint && (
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
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
