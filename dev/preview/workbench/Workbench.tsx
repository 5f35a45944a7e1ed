import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { ReportOutcomeContext, type Outcome } from './CommandButton';
import { LoginsPanel } from './LoginsPanel';
import { MailPanel } from './MailPanel';
import { OrdersPanel } from './OrdersPanel';
import { POLLING, useGetDemoQuery, useGetStoreQuery } from './simulatorApi';
import { StoreSummary } from './StoreSummary';

const OUTCOME_DURATION_MS = 5000;

/** The app in a phone frame, beside a marketplace that calls the real API. `?storeId=` selects the first store. */
export function Workbench() {
  const [selectedStoreId, setSelectedStoreId] = useState(
    new URLSearchParams(location.search).get('storeId'),
  );
  const [outcome, setOutcome] = useState<Outcome>();
  const demo = useGetDemoQuery(undefined, POLLING);
  const store = useGetStoreQuery(
    selectedStoreId ?? demo.data?.storeId ?? skipToken,
    POLLING,
  ).data;

  useEffect(() => {
    const timer = setTimeout(() => setOutcome(undefined), OUTCOME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <ReportOutcomeContext value={setOutcome}>
      <div className="workbench">
        <div className="phone">
          <iframe title="Pickbay app" src="/home" />
        </div>
        <main>
          <header>
            <h1>Marketplace simulator</h1>
            <p>
              Play the customer and the marketplace. Every button calls the real
              API.
            </p>
          </header>
          {demo.isError && (
            <p role="alert" className="banner">
              The API is not answering. Check the terminal that runs{' '}
              <code>npm run dev</code>.
            </p>
          )}
          {store && (
            <StoreSummary store={store} onSelectStore={setSelectedStoreId} />
          )}
          <div className="columns">
            {store && <OrdersPanel store={store} />}
            <div className="stack">
              <LoginsPanel />
              <MailPanel />
            </div>
          </div>
        </main>
        <div role="status">
          {outcome && (
            <p className={outcome.isFailure ? 'toast failure' : 'toast'}>
              {outcome.message}
            </p>
          )}
        </div>
      </div>
    </ReportOutcomeContext>
  );
}
