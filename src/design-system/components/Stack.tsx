import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapTokens } from '../styleSheets';
import { SPACING } from '../tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

function getViewProps({
  gap,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ViewProps {
  return {
    ...props,
    style: [
      gap && gapStyles[gap],
      align && alignStyles[align],
      justify && justifyStyles[justify],
      fill && styles.fill,
      style,
    ],
  };
}

export function Column(props: StackProps) {
  return <View {...getViewProps(props)} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  const rowStyle = [styles.row, wrap && styles.wrap, style];
  return <View {...getViewProps({ ...props, align, style: rowStyle })} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

const gapStyles = StyleSheet.create(mapTokens(SPACING, gap => ({ gap })));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
