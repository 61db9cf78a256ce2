import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {DatePickerProps} from '../../src/services/interfaces';

/** A text field that takes `YYYY-MM-DD` or `HH:mm`. */
export function FakeDatePicker({
  value,
  onChange,
  accessibilityLabel,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
