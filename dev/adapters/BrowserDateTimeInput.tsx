import type { DateTimeInputProps } from '../../src/adapters/platform';

/** A transparent HTML input over children, which stay the visible face. */
export function BrowserDateTimeInput(props: DateTimeInputProps) {
  return (
    <div className="date-time-input">
      <div aria-hidden>{props.children}</div>
      <input
        type={props.mode}
        value={props.value}
        aria-label={props.accessibilityLabel}
        data-testid={props.testID}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          // The phone's pickers cannot return an empty value.
          if (target.value !== '') {
            props.onChange(target.value);
          }
        }}
      />
    </div>
  );
}
