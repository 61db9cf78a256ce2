import type {Patient} from '@chartwren/domain';
import {useAccount} from '../account/useAccount';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export function usePatientSearch(searchText: string): PagedQuery<Patient> {
  const {repositories} = useAccount();
  return usePagedQuery({
    queryKey: ['patientSearch', searchText],
    tables: ['patients'],
    readRows: limit => repositories.patients.search(searchText, limit),
  });
}
