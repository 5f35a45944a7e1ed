import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/useAccount';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { refreshTags } from '../../../shared/redux/refreshTags';
import { AlertSetupBanner } from '../../elements/alerts/AlertSetupBanner';
import { HelpButton } from '../../elements/HelpButton';
import { QueryContent } from '../../elements/QueryContent';
import { Screen } from '../../elements/Screen';
import { ScrollContent } from '../../elements/ScrollContent';
import { StoreStatusBadge } from '../../elements/StoreStatusBadge';
import { formatStatusDuration } from '../../elements/storeText';
import { DashboardContent } from './DashboardContent';

export function DashboardScreen() {
  const dispatch = useAppDispatch();
  useTranslation(); // formatStatusDuration reads the language, so a change must re-render this screen.
  const { storeName } = useAccount();
  const query = useGetDashboardQuery();
  const store = query.data?.store;

  function refreshDashboard(): unknown {
    dispatch(refreshTags(['OrderList']));
    return query.refetch();
  }

  return (
    <Screen
      title={storeName}
      subtitle={store && formatStatusDuration(store)}
      actions={
        <>
          {store && <StoreStatusBadge store={store} />}
          <HelpButton />
        </>
      }
    >
      <ScrollContent onRefresh={refreshDashboard}>
        <AlertSetupBanner />
        <QueryContent query={query} skeleton={['summary', 'card', 'card']}>
          {dashboard => <DashboardContent dashboard={dashboard} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
