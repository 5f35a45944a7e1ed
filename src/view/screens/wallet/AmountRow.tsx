import type { ComponentProps } from 'react';
import {
  ListRow,
  Text,
  useLayout,
  type ColorName,
} from '../../../design-system';

interface AmountRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'trailing'
> {
  amount: string;
  amountColor?: ColorName;
}

/** A row that ends in an amount. With large text the amount goes under the title, which then has the whole width. */
export function AmountRow({
  title,
  amount,
  amountColor,
  ...props
}: AmountRowProps) {
  const { hasLargeText } = useLayout();
  return hasLargeText ? (
    <ListRow {...props} title={`${title}\n${amount}`} trailing={null} />
  ) : (
    <ListRow
      {...props}
      title={title}
      trailing={
        <Text variant="label" color={amountColor}>
          {amount}
        </Text>
      }
    />
  );
}
