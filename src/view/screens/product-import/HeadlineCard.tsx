import {
  Column,
  Icon,
  SummaryCard,
  SummaryHeadline,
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
        <SummaryHeadline role="heading">{title}</SummaryHeadline>
        <Text color="onSummaryMuted">{message}</Text>
      </Column>
    </SummaryCard>
  );
}
