import {
  Column,
  Icon,
  SummaryCard,
  Text,
  type IconComponent,
} from '../../../design-system';

interface HeadlineCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function HeadlineCard({ icon, title, message }: HeadlineCardProps) {
  return (
    <SummaryCard>
      <Column gap="sm">
        <Icon icon={icon} size={28} color="accent" />
        <Text
          role="heading"
          variant="headline"
          color="onSummary"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <Text color="onSummaryMuted">{message}</Text>
      </Column>
    </SummaryCard>
  );
}
