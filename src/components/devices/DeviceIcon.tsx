import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';
import type {ReactElement} from 'react';
import type {DeviceType} from '../../services/bluetooth/profiles';
import {IconCircle} from '../common/IconCircle';

const ICONS = {bp: HeartPulse, scale: Weight, glucose: Droplet};

export function DeviceIcon({type}: {type: DeviceType}): ReactElement {
  return <IconCircle icon={ICONS[type]} />;
}
