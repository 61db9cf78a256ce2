import {useServices} from './useServices';

/** Returns the layout direction, which is fixed until the next app start. */
export function useIsRightToLeft(): boolean {
  return useServices().locale.isRightToLeft();
}
