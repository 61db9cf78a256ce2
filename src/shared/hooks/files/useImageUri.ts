import type {Attachment} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

/** Reads `attachment` into memory, after a download if it is not on the phone. */
export function useImageUri(attachment: Attachment): UseQueryResult<string> {
  const {files} = useAccount();
  return useLocalQuery({
    queryKey: ['attachments', attachment.id, 'uri'],
    // An attachment's bytes never change.
    tables: [],
    queryFn: () => files.readDataUri(attachment),
  });
}
