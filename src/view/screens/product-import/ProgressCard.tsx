import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  Column,
  ProgressBar,
  Row,
  Skeleton,
  SummaryCard,
  SummaryHeadline,
  Text,
  useAnnouncement,
  useTheme,
} from '../../../design-system';
import { ScrollContent } from '../../elements/ScrollContent';

interface ProgressCardProps {
  title: string;
  message: string;
  /** From 0 to 1. At 1 a spinner shows that the server is still working. */
  fraction: number;
}

export function ProgressCard({ title, message, fraction }: ProgressCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <ScrollContent>
      <SummaryCard>
        <Column gap="md">
          <Row gap="sm">
            <Column fill>
              <SummaryHeadline role="heading">{title}</SummaryHeadline>
            </Column>
            {fraction < 1 ? (
              <Text variant="rowTitle" color="accent">
                {t('catalog.progress.percent', {
                  percent: Math.floor(fraction * 100),
                })}
              </Text>
            ) : (
              <ActivityIndicator color={colors.accent} aria-hidden />
            )}
          </Row>
          <ProgressBar fraction={fraction} accessibilityLabel={title} />
          <Text color="onSummaryMuted">{message}</Text>
        </Column>
      </SummaryCard>
      <View aria-hidden>
        <Skeleton shapes={['rows']} />
      </View>
    </ScrollContent>
  );
}
