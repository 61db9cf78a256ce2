import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {DeviceConnections} from '../../components/devices/DeviceConnections';
import {ManualReadingButton} from '../../components/devices/ManualReadingButton';
import {ReadingResults} from '../../components/devices/ReadingResults';
import {ReadingSheet} from '../../components/devices/ReadingSheet';
import {ScanProblemCard} from '../../components/devices/ScanProblemCard';
import {UnassignedReadingsCard} from '../../components/devices/UnassignedReadingsCard';
import {PatientBanner} from '../../components/patients/PatientBanner';
import type {AppScreenProps} from '../../routes/types';
import {useDevices} from '../../shared/hooks/devices/useDevices';
import {useReadingReceiver} from '../../shared/hooks/devices/useReadingReceiver';
import {useReadingTargets} from '../../shared/hooks/devices/useReadingTargets';

export function TakeReadingScreen({
  navigation,
  route,
}: AppScreenProps<'TakeReading'>): ReactElement {
  const {t} = useTranslation();
  const devicesQuery = useDevices();
  const targetsQuery = useReadingTargets(route.params);
  const {status, connectionStates, results, removeResult} = useReadingReceiver(
    route.params.visitId,
  );
  const [openReadingId, setOpenReadingId] = useState<string | null>(null);
  const patient = targetsQuery.data?.patient;

  return (
    <Screen
      title={t('devices.takeReading')}
      header={patient && <PatientBanner patient={patient} />}
      scrollResetKey={results.at(0)?.readingId}
      footer={
        targetsQuery.data && <ManualReadingButton targets={targetsQuery.data} />
      }>
      <QueryView query={targetsQuery}>
        {targets => (
          <>
            <ReadingResults
              results={results}
              targets={targets}
              onRemove={removeResult}
            />
            <ScanProblemCard status={status} />
            <QueryView query={devicesQuery}>
              {devices => (
                <DeviceConnections
                  devices={devices}
                  connectionStates={connectionStates}
                  isAwaitingReading={
                    status === 'scanning' && results.length === 0
                  }
                  onManage={() =>
                    navigation.navigate('Devices', undefined, {pop: true})
                  }
                />
              )}
            </QueryView>
            <UnassignedReadingsCard
              excludedIds={results.map(({readingId}) => readingId)}
              onSelect={setOpenReadingId}
            />
            {openReadingId && (
              <ReadingSheet
                readingId={openReadingId}
                targets={targets}
                onClose={() => setOpenReadingId(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
