import type {Attachment} from '@chartwren/domain';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../account/useAccount';
import {useAction, type Action} from '../useAction';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';

/** Marks `attachment` as entered in error after a confirmation. */
export function useMarkFileInError(attachment: Attachment): Action<[]> {
  const {t} = useTranslation();
  const {attachments} = useAccount().repositories;
  const name = useFormatter().isolateText(attachment.file_name);
  const confirm = useConfirm();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('files.enteredInError.title', {name}),
      message: t('files.enteredInError.message'),
      confirmLabel: t('files.enteredInError.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await attachments.markEnteredInError(attachment.id);
    }
  });
}
