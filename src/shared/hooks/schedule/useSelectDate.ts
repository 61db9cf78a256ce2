import type {CalendarDate} from '@chartwren/domain';
import {useCallback} from 'react';
import {refreshTimeline} from '../../../services/account/refreshTimeline';
import {useAppStore} from '../../redux/hooks';
import {dateSelected} from '../../redux/timelineSlice';
import {useAccount} from '../account/useAccount';

/** Returns a function that shows `date` on the Today screen. */
export function useSelectDate(): (date: CalendarDate) => Promise<void> {
  const account = useAccount();
  const store = useAppStore();
  return useCallback(
    date => {
      store.dispatch(dateSelected(date));
      return refreshTimeline(account, store);
    },
    [account, store],
  );
}
