import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';
import type {DatePickerProps} from '../interfaces';
import {
  fromPickerDate,
  getPickerLocale,
  toPickerDate,
} from './datePickerValues';

export function NativeDatePicker({
  mode,
  value,
  onChange,
  language,
  accessibilityLabel,
  maximumDate,
}: DatePickerProps): ReactElement {
  return (
    <DatePicker
      mode={mode}
      date={toPickerDate(mode, value)}
      onDateChange={date => onChange(fromPickerDate(mode, date))}
      maximumDate={maximumDate ? toPickerDate('date', maximumDate) : undefined}
      timeZoneOffsetInMinutes={0}
      locale={getPickerLocale(mode, language)}
      is24hourSource="locale"
      accessibilityLabel={accessibilityLabel}
      style={mode === 'time' && styles.timePicker}
    />
  );
}

const styles = StyleSheet.create({
  // Hours precede minutes in Arabic too.
  timePicker: {direction: 'ltr'},
});
