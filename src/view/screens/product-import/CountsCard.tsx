import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SummaryCard, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';

interface CountsCardProps {
  overline: string;
  figures: readonly { label: string; count: number }[];
}

/** The summary card of a preview or a result. */
export function CountsCard({
  overline,
  figures,
  children,
}: PropsWithChildren<CountsCardProps>) {
  const { formatNumber } = useFormatters();
  return (
    <SummaryCard>
      <Column gap="sm">
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Row wrap gap="md" align="flex-start">
          {figures.map(({ label, count }) => (
            <Column
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${formatNumber(count)}`}
              style={styles.figure}
            >
              <Text
                variant="figure"
                color="onSummary"
                maxFontSizeMultiplier={1.4}
              >
                {formatNumber(count)}
              </Text>
              <Text variant="caption" color="onSummaryMuted">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        {children}
      </Column>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '22%' } });
