import { act, screen } from '@testing-library/react-native';
import { UNDO_DURATION_MS } from '../../src/hooks/storage/useUndoableAction';
import { LOAD_TIMEOUT_MS } from '../../src/screens/reports/PdfPreviewScreen';
import { insertTestRecords } from '../support/reportFixtures';
import {
  expectNoView,
  expectView,
  findView,
  pressViews,
  renderApp,
} from './support/renderApp';
import { pressBackButton } from './support/systemEvents';

const { setTimeout: setRealTimeout } = global;

// On a slow machine the load timeout or an Undo could otherwise end between two steps.
beforeAll(() => {
  global.setTimeout = (callback, delayMs, ...parameters) =>
    [LOAD_TIMEOUT_MS, UNDO_DURATION_MS].includes(delayMs)
      ? 0
      : setRealTimeout(callback, delayMs, ...parameters);
});

/** Opens a record's PDF in a viewer that reports only what the test tells it to. */
async function openPreview() {
  const PdfViewer = jest.fn(() => null);
  const adapters = await renderApp(services =>
    insertTestRecords(services, 'tree', [{}]),
  );
  adapters.getPdfViewer = () => PdfViewer;
  await pressViews('tile-tree', 'record-row', 'record-export-pdf', 'file-view');
  await expectView('pdf-preview');
  return { adapters, viewerProps: PdfViewer.mock.lastCall[0] };
}

it('closes on Back only once the viewer has loaded, and leaves the sheet below open', async () => {
  const { viewerProps } = await openPreview();
  await pressBackButton();
  expect(screen.getByTestId('pdf-preview')).toBeOnTheScreen();
  await act(async () => viewerProps.onLoad(2));
  await expectNoView('pdf-preview');
  await expectView('report-ready');
});

it('still shares a file that the viewer cannot show', async () => {
  const { adapters, viewerProps } = await openPreview();
  const shareFiles = jest.spyOn(adapters.documents, 'shareFiles');
  await act(async () => viewerProps.onError(new Error('Load pdf failed')));
  expect(await findView('error-banner')).toHaveTextContent(
    /cannot be shown here/,
  );
  await pressViews('file-share');
  expect(shareFiles).toHaveBeenCalledWith([
    { path: viewerProps.path, mimeType: 'application/pdf' },
  ]);
});

it('closes when an Undo outdates its report', async () => {
  await renderApp(services =>
    insertTestRecords(services, 'livestockKill', [{}]),
  );
  await pressViews('recent-record', 'field-compensationStatus-applied');
  await expectView('notice-undo');
  await pressViews('record-export-pdf', 'file-view');
  await expectView('pdf-preview');
  await pressViews('notice-undo');
  await expectNoView('pdf-preview');
  await expectView('report-ready');
});
