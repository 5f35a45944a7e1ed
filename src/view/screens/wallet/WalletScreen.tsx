import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SegmentedControl } from '../../../design-system';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { refreshTags } from '../../../shared/redux/refreshTags';
import {
  useGetReportQuery,
  useGetWalletQuery,
} from '../../../shared/redux/walletApi';
import {
  getRangeEndingOn,
  type DateRange,
} from '../../../shared/utils/dateRange';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { BalanceCard } from './BalanceCard';
import { CustomRangeSheet } from './CustomRangeSheet';
import { OrderInsights } from './OrderInsights';
import { ProductInsights } from './ProductInsights';
import { RecentTransactions } from './RecentTransactions';
import { ReportCard } from './ReportCard';
import { StatementSheet } from './StatementSheet';

const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };
const RANGE_OPTIONS = ['today', 'week', 'month', 'custom'] as const;

/** A preset follows the store's current day; a custom range stays fixed. */
type RangeSelection = keyof typeof PRESET_DAY_COUNTS | DateRange;

function resolveRange(selection: RangeSelection, today: string): DateRange {
  return typeof selection === 'string'
    ? getRangeEndingOn(today, PRESET_DAY_COUNTS[selection])
    : selection;
}

function ReportSections({ range, today }: { range: DateRange; today: string }) {
  const query = useGetReportQuery(range);
  const report = query.currentData;
  return (
    <>
      <QueryContent
        query={{ ...query, data: report }}
        skeleton={['summary', 'card']}
      >
        {data => <ReportCard key={`${range.from} ${range.to}`} report={data} />}
      </QueryContent>
      <RecentTransactions today={today} />
      {report && <OrderInsights report={report} />}
      {report && <ProductInsights range={range} />}
    </>
  );
}

export function WalletScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const query = useGetWalletQuery();
  const [selection, setSelection] = useState<RangeSelection>('week');
  const [openSheet, setOpenSheet] = useState<'range' | 'statement'>();
  const closeSheet = () => setOpenSheet(undefined);

  function refreshWallet() {
    dispatch(refreshTags(['Wallet']));
    return query.refetch();
  }

  return (
    <Screen
      title={t('wallet.title')}
      subtitle={t('wallet.subtitle')}
      actions={
        <IconButton
          icon={Share}
          accessibilityLabel={t('wallet.statement.open')}
          isDisabled={isOffline || !query.data}
          onPress={() => setOpenSheet('statement')}
        />
      }
    >
      <ScrollContent onRefresh={refreshWallet}>
        <QueryContent query={query} skeleton={['summary', 'card', 'rows']}>
          {wallet => {
            const range = resolveRange(selection, wallet.today);
            return (
              <>
                <BalanceCard wallet={wallet} />
                <SegmentedControl
                  options={RANGE_OPTIONS.map(value => ({
                    value,
                    label: t(`wallet.presets.${value}`),
                  }))}
                  value={typeof selection === 'string' ? selection : 'custom'}
                  onChange={value =>
                    value === 'custom'
                      ? setOpenSheet('range')
                      : setSelection(value)
                  }
                />
                <ReportSections range={range} today={wallet.today} />
                {openSheet === 'range' && (
                  <CustomRangeSheet
                    initialRange={range}
                    today={wallet.today}
                    onApply={setSelection}
                    onClose={closeSheet}
                  />
                )}
                {openSheet === 'statement' && (
                  <StatementSheet range={range} onClose={closeSheet} />
                )}
              </>
            );
          }}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
