import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakeConnectivity } from '../../../test/adapters/createFakeConnectivity';
import { AdaptersContext } from '../../context/ServicesContext';
import { useNotices } from '../../hooks/ui/useNotices';
import { FormattingContext } from '../../context/PreferencesContext';
import { createI18n } from '../../i18n/createI18n';
import { NoticeOutlet } from './NoticeOutlet';
import { NoticeProvider } from './NoticeProvider';

const adapters = { connectivity: createFakeConnectivity() };
const formatContext = { t: createI18n('en').t };
let notices;

function Outlets({ layers }) {
  notices = useNotices();
  return layers.map(layer => (
    <View key={layer} testID={layer}>
      <NoticeOutlet layer={layer} height={layer === 'screen' ? 0 : undefined} />
    </View>
  ));
}

function Providers({ children }) {
  return (
    <AdaptersContext value={adapters}>
      <FormattingContext value={formatContext}>
        <NoticeProvider>{children}</NoticeProvider>
      </FormattingContext>
    </AdaptersContext>
  );
}

function layOutNotice(text) {
  fireEvent(screen.getByText(text), 'layout', {
    nativeEvent: { layout: { height: 56 } },
  });
}

function showUndoNotice(text) {
  const action = {
    label: 'Undo',
    onPress: jest.fn(),
    durationMs: 10_000,
    testID: 'notice-undo',
  };
  let removeNotice;
  act(() => {
    removeNotice = notices.showNotice(text, action);
  });
  return { onPress: action.onPress, removeNotice };
}

function showPlainNotice(text) {
  act(() => {
    notices.showNotice(text);
  });
  layOutNotice(text);
}

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  render(<Outlets layers={['screen']} />, { wrapper: Providers });
});

it('keeps an action for its own duration while plain notices come and go', () => {
  const { onPress } = showUndoNotice('Deleted');
  showPlainNotice('Saved');
  advanceTime(9999);
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByTestId('notice-undo')).toBeEnabled();
  advanceTime(1);
  expect(screen.queryByTestId('notice')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});

it('offers only the newest action, and removes it when it is pressed', () => {
  const first = showUndoNotice('First deleted');
  const second = showUndoNotice('Second deleted');
  act(first.removeNotice);
  fireEvent.press(screen.getByTestId('notice-undo'));
  expect(first.onPress).not.toHaveBeenCalled();
  expect(second.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('notice')).toBeNull();
});

it('lets the caller withdraw an action', () => {
  act(showUndoNotice('Deleted').removeNotice);
  expect(screen.queryByTestId('notice')).toBeNull();
});

it('moves a notice to the highest layer, whichever outlet mounted last', () => {
  showUndoNotice('Deleted');
  screen.rerender(<Outlets layers={['screen', 'dialog', 'sheet']} />);
  expect(within(screen.getByTestId('dialog')).getByText('Deleted')).toBe(
    screen.getByText('Deleted'),
  );
});

it('holds a notice that does not fit, and then shows it for its whole duration', () => {
  screen.rerender(<Outlets layers={['screen', 'dialog']} />);
  showPlainNotice('Saved');
  expect(screen.queryByText('Saved')).toBeNull();
  advanceTime(60_000);

  screen.rerender(<Outlets layers={['screen']} />);
  layOutNotice('Saved');
  advanceTime(2499);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  advanceTime(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

it('shows a notice for as long as slow work runs, and none for quick work', async () => {
  await act(() => notices.showNoticeDuring(Promise.resolve(), 'Quick'));
  advanceTime(1000);
  expect(screen.queryByText('Quick')).toBeNull();

  let finishWork;
  const work = new Promise(resolve => (finishWork = resolve));
  const outcome = notices.showNoticeDuring(work, 'Slow');
  advanceTime(1000);
  layOutNotice('Slow');
  advanceTime(60_000);
  expect(screen.getByText('Slow')).toBeOnTheScreen();
  await act(async () => finishWork('result'));
  expect(screen.queryByText('Slow')).toBeNull();
  expect(await outcome).toBe('result');
});
