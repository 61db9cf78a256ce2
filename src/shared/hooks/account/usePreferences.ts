import {useAppSelector} from '../../redux/hooks';
import type {Preferences} from '../../redux/preferencesSlice';

export function usePreferences(): Preferences {
  return useAppSelector(state => state.preferences);
}
