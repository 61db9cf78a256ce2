import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {usePatientAttachments} from '../../shared/hooks/files/useAttachments';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {spacing} from '../../styles';
import {CardListItem} from '../common/CardListItem';
import {EmptyState} from '../common/EmptyState';
import {QueryView} from '../common/QueryView';
import {FileRow} from './FileRow';

type Props = {patientId: string};

export function ChartFilesTab({patientId}: Props): ReactElement {
  const {t} = useTranslation();
  const query = usePatientAttachments(patientId);
  const isDownloaded = useChartDownload(patientId) === 'downloaded';

  return (
    <QueryView query={query}>
      {attachments => (
        <FlatList
          data={attachments}
          contentContainerStyle={styles.content}
          renderItem={({item, index}) => (
            <CardListItem index={index} itemCount={attachments.length}>
              <FileRow attachment={item} />
            </CardListItem>
          )}
          ListEmptyComponent={
            isDownloaded ? (
              <EmptyState
                icon={Paperclip}
                title={t('files.emptyTitle')}
                message={t('files.emptyMessage')}
              />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
