import type {PatientListItem} from '../../../services/database/repositories/searchPatients';
import {useAccount} from '../account/useAccount';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export function usePatientSearch(
  searchText: string,
): PagedQuery<PatientListItem> {
  const {repositories} = useAccount();
  return usePagedQuery({
    queryKey: ['patientSearch', searchText],
    tables: ['patients'],
    readRows: limit => repositories.patients.search(searchText, limit),
  });
}
