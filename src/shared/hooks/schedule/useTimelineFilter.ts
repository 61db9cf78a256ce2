import {TIMELINE_FILTER_SETTING} from '../../../services/account/refreshTimeline';
import {useAppSelector} from '../../redux/hooks';
import {useAccount} from '../account/useAccount';
import {useErrorToast} from '../useErrorToast';
import {useClinicians} from './useClinicians';

interface TimelineFilter {
  /** Null for everyone, also when the remembered member has been revoked. */
  filterStaffId: string | null;
  setFilterStaffId(staffId: string | null): Promise<void>;
}

export function useTimelineFilter(): TimelineFilter {
  const {settings} = useAccount().repositories;
  const {hasSeveralClinicians, findClinician} = useClinicians();
  const showError = useErrorToast();
  const storedStaffId = useAppSelector(state => state.timeline.filterStaffId);
  const isApplicable = hasSeveralClinicians && findClinician(storedStaffId);
  return {
    filterStaffId: isApplicable ? storedStaffId : null,
    setFilterStaffId: staffId =>
      settings
        .setValue(TIMELINE_FILTER_SETTING, staffId ?? '')
        .catch(showError),
  };
}
