import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Text } from '../../../design-system';
import { useRunAction } from '../../../hooks/useRunAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { shareCsvFile } from '../../../shared/redux/shareCsvFile';
import type { DateRange } from '../../../shared/utils/dateRange';
import { ActionButton } from '../../elements/ActionButton';
import { useReportFormatters } from './useReportFormatters';

export function StatementSheet({
  range,
  onClose,
}: {
  range: DateRange;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatRange } = useReportFormatters();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [isSharing, setIsSharing] = useState(false);

  async function shareStatement(): Promise<void> {
    setIsSharing(true);
    await runAction(async () => {
      await dispatch(
        shareCsvFile(`statement-${range.from}-to-${range.to}.csv`, {
          url: '/wallet/statement',
          params: range,
        }),
      );
      onClose();
    });
    setIsSharing(false);
  }

  return (
    <Sheet
      title={t('wallet.statement.title')}
      subtitle={formatRange(range)}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('wallet.statement.description')}</Text>
      <ActionButton
        size="lg"
        icon={Share}
        label={t('wallet.statement.share')}
        isLoading={isSharing}
        onPress={shareStatement}
      />
    </Sheet>
  );
}
