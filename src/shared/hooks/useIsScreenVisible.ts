import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../redux/hooks';

/** Returns false while another screen or the lock screen covers this one. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isUnlocked = useAppSelector(state => state.lock.status === 'unlocked');
  return isFocused && isUnlocked;
}
