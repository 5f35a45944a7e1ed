import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { GradientFill } from './GradientFill';
import { Text, type TextProps } from './Text';

/** The screen's one navy card. Its text uses the colours onSummary, onSummaryMuted and accent. */
export function SummaryCard({ style, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.summaryGradient[1] },
        style,
      ]}
      {...props}
    >
      <GradientFill stops={colors.summaryGradient} />
      {children}
    </View>
  );
}

export function SummaryHeadline(props: TextProps) {
  return (
    <Text
      variant="headline"
      color="onSummary"
      maxFontSizeMultiplier={1.4}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.summary,
    overflow: 'hidden',
  },
});
