import {filterFields, isFilledValue, type FieldValues} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UploadItem} from '../../services/database/repositories/AttachmentRepository';
import type {PendingItem} from '../../services/database/repositories/PendingChangeRepository';
import {useItemTitle} from '../../shared/hooks/sync/useItemTitle';
import {useSyncActions} from '../../shared/hooks/sync/useSyncActions';
import {useAction} from '../../shared/hooks/useAction';
import {ButtonRow} from '../common/ButtonRow';
import {Notice} from '../common/Notice';
import {FieldValueList} from './FieldValueList';
import {ItemActionButton} from './ItemActionButton';

type Props = {item: PendingItem | UploadItem};

/** Leaves out a new row's empty fields. In an update, an empty value is an edit. */
function getEnteredValues({op, payload}: PendingItem): FieldValues {
  return op === 'update'
    ? payload
    : filterFields(payload, field => isFilledValue(payload[field]));
}

export function FailedItemDetails({item}: Props): ReactElement {
  const {t} = useTranslation();
  const {retryFailedItems, discardItem} = useSyncActions();
  const title = useItemTitle(item);
  const isRejected = item.status === 'rejected';
  // A newer server can send a reason that this build cannot translate.
  const reason = t([
    `sync.reasons.${item.last_error ?? 'unexpected'}`,
    'sync.reasons.request_refused',
  ]);

  const retry = useAction(retryFailedItems);
  const discard = useAction(() => discardItem(item, title));

  return (
    <>
      {item.op !== 'upload' && (
        <FieldValueList values={getEnteredValues(item)} />
      )}
      {isRejected ? (
        <Notice tone="danger" message={reason} />
      ) : (
        <Notice
          tone="warning"
          title={reason}
          message={t('sync.retriesAutomatically')}
        />
      )}
      <ButtonRow>
        <ItemActionButton
          label={t('common.retry')}
          itemTitle={title}
          onPress={retry.run}
        />
        {isRejected && (
          <ItemActionButton
            variant="danger"
            label={t('common.discard')}
            itemTitle={title}
            onPress={discard.run}
          />
        )}
      </ButtonRow>
    </>
  );
}
