import { useState, useSyncExternalStore } from 'react';
import { CONTROL_DEFINITIONS } from './controlDefinitions';
import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
  type SimulationState,
} from './simulation';

/** The input for one field: a checkbox, a number input or a select, by the field's type. */
export function SimulationControl({ field }: { field: keyof SimulationState }) {
  const { options = {}, range } = CONTROL_DEFINITIONS[field];
  const value = useSyncExternalStore(
    subscribeToSimulation,
    () => getSimulation()[field],
  );
  // Keeps incomplete input such as "-" on screen without storing it.
  const [typedText, setTypedText] = useState<string | null>(null);

  if (typeof value === 'boolean') {
    return (
      <input
        type="checkbox"
        checked={value}
        onChange={({ target }) => updateSimulation({ [field]: target.checked })}
      />
    );
  }
  if (typeof value === 'number') {
    return (
      <input
        type="number"
        {...range}
        value={typedText ?? value}
        onBlur={() => setTypedText(null)}
        onChange={({ target }) => {
          setTypedText(target.value);
          const { rangeOverflow, rangeUnderflow } = target.validity;
          if (target.value !== '' && !rangeOverflow && !rangeUnderflow) {
            updateSimulation({ [field]: target.valueAsNumber });
          }
        }}
      />
    );
  }
  return (
    <select
      value={value}
      onChange={({ target }) => updateSimulation({ [field]: target.value })}
    >
      {Object.entries<string>(options).map(([optionValue, label]) => (
        <option key={optionValue} value={optionValue}>
          {label}
        </option>
      ))}
    </select>
  );
}
