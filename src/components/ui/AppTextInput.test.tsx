import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
// eslint-disable-next-line @react-native/no-deep-imports -- The native commands have no public export.
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { createFakeDevice } from '../../../test/adapters/createFakeDevice';
import { createMemoryStore } from '../../../test/adapters/createMemoryStore';
import { ScreenProviders } from '../../../test/support/ScreenProviders';
import { createQueryClient } from '../../context/createQueryClient';
import { TextField } from '../forms/TextField';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

/** Types text into Input inside a sheet, and returns the texts that React Native writes back. */
async function typeInSheet(Input, text, convertText = typedText => typedText) {
  const commandSpy = jest
    .spyOn(Commands, 'setTextAndSelection')
    .mockReset()
    .mockImplementation();
  function SheetOwner() {
    const [value, setValue] = useState('');
    return (
      <Sheet onClose={jest.fn()}>
        <Input
          value={value}
          onChange={typedText => setValue(convertText(typedText))}
          testID="input"
        />
      </Sheet>
    );
  }
  const adapters = {
    device: createFakeDevice(),
    preferences: createMemoryStore(),
  };
  render(
    <ScreenProviders services={{ adapters }} queryClient={createQueryClient()}>
      <SheetHost>
        <SheetOwner />
      </SheetHost>
    </ScreenProviders>,
    { createNodeMock: () => ({}) },
  );
  fireEvent(await screen.findByTestId('input'), 'change', {
    nativeEvent: { text, eventCount: 1 },
  });
  return commandSpy.mock.calls.map(([, , writtenText]) => writtenText);
}

it.each([TextField, SearchBox])(
  '%p in a sheet leaves the text that the keyboard is composing',
  async Input => {
    expect(await typeInSheet(Input, 'સા')).toEqual([]);
  },
);

it.each(['', 'SA'])(
  'shows %j when the owner sets that value instead',
  async value => {
    expect(await typeInSheet(TextField, 'sa', () => value)).toEqual([value]);
  },
);
