import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativePdfViewer } from './NativePdfViewer';

// The library's JavaScript runs; only its native parts are replaced.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => undefined },
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'PdfView');

const PATH = '/cache/report 1/પ્રવાસ-ડાયરી_100%.pdf';

function renderViewer() {
  jest
    .spyOn(require('react-native').Image, 'resolveAssetSource')
    .mockImplementation(source => source);
  const handlers = {
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativePdfViewer path={PATH} {...handlers} />);
  const view = screen.UNSAFE_getByType('PdfView');
  const sendMessage = message =>
    fireEvent(view, 'change', { nativeEvent: { message } });
  return { ...handlers, view, sendMessage };
}

it('hands the native view the exact path, and trusts no certificate', () => {
  expect(renderViewer().view.props).toMatchObject({
    path: PATH,
    trustAllCerts: false,
  });
});

it('reports the page count, the visible page and an error', () => {
  const { onLoad, onPageChange, onError, sendMessage } = renderViewer();
  sendMessage('loadComplete|7|595|842|[]');
  sendMessage('pageChanged|3|7');
  sendMessage('error|Load pdf failed');
  expect(onLoad.mock.calls).toEqual([[7]]);
  expect(onPageChange.mock.calls).toEqual([[3]]);
  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
