import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppMark,
  Column,
  Row,
  SPACING,
  Text,
  useLayout,
} from '../../../design-system';

/** The app's mark, name and tagline. On a small phone they share a row, so that Sign in stays in view. */
export function Brand() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const align = isCompact ? 'left' : 'center';
  const texts = (
    <Column fill={isCompact} gap="xs">
      <Text
        role="heading"
        variant="figure"
        align={align}
        maxFontSizeMultiplier={1.4}
      >
        {t('common.appName')}
      </Text>
      <Text color="textSecondary" align={align}>
        {t('signIn.tagline')}
      </Text>
    </Column>
  );
  return isCompact ? (
    <Row gap="md" style={styles.row}>
      <AppMark />
      {texts}
    </Row>
  ) : (
    <Column align="center" gap="lg" style={styles.column}>
      <AppMark />
      {texts}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  column: { paddingTop: SPACING.xxl, paddingBottom: SPACING.lg },
});
