import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../design-system';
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
  return (
    <>
      <UnattendedNotice />
      <DaySummary dashboard={dashboard} />
      <QuickActions store={store} />
      <NewOrders />
      {!isComplete && (
        <>
          <SectionHeader title={t('dashboard.setup.remaining')} />
          <SetupChecklist setup={setup} />
        </>
      )}
    </>
  );
}
