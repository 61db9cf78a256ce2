import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import type {VisitPreview} from '../../services/database/repositories/visitQueries';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {useAction} from '../../shared/hooks/useAction';
import {usePatientVisits} from '../../shared/hooks/visit/usePatientVisits';
import {useStartVisitActions} from '../../shared/hooks/visit/useStartVisitActions';
import {spacing} from '../../styles';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {QueryView} from '../common/QueryView';
import {VisitCaption} from './VisitCaption';
import {VisitPreviewCard} from './VisitPreviewCard';

type Props = {patientId: string};

function renderVisit({item: visit}: {item: VisitPreview}): ReactElement {
  const hasStatus = visit.ended_at === null || visit.entered_in_error;
  return (
    <View style={styles.item}>
      <VisitPreviewCard
        visit={visit}
        caption={<VisitCaption visit={visit} hasStatus={hasStatus} />}
      />
    </View>
  );
}

export function ChartVisitsTab({patientId}: Props): ReactElement {
  const {t} = useTranslation();
  const query = usePatientVisits(patientId);
  const isDownloaded = useChartDownload(patientId) === 'downloaded';
  const {startUnscheduledVisit} = useStartVisitActions();
  const startVisit = useAction(() => startUnscheduledVisit(patientId));

  return (
    <QueryView query={query}>
      {visits => (
        <FlatList
          data={visits}
          keyExtractor={visit => visit.id}
          renderItem={renderVisit}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Button
              variant="link"
              icon={Plus}
              label={t('visit.list.newVisit')}
              onPress={startVisit.run}
              style={styles.newVisit}
            />
          }
          ListEmptyComponent={
            isDownloaded ? (
              <EmptyState
                icon={Stethoscope}
                title={t('visit.list.emptyTitle')}
                message={t('visit.list.emptyMessage')}
              />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  newVisit: {alignSelf: 'flex-end'},
  item: {paddingBottom: spacing.sm},
});
