import {MAX_ATTACHMENT_BYTES} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {FileSizeError} from '../../../services/files/fileErrors';
import type {FileSource} from '../../../services/interfaces';
import {formatFileSize} from '../../utils/formatFileSize';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';
import {useConfirm} from '../useConfirm';
import {useCorrectedClock} from '../useCorrectedClock';
import {useErrorToast} from '../useErrorToast';
import {useFormatter} from '../useFormatter';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** Lets the user pick a file from a source, and attaches it to the visit. */
export function useAttachFile(visitId: string): Action<[FileSource]> {
  const {t} = useTranslation();
  const {permissions, files} = useServices();
  const clock = useCorrectedClock();
  const account = useAccount();
  const {formatInstantDate, formatTime} = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const showWriteError = useErrorToast();

  /** Resolves true if the camera may be used, and otherwise says why not. */
  async function requestCamera(): Promise<boolean> {
    const status = await permissions.request('camera');
    if (status === 'unavailable') {
      showToast(t('files.camera.unavailable'), 'danger');
    } else if (status !== 'granted') {
      const shouldOpenSettings = await confirm({
        title: t('files.camera.blockedTitle'),
        message: t('files.camera.blockedMessage'),
        confirmLabel: t('common.openSettings'),
      });
      if (shouldOpenSettings) {
        await permissions.openSettings('application');
      }
    }
    return status === 'granted';
  }

  function createDefaultStem(source: FileSource): string {
    const kind = source === 'documents' ? 'document' : 'photo';
    return t(`files.defaultName.${kind}`, {
      date: formatInstantDate(clock.now()),
      // Many file systems forbid a colon.
      time: formatTime(clock.now()).replace(':', '.'),
    });
  }

  function showError(error: unknown): void {
    if (!(error instanceof FileSizeError)) {
      return showWriteError(error);
    }
    const message =
      error.sizeBytes === 0
        ? t('files.emptyFile')
        : t('files.tooLarge', {
            size: formatFileSize(error.sizeBytes, t),
            limit: formatFileSize(MAX_ATTACHMENT_BYTES, t),
          });
    showToast(message, 'danger');
  }

  return useAction(async (source: FileSource) => {
    if (source === 'camera' && !(await requestCamera())) {
      return;
    }
    const file = await files.picker.pickFile(source);
    if (file) {
      await account.files.attachFile(visitId, file, createDefaultStem(source));
      showToast(t('files.attached'));
    }
  }, showError);
}
