import type {ReactElement} from 'react';

interface Props {
  label: string;
  defaultValue: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxControl({
  label,
  defaultValue,
  onChange,
}: Props): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={defaultValue}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
