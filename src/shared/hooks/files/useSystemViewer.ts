import type {Attachment} from '@chartwren/domain';
import {useEffect, useRef} from 'react';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';
import {useIsScreenVisible} from '../useIsScreenVisible';
import {useToast} from '../useToast';
import {useOpenErrorMessage} from './useOpenErrorMessage';

/**
 * Opens `attachment` in the system viewer. After a slow download it does not
 * open over another patient's screen or the lock screen.
 */
export function useSystemViewer(attachment: Attachment): Action<[]> {
  const {files} = useAccount();
  const showToast = useToast();
  const getErrorMessage = useOpenErrorMessage();
  const isScreenVisible = useIsScreenVisible();
  const canOpenViewer = useRef(false);

  useEffect(() => {
    canOpenViewer.current = isScreenVisible;
    return () => {
      canOpenViewer.current = false;
    };
  }, [isScreenVisible]);

  return useAction(
    () => files.openInSystemViewer(attachment, () => canOpenViewer.current),
    error => showToast(getErrorMessage(error), 'danger'),
  );
}
