import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SyncItem} from '../../shared/hooks/sync/useSyncSections';
import {spacing} from '../../styles';
import {TransferProgressBar} from '../files/TransferProgressBar';
import {ConflictDetails} from './ConflictDetails';
import {FailedItemDetails} from './FailedItemDetails';
import {SyncItemHeader} from './SyncItemHeader';

type Props = {item: SyncItem};

export function SyncItemRow({item}: Props): ReactElement {
  const isConflict = 'lost_values' in item;
  return (
    <View style={styles.row}>
      <SyncItemHeader item={item} />
      {item.op === 'upload' && (
        <TransferProgressBar attachmentId={item.id} direction="uploading" />
      )}
      {isConflict && <ConflictDetails item={item} />}
      {!isConflict && item.status !== 'pending' && (
        <FailedItemDetails item={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: spacing.xs},
});
