import { act } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { readdirSync, writeFileSync } from 'node:fs';
import { toLocalDate } from '../../../src/domain/time/dateTime';
import { changeAppState, pressBackButton } from '../support/systemEvents';

/** By the first word of a control's name. */
const PICKED_FILE_PATTERNS = {
  import: /\.(csv|xlsx)$/,
  overlay: /\.(gpx|kml)$/,
  photo: /\.jpg$/,
  restore: /backup.*\.zip$/i,
  staff: /^staff\.zip$/,
};
const WORDS = ['Teak', 'સિંહ', 'Leopard', 'Talala', 'તાલાલા', '12', 'A-9'];
const UNUSUAL_TEXTS = ['', ' ', '0', '-1', '1,5', '99999', `"'<b>%_\\`, '🌳'];

function createText(random, { name, props }) {
  if (props.mode === 'date') {
    const dayOffset = random.pickItem([0, 0, 0, -1, -1, -40, 1]);
    return toLocalDate(addDays(new Date(), dayOffset));
  }
  if (props.mode === 'time') {
    return random.pickItem(['00:00', '06:30', '12:00', '18:45', '23:59']);
  }
  if (random.getFraction() < 0.1) {
    return random.pickItem(UNUSUAL_TEXTS);
  }
  if (/location|coordinates/i.test(name)) {
    return random.pickItem(['21.13, 70.83', `21°07'27"N 70°49'27"E`]);
  }
  return random.pickItem(props.inputMode ? ['1', '3', '૧૨', '35'] : WORDS);
}

/** Mostly a file of the kind that the control asks for. The app's own exports and backups come back too. */
function choosePickedPath({ documents, rootDirectory }, random, controlName) {
  for (const files of [documents.savedFiles, documents.sharedFiles]) {
    for (const { fileName, content } of files.splice(0)) {
      writeFileSync(`${rootDirectory}/${fileName}`, content);
    }
  }
  const pattern =
    (random.getFraction() < 0.9 &&
      PICKED_FILE_PATTERNS[controlName.split('-')[0]]) ||
    /\./;
  const fileName = random.pickItem(
    readdirSync(rootDirectory)
      .filter(name => pattern.test(name))
      .sort(),
  );
  return `${rootDirectory}/${fileName ?? 'beat.kml'}`;
}

function callHandler(handler, value) {
  act(() => {
    handler?.(value);
  });
}

/** Returns an action `{ description, sendEvents }` that operates control. */
export function createControlAction(phone, random, control) {
  const { kind, name, props } = control;
  if (kind === 'input') {
    const text = createText(random, control);
    return {
      description: `type ${JSON.stringify(text)} in ${name}`,
      sendEvents() {
        callHandler(props.onFocus, { nativeEvent: {} });
        callHandler(props.onChangeText, text);
      },
    };
  }
  if (kind === 'picker') {
    const position = random.getInteger(0, props.items.length - 1);
    return {
      description: `choose option ${position} of ${name}`,
      sendEvents: () =>
        callHandler(props.onSelect, { nativeEvent: { position } }),
    };
  }
  const isDouble = random.getFraction() < 0.15;
  const nativeEvent = { pageX: 100, pageY: random.getInteger(1, 740) };
  const tapControl = () => callHandler(props.onClick, { nativeEvent });
  return {
    description: `${isDouble ? 'double tap' : 'tap'} ${name}`,
    sendEvents() {
      phone.documents.pickedPaths = [choosePickedPath(phone, random, name)];
      phone.documents.isCancelling = random.getFraction() < 0.1;
      tapControl();
      if (isDouble) {
        tapControl();
      }
    },
  };
}

async function runInBackground(runAction) {
  await changeAppState('background');
  await runAction();
  await changeAppState('active');
}

/** What happens to the app apart from its controls. */
export const SYSTEM_EVENTS = {
  back: pressBackButton,
  restart: phone => phone.restartProcess(),
  pause: phone => phone.advanceClock(15_000),
  background: phone => runInBackground(() => phone.advanceClock(90_000)),
  gpsGap(phone) {
    phone.gpsChanges = null;
    return phone.advanceClock(35_000);
  },
  poorGps: phone => Object.assign(phone, { gpsChanges: { accuracyM: 80 } }),
  mockGps: phone => Object.assign(phone, { gpsChanges: { isMocked: true } }),
  goodGps: phone => Object.assign(phone, { gpsChanges: {} }),
  async midnight(phone) {
    await runInBackground(() =>
      jest.setSystemTime(Math.max(startOfTomorrow() - 3000, Date.now())),
    );
    await phone.advanceClock(2000);
  },
};

export function createSystemAction(phone, eventName) {
  return {
    description: eventName,
    sendEvents: () => SYSTEM_EVENTS[eventName](phone),
  };
}
