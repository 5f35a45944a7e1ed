import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, SPACING, Text } from '../../../design-system';

interface FigureProps {
  label: string;
  value: string;
  /** The same figure of the previous period. */
  previous?: string;
  variant?: 'label' | 'headline';
  /** The number of figures per line of a wrapping Row. A wider value takes the space that it needs. */
  columnCount?: number;
}

export function Figure({
  label,
  value,
  previous,
  variant = 'label',
  columnCount,
}: FigureProps) {
  const { t } = useTranslation();
  const description = previous
    ? t('wallet.figures.descriptionWithPrevious', { label, value, previous })
    : t('wallet.figures.description', { label, value });
  return (
    <Column
      accessible
      role="group"
      aria-label={description}
      style={[
        styles.figure,
        !!columnCount && { minWidth: `${Math.floor(100 / columnCount)}%` },
      ]}
    >
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
      {!!previous && (
        <Text variant="caption" color="textTertiary">
          {t('wallet.figures.previous', { value: previous })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: {
    maxWidth: '100%',
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
