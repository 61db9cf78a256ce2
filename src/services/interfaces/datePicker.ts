import type {ComponentType} from 'react';

/** Dates are `YYYY-MM-DD` and times are `HH:mm`. Neither has a timezone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  language: string;
  accessibilityLabel: string;
  maximumDate?: string;
}

/** An inline picker. Only one may be mounted at a time. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
