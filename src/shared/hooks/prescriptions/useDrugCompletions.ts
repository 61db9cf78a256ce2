import {buildDrugNameIndex, completeDrugName} from '@chartwren/domain';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Returns the clinic's drug names that complete `typedText`. */
export function useDrugCompletions(typedText: string): string[] {
  const {prescriptions} = useAccount().repositories;
  const {data: index} = useLocalQuery({
    queryKey: ['drugNames'],
    tables: ['prescriptions'],
    queryFn: async () =>
      buildDrugNameIndex(await prescriptions.listDrugNames()),
  });
  return index ? completeDrugName(typedText, index) : [];
}
