import { mountApp } from './mountApp';

const container = document.getElementById('root')!;

if (location.pathname === '/') {
  // Loaded on demand, so that its style sheet never applies to the app.
  import('./workbench/mountWorkbench').then(({ mountWorkbench }) =>
    mountWorkbench(container),
  );
} else {
  mountApp(container);
}
