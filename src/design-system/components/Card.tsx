import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../styleSheets';
import { RADIUS, SPACING } from '../tokens';
import { Divider } from './Divider';

/** The background, border and shadow of a card, for a component that is not a plain View. */
export function useCardStyle(): ViewStyle {
  return useThemedStyles().surface;
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), styles.card, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ style, children, ...props }: ViewProps) {
  return (
    <Card style={[styles.list, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  list: { paddingVertical: SPACING.xs },
});

const useThemedStyles = createThemedStyles(colors => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: colors.cardShadow,
  },
}));
