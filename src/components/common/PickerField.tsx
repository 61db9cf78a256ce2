import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement} from 'react';
import {useFormatter} from '../../shared/hooks/useFormatter';
import type {FieldProps} from './Field';
import {PickerSheet, type PickerProps} from './PickerSheet';
import {SelectField} from './SelectField';

/** A date or time field. */
export function PickerField({
  label,
  hint,
  error,
  ...pickerProps
}: FieldProps & PickerProps): ReactElement {
  const {formatDate} = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        text={isDate ? formatDate(pickerProps.value) : pickerProps.value}
        icon={isDate ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...pickerProps}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
