import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../tokens';
import { useLayout } from '../useLayout';
import { useCardStyle } from './Card';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Badges and icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeaderView({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <Row gap="sm" style={[useCardStyle(), styles.header]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
      )}
      <Column fill style={styles.titles}>
        <Text
          role="heading"
          variant={isCompact ? 'rowTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textTertiary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 64, padding: 9, borderRadius: RADIUS.header },
  titles: { paddingLeft: SPACING.xs },
});
