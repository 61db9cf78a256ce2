import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement} from 'react';
import {ActionSheet} from '../common/ActionSheet';
import {SettingsRow} from './SettingsRow';

type Props<Value> = {
  icon: LucideIcon;
  title: string;
  choices: readonly Value[];
  value: Value;
  formatChoice: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** A setting that shows its value, and opens a sheet to choose another. */
export function ChoiceRow<Value>({
  icon,
  title,
  choices,
  value,
  formatChoice,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const actions = choices.map(choice => ({
    label: formatChoice(choice),
    isSelected: choice === value,
    onPress: () => onChange(choice),
  }));
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={formatChoice(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
