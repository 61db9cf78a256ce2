import {useSyncExternalStore} from 'react';
import {useAccount} from '../account/useAccount';

/** Returns null unless the attachment is being uploaded or downloaded. */
export function useTransferPercent(attachmentId: string): number | null {
  const {progress} = useAccount().files;
  return useSyncExternalStore(progress.subscribe, () =>
    progress.getPercent(attachmentId),
  );
}
