import { useSyncExternalStore, useTransition } from 'react';
import { LANGUAGE_NAMES, LANGUAGES } from '../../src/i18n/messages';
import { chooseFiles } from '../adapters/chooseFiles';
import { CONTROL_DEFINITIONS, GROUP_NOTES } from './controlDefinitions';
import type { DevControls } from './createDevControls';
import type { SimulationState } from './simulation';
import { SimulationControl } from './SimulationControl';

const SAMPLE_RECORD_COUNTS = [30, 5_000, 50_000];
const SAMPLE_LINK = 'geo:21.1243,70.8242';
const FIELDS = Object.keys(CONTROL_DEFINITIONS) as (keyof SimulationState)[];
const wideWindowQuery = window.matchMedia('(min-width: 481px)');

function subscribeToWindowWidth(listener: () => void) {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

export function ControlsPanel({ controls }: { controls: DevControls }) {
  const isWide = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindowQuery.matches,
  );
  const [isBusy, startTransition] = useTransition();

  function trackTask(task: Promise<void>) {
    startTransition(() => task.catch(console.error));
  }

  const { openWithApp } = controls.adapters.incomingFiles;

  async function openChosenFile() {
    (await chooseFiles({ accept: '', multiple: false })).forEach(openWithApp);
  }

  if (!isWide) {
    return null;
  }
  return (
    <>
      {Object.entries(GROUP_NOTES).map(([group, note]) => (
        <fieldset key={group}>
          <legend>{group}</legend>
          {FIELDS.filter(
            field => CONTROL_DEFINITIONS[field].group === group,
          ).map(field => (
            <label key={field}>
              {CONTROL_DEFINITIONS[field].label}
              <SimulationControl field={field} />
            </label>
          ))}
          <p>{note}</p>
        </fieldset>
      ))}
      <fieldset>
        <legend>Open with Van Nondh</legend>
        <button onClick={openChosenFile}>A file…</button>
        <button onClick={() => openWithApp(SAMPLE_LINK)}>A geo: link</button>
        <p>Stands for a tap on a file or a location in a chat app.</p>
      </fieldset>
      <fieldset disabled={isBusy}>
        <legend>Sample data</legend>
        {LANGUAGES.map(language => (
          <button
            key={language}
            onClick={() => trackTask(controls.loadBeatSample(language))}
          >
            A beat in {LANGUAGE_NAMES[language]}
          </button>
        ))}
        {SAMPLE_RECORD_COUNTS.map(count => (
          <button
            key={count}
            onClick={() => trackTask(controls.loadSampleData(count))}
          >
            {count.toLocaleString('en')} records
          </button>
        ))}
        <button onClick={() => trackTask(controls.wipeApp())}>Wipe app</button>
        <p>
          Wiping is an uninstall. These controls and the fake Drive keep their
          state.
        </p>
      </fieldset>
    </>
  );
}
