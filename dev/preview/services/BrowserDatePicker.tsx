import type {ReactElement} from 'react';
import type {DatePickerProps} from '../../../src/services/interfaces';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      className="date-picker"
      data-testid="date-picker"
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      max={props.maximumDate}
      required
      onChange={({target}) => {
        if (target.validity.valid) {
          props.onChange(target.value);
        }
      }}
    />
  );
}
