import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {ConflictItem} from '../../services/database/repositories/ConflictRepository';
import {useItemTitle} from '../../shared/hooks/sync/useItemTitle';
import {useSyncActions} from '../../shared/hooks/sync/useSyncActions';
import {useAction} from '../../shared/hooks/useAction';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Notice} from '../common/Notice';
import {FieldValueList} from './FieldValueList';
import {ItemActionButton} from './ItemActionButton';

type Props = {item: ConflictItem};

export function ConflictDetails({item}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {dismissConflict} = useSyncActions();
  const title = useItemTitle(item);
  const dismiss = useAction(() => dismissConflict(item.id));

  return (
    <>
      {item.op === 'delete' ? (
        <Notice tone="warning" message={t('sync.conflict.patientKept')} />
      ) : (
        <>
          <FieldValueList
            title={t('sync.conflict.lostValues')}
            values={item.lost_values}
          />
          <FieldValueList
            title={t('sync.conflict.keptValues')}
            values={item.kept_values}
          />
        </>
      )}
      <ButtonRow>
        {item.patient?.deleted === false && (
          <Button
            variant="secondary"
            label={t('common.openChart')}
            onPress={() =>
              navigation.navigate('PatientChart', {patientId: item.patient_id})
            }
          />
        )}
        <ItemActionButton
          label={t('common.dismiss')}
          itemTitle={title}
          onPress={dismiss.run}
        />
      </ButtonRow>
    </>
  );
}
