import {getAllergyState, type Patient} from '@chartwren/domain';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {Badge} from '../common/Badge';

const BADGE_PROPS = {
  listed: {tone: 'danger', icon: TriangleAlert},
  none_known: {tone: 'success', icon: Check},
  not_recorded: {tone: 'warning', icon: CircleQuestionMark},
} as const;

export function AllergyBadge({patient}: {patient: Patient}): ReactElement {
  const {formatAllergies} = usePatientFormatter();
  return (
    <Badge
      label={formatAllergies(patient)}
      {...BADGE_PROPS[getAllergyState(patient)]}
    />
  );
}
