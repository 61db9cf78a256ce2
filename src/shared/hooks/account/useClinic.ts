import type {Clinic} from '@chartwren/domain';
import {useAppSelector} from '../../redux/hooks';

export function useClinic(): Clinic {
  const clinic = useAppSelector(state => state.clinic.clinic);
  if (!clinic) {
    throw new Error('useClinic was called while no account is open');
  }
  return clinic;
}
