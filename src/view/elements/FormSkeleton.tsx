import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  createThemedStyles,
  Pulse,
  RADIUS,
  SIZE,
  SPACING,
} from '../../design-system';

/** The skeleton of a form, with one card for each element of `fieldCounts`. */
export function FormSkeleton({ fieldCounts }: { fieldCounts: number[] }) {
  const { t } = useTranslation();
  const { block } = useThemedStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse style={styles.cards}>
        {fieldCounts.map((fieldCount, cardIndex) => (
          <Card key={cardIndex} style={styles.fields}>
            {Array.from({ length: fieldCount }, (_, fieldIndex) => (
              <Column key={fieldIndex} gap="sm">
                <View style={[block, styles.label]} />
                <View style={[block, styles.input]} />
              </Column>
            ))}
          </Card>
        ))}
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  fields: { gap: SPACING.lg },
  label: { width: '30%', height: 14 },
  input: { height: SIZE.button },
});

const useThemedStyles = createThemedStyles(colors => ({
  block: { borderRadius: RADIUS.control, backgroundColor: colors.border },
}));
