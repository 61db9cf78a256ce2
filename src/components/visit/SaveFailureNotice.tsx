import {MAX_NOTE_LENGTH} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ZodError} from 'zod';
import {isStorageFullError} from '../../services/database/storageErrors';
import {Button} from '../common/Button';
import {Notice} from '../common/Notice';

type Props = {error: unknown; onRetry: () => void};

export function SaveFailureNotice({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  if (error instanceof ZodError) {
    const isTooLong = error.issues[0].message === 'too_long';
    return (
      <Notice
        tone="danger"
        message={t(
          isTooLong ? 'visit.unsaved.tooLong' : 'validation.invalid_character',
          {max: MAX_NOTE_LENGTH},
        )}
      />
    );
  }
  return (
    <Notice
      tone="danger"
      message={t(
        isStorageFullError(error)
          ? 'common.errors.diskFull'
          : 'visit.unsaved.failed',
      )}>
      <Button variant="link" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
