import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createAppRuntime } from '../src/services/appRuntime';
import {
  createBrowserAdapters,
  type CoreAdapters,
} from './adapters/createBrowserAdapters';
import { ControlsPanel } from './controls/ControlsPanel';
import { createDevControls } from './controls/createDevControls';
import { simulateFontScale } from './controls/simulateFontScale';
import { simulateWindowMetrics } from './controls/simulateWindowMetrics';
import { startRouteWalker } from './patrol/routeWalker';

const frame = document.getElementById('app')!;
const appRoot = createRoot(frame);

/** Unmounts the app and shows message in its frame. */
export function showMessage(message: string) {
  appRoot.render(
    <p className="frame-message" role="status">
      {message}
    </p>,
  );
}

export async function renderApp(coreAdapters: CoreAdapters) {
  const adapters = await createBrowserAdapters(coreAdapters);
  window.devControls = createDevControls(adapters, showMessage);
  simulateWindowMetrics(frame);
  simulateFontScale();
  startRouteWalker();
  const runtime = createAppRuntime(adapters);
  const { logError } = runtime.errorLog;
  window.addEventListener('error', ({ error }) => logError(error, 'uncaught'));
  window.addEventListener('unhandledrejection', ({ reason }) =>
    logError(reason, 'rejection'),
  );
  runtime.preloadServices();
  appRoot.render(<App runtime={runtime} />);
  createRoot(document.getElementById('controls')!).render(
    <ControlsPanel controls={window.devControls} />,
  );
}
