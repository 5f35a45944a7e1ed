import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Divider,
  RADIUS,
  SectionHeader,
  SPACING,
  useTheme,
} from '../../../design-system';
import type { WalletTransaction } from '../../../shared/api/schema.generated';
import { addDays } from '../../../shared/utils/dateRange';
import { TransactionRow } from './TransactionRow';
import { useReportFormatters } from './useReportFormatters';

export interface GroupedTransaction {
  transaction: WalletTransaction;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function DayHeader({ date, today }: { date: string; today?: string }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDayWithYear } = useReportFormatters();
  const relativeNames: Record<string, string> = today
    ? {
        [today]: t('wallet.transactions.today'),
        [addDays(today, -1)]: t('wallet.transactions.yesterday'),
      }
    : {};
  return (
    <View style={styles.header}>
      <SectionHeader
        title={`${relativeNames[date] ?? formatWeekday(date)} · ${formatDayWithYear(date)}`}
      />
    </View>
  );
}

/** One row of a day's card. The rows are separate list items, because a day can have hundreds. */
export const TransactionListItem = memo(function TransactionListItemView({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  today,
}: GroupedTransaction & { today?: string }) {
  const { colors } = useTheme();
  return (
    <>
      {isFirstOfDay && <DayHeader date={transaction.date} today={today} />}
      <View
        style={[
          styles.row,
          { backgroundColor: colors.card, borderColor: colors.border },
          isFirstOfDay && styles.firstRow,
          isLastOfDay && styles.lastRow,
        ]}
      >
        {!isFirstOfDay && <Divider />}
        <TransactionRow transaction={transaction} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
