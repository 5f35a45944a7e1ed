import { useTranslation } from 'react-i18next';
import { SectionHeader, useLayout } from '../../../design-system';
import { usePendingOrders } from '../../../hooks/usePendingOrders';
import type { Dashboard } from '../../../shared/api/schema.generated';
import { DaySummary } from './DaySummary';
import { NewOrders } from './NewOrders';
import { QuickActions } from './QuickActions';
import {
  isSetupComplete,
  SetupChecklist,
  SetupSummary,
} from './SetupChecklist';
import { UnattendedNotice } from './UnattendedNotice';

/** The setup checklist leads until the first order, and then follows the orders until it is complete. */
export function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const hasPendingOrders = !!usePendingOrders().data?.length;
  const { store, setup } = dashboard;
  const isComplete = isSetupComplete(setup);

  if (!isComplete && !setup.hasOrders) {
    return (
      <>
        <SetupSummary setup={setup} />
        <SetupChecklist setup={setup} />
        {setup.hasHours && setup.hasProducts && <QuickActions store={store} />}
        <NewOrders />
      </>
    );
  }
  // The keys keep an open sheet mounted when the two sections swap.
  const quickActions = <QuickActions key="quickActions" store={store} />;
  const newOrders = <NewOrders key="newOrders" />;
  return (
    <>
      <UnattendedNotice />
      <DaySummary dashboard={dashboard} />
      {/* A compact screen has room for one of them under the summary. */}
      {isCompact && hasPendingOrders
        ? [newOrders, quickActions]
        : [quickActions, newOrders]}
      {!isComplete && (
        <>
          <SectionHeader title={t('dashboard.setup.remaining')} />
          <SetupChecklist setup={setup} />
        </>
      )}
    </>
  );
}
