import type {ReactElement} from 'react';
import {useClinicians} from '../../shared/hooks/schedule/useClinicians';
import {ActionSheet} from '../common/ActionSheet';

type Props = {
  title: string;
  selectedStaffId: string;
  onSelect: (staffId: string) => void;
  onClose: () => void;
};

export function ClinicianSheet({
  title,
  selectedStaffId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const actions = useClinicians().clinicians.map(({id, display_name}) => ({
    label: display_name,
    isSelected: id === selectedStaffId,
    onPress: () => onSelect(id),
  }));
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
