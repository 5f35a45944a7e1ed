import { ApiProvider } from '@reduxjs/toolkit/query/react';
import { createRoot } from 'react-dom/client';
import { simulatorApi } from './simulatorApi';
import { Workbench } from './Workbench';
import './workbench.css';

export function mountWorkbench(container: HTMLElement): void {
  createRoot(container).render(
    <ApiProvider api={simulatorApi}>
      <Workbench />
    </ApiProvider>,
  );
}
