import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';

export const STAFF_QUERY_KEY = ['staff'];

/** Stores the server's current staff list, which `useStaffMembers` then returns. */
export function useStaffRefresh(isEnabled: boolean): UseQueryResult<null> {
  const {api, repositories} = useAccount();
  return useQuery({
    queryKey: STAFF_QUERY_KEY,
    enabled: isEnabled,
    queryFn: async () => {
      const reply = await api.staff.listMembers();
      await repositories.staff.storeMembers(reply.staff_members);
      return null;
    },
  });
}
