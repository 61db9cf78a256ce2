import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {hasErrorStatus} from '../../services/api/errors';
import {usePatientHistory} from '../../shared/hooks/patients/usePatientHistory';
import {useRequestErrorMessage} from '../../shared/hooks/useRequestErrorMessage';
import {useAppSelector} from '../../shared/redux/hooks';
import {spacing} from '../../styles';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {LoadingState} from '../common/LoadingState';
import {Notice} from '../common/Notice';
import {HistoryEntryCard} from './HistoryEntryCard';

export function HistoryList({patientId}: {patientId: string}): ReactElement {
  const {t} = useTranslation();
  const getErrorMessage = useRequestErrorMessage();
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const hasPendingChanges = useAppSelector(
    state => state.sync.pendingCount > 0,
  );
  const query = usePatientHistory(patientId, isOnline);
  const entries = query.data ?? [];

  function loadNextPage(): void {
    if (isOnline && query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  function renderFooter(): ReactElement | null {
    if (!isOnline && (entries.length === 0 || query.hasNextPage)) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('history.offlineTitle')}
          message={t('history.offlineMessage')}
        />
      );
    }
    if (query.isFetching) {
      return <LoadingState />;
    }
    // The server answers 404 for a new patient who is not uploaded yet.
    if (query.isError && !hasErrorStatus(query.error, 404)) {
      return (
        <Notice
          tone="danger"
          title={t('common.errors.loadFailedTitle')}
          message={getErrorMessage(query.error)}>
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={
              query.isFetchNextPageError ? query.fetchNextPage : query.refetch
            }
          />
        </Notice>
      );
    }
    return entries.length === 0 ? (
      <EmptyState
        icon={FileClock}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    ) : null;
  }

  return (
    <FlatList
      data={entries}
      renderItem={({item}) => (
        <View style={styles.item}>
          <HistoryEntryCard entry={item} />
        </View>
      )}
      ListHeaderComponent={
        hasPendingChanges ? (
          <Notice message={t('history.pendingChanges')} />
        ) : null
      }
      ListHeaderComponentStyle={styles.item}
      ListFooterComponent={renderFooter()}
      onEndReached={loadNextPage}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  item: {paddingBottom: spacing.md},
});
