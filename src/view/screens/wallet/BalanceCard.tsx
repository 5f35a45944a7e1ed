import { useTranslation } from 'react-i18next';
import { Column, SummaryCard, Text } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Wallet } from '../../../shared/api/schema.generated';

export function BalanceCard({
  wallet: { balanceMinor, lastPayout },
}: {
  wallet: Wallet;
}) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  return (
    <SummaryCard>
      <Column>
        <Text variant="overline" color="accent">
          {t('wallet.balance')}
        </Text>
        <Text
          testID="balance"
          variant="figure"
          color="onSummary"
          maxFontSizeMultiplier={1.4}
        >
          {formatMoney(balanceMinor)}
        </Text>
        <Text variant="caption" color="onSummaryMuted">
          {lastPayout
            ? t('wallet.lastPayout', {
                amount: formatMoney(-lastPayout.amountMinor),
                date: formatDate(lastPayout.createdAt),
              })
            : t('wallet.noPayout')}
        </Text>
        {balanceMinor < 0 && (
          <Text variant="caption" color="accent">
            {t('wallet.negativeBalance')}
          </Text>
        )}
      </Column>
    </SummaryCard>
  );
}
