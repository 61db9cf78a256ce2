import HapticFeedback from 'react-native-haptic-feedback';
import type {HapticsAdapter} from '../interfaces';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticsAdapter = {
  triggerFeedback(type) {
    HapticFeedback.trigger(FEEDBACK_TYPES[type]);
  },
};
