import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenOrder } from '../../../hooks/useOpenOrder';
import type { WalletTransaction } from '../../../shared/api/schema.generated';
import { AmountRow } from './AmountRow';

const TILES = {
  earning: { icon: ArrowDownLeft, tone: 'success' },
  fee: { icon: Percent, tone: 'violet' },
  refund: { icon: Undo2, tone: 'danger' },
  payout: { icon: Landmark, tone: 'info' },
} as const;

interface TransactionRowProps {
  transaction: WalletTransaction;
  /** For a list without day headings. */
  hasDate?: boolean;
}

export function TransactionRow({
  transaction: { type, orderId, orderNumber, amountMinor, note, createdAt },
  hasDate = false,
}: TransactionRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const openOrder = useOpenOrder();
  const details = [
    t(`wallet.transactions.types.${type}`),
    hasDate && formatDate(createdAt),
    formatTime(createdAt),
    note,
  ];
  const isCredit = amountMinor > 0;
  return (
    <AmountRow
      leading={<IconTile {...TILES[type]} />}
      title={
        orderNumber
          ? t('wallet.transactions.order', { number: orderNumber })
          : t('wallet.transactions.payout')
      }
      subtitle={details.filter(Boolean).join(' · ')}
      amount={
        isCredit ? `+${formatMoney(amountMinor)}` : formatMoney(amountMinor)
      }
      amountColor={isCredit ? 'success' : 'textPrimary'}
      onPress={orderId ? () => openOrder(orderId) : undefined}
    />
  );
}
