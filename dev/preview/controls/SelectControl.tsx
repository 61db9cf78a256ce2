import type {ReactElement} from 'react';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  defaultValue: Option;
  onChange: (option: Option) => void;
}

export function SelectControl<Option extends string>({
  label,
  options,
  defaultValue,
  onChange,
}: Props<Option>): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultValue}
        onChange={event => onChange(options[event.target.selectedIndex])}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
