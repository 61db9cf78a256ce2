import type {UseQueryResult} from '@tanstack/react-query';
import type {ReplacedText} from '../../../services/database/repositories/TypedTextRepository';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Reads the replaced texts of `visitId`, or of every visit. */
export function useReplacedTexts(
  visitId?: string,
): UseQueryResult<ReplacedText[]> {
  const {typedTexts} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['replacedTexts', visitId],
    tables: ['typed_texts', 'visits', 'patients'],
    queryFn: () =>
      visitId === undefined
        ? typedTexts.listReplaced()
        : typedTexts.listReplacedByVisit(visitId),
  });
}
