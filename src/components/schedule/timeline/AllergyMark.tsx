import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useIsLargeText} from '../../../shared/hooks/useIsLargeText';
import {Icon} from '../../common/Icon';

export function AllergyMark(): ReactElement {
  const size = useIsLargeText() ? 'lg' : 'sm';
  return <Icon icon={TriangleAlert} size={size} color="danger" />;
}
