import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { ControlsPanel } from './controls/ControlsPanel';
import { createDevControls } from './controls/createDevControls';
import { simulateFontScale } from './controls/simulateFontScale';
import { simulateWindowMetrics } from './controls/simulateWindowMetrics';

const frame = document.getElementById('app')!;
const appRoot = createRoot(frame);

/** Unmounts the app and shows message in its frame. */
function showMessage(message: string) {
  appRoot.render(
    <p className="frame-message" role="status">
      {message}
    </p>,
  );
}

async function startApp() {
  const adapters = await createBrowserAdapters();
  window.devControls = createDevControls(adapters, showMessage);
  simulateWindowMetrics(frame);
  simulateFontScale();
  appRoot.render(<App adapters={adapters} />);
  createRoot(document.getElementById('controls')!).render(
    <ControlsPanel controls={window.devControls} />,
  );
}

startApp().catch((error: Error) => {
  showMessage(error.message);
  console.error(error);
});
