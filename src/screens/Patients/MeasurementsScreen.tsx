import Activity from 'lucide-react-native/icons/activity';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {CardListItem} from '../../components/common/CardListItem';
import {EmptyState} from '../../components/common/EmptyState';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {AddMeasurementButton} from '../../components/measurements/AddMeasurementButton';
import {MeasurementRow} from '../../components/measurements/MeasurementRow';
import {TrendCard} from '../../components/measurements/TrendCard';
import {PatientBanner} from '../../components/patients/PatientBanner';
import {PatientLoader} from '../../components/patients/PatientLoader';
import {DownloadNotice} from '../../components/sync/DownloadNotice';
import type {AppScreenProps} from '../../routes/types';
import {useMeasurementHistory} from '../../shared/hooks/measurements/useMeasurementHistory';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {spacing} from '../../styles';

const TREND_POINT_COUNT = 30;

export function MeasurementsScreen({
  route,
}: AppScreenProps<'Measurements'>): ReactElement {
  const {t} = useTranslation();
  const {patientId, type} = route.params;
  const downloadStatus = useChartDownload(patientId);
  const {query, loadNextPage} = useMeasurementHistory(patientId, type);
  const title = t(`measurements.types.${type}`);
  const trendMeasurements = (query.data ?? [])
    .filter(measurement => !measurement.entered_in_error)
    .slice(0, TREND_POINT_COUNT);

  return (
    <PatientLoader patientId={patientId} title={title}>
      {patient => (
        <Screen
          title={title}
          isScrollable={false}
          header={
            <>
              <PatientBanner patient={patient} />
              <DownloadNotice subject="chart" status={downloadStatus} />
            </>
          }
          footer={
            <AddMeasurementButton
              patientId={patientId}
              variant="primary"
              initialType={type}
            />
          }>
          <QueryView query={query}>
            {measurements => (
              <FlatList
                data={measurements}
                renderItem={({item, index}) => (
                  <CardListItem index={index} itemCount={measurements.length}>
                    <MeasurementRow measurement={item} />
                  </CardListItem>
                )}
                ListHeaderComponent={
                  trendMeasurements.length > 1 ? (
                    <TrendCard
                      measurements={trendMeasurements}
                      birthDate={patient.birth_date}
                    />
                  ) : null
                }
                ListHeaderComponentStyle={styles.trend}
                ListEmptyComponent={
                  downloadStatus === 'downloaded' ? (
                    <EmptyState
                      icon={Activity}
                      title={t('measurements.emptyTitle')}
                      message={t('measurements.emptyMessage')}
                    />
                  ) : null
                }
                onEndReached={loadNextPage}
                windowSize={5}
                contentContainerStyle={styles.list}
              />
            )}
          </QueryView>
        </Screen>
      )}
    </PatientLoader>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  trend: {marginBottom: spacing.md},
});
