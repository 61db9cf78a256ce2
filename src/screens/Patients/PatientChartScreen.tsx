import type {Patient} from '@chartwren/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {ButtonRow} from '../../components/common/ButtonRow';
import {HeaderNotices} from '../../components/common/HeaderNotices';
import {Screen} from '../../components/common/Screen';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {ChartFilesTab} from '../../components/files/ChartFilesTab';
import {ChartMenu} from '../../components/patients/ChartMenu';
import {ChartSummaryTab} from '../../components/patients/ChartSummaryTab';
import {PatientBanner} from '../../components/patients/PatientBanner';
import {PatientLoader} from '../../components/patients/PatientLoader';
import {ChartPrescriptionsTab} from '../../components/prescriptions/ChartPrescriptionsTab';
import {DownloadNotice} from '../../components/sync/DownloadNotice';
import {LastSyncedNotice} from '../../components/sync/LastSyncedNotice';
import {ChartVisitsTab} from '../../components/visit/ChartVisitsTab';
import type {AppScreenProps, ChartTab} from '../../routes/types';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {useAction} from '../../shared/hooks/useAction';
import {useStartVisitActions} from '../../shared/hooks/visit/useStartVisitActions';

const TABS: ChartTab[] = ['summary', 'visits', 'prescriptions', 'files'];

function renderTab(tab: ChartTab, patient: Patient): ReactElement {
  switch (tab) {
    case 'summary':
      return <ChartSummaryTab patient={patient} />;
    case 'visits':
      return <ChartVisitsTab patientId={patient.id} />;
    case 'prescriptions':
      return <ChartPrescriptionsTab patientId={patient.id} />;
    case 'files':
      return <ChartFilesTab patientId={patient.id} />;
  }
}

export function PatientChartScreen({
  navigation,
  route,
}: AppScreenProps<'PatientChart'>): ReactElement {
  const {t} = useTranslation();
  const {patientId, tab = 'summary'} = route.params;
  const downloadStatus = useChartDownload(patientId);
  const {startWalkInVisit} = useStartVisitActions();
  const startWalkIn = useAction(() => startWalkInVisit(patientId));
  const title = t('patients.chart.title');

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('patients.chart.book')}
        onPress={() => navigation.navigate('Booking', {patientId})}
      />
      <Button label={t('schedule.seeNow')} onPress={startWalkIn.run} />
    </ButtonRow>
  );

  return (
    <PatientLoader patientId={patientId} title={title}>
      {patient => (
        <Screen
          title={title}
          isScrollable={false}
          actions={<ChartMenu patient={patient} />}
          header={
            <View>
              <PatientBanner patient={patient} />
              <HeaderNotices>
                <DownloadNotice subject="chart" status={downloadStatus} />
                <LastSyncedNotice />
              </HeaderNotices>
              <SegmentedControl
                options={TABS.map(value => ({
                  value,
                  label: t(`patients.chart.tabs.${value}`),
                }))}
                value={tab}
                onChange={value => navigation.setParams({tab: value})}
              />
            </View>
          }
          footer={footer}>
          {renderTab(tab, patient)}
        </Screen>
      )}
    </PatientLoader>
  );
}
