import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLatestMeasurements} from '../../shared/hooks/measurements/useLatestMeasurements';
import {Card} from '../common/Card';
import {DividedList} from '../common/DividedList';
import {QueryView} from '../common/QueryView';
import {EmptyChartText} from '../sync/EmptyChartText';
import {AddMeasurementButton} from './AddMeasurementButton';
import {VitalRow} from './VitalRow';

const TREND_POINT_COUNT = 10;

export function VitalsCard({patient}: {patient: Patient}): ReactElement {
  const {t} = useTranslation();
  const query = useLatestMeasurements(patient.id, TREND_POINT_COUNT);
  return (
    <Card
      title={t('measurements.latestVitals')}
      action={<AddMeasurementButton patientId={patient.id} variant="link" />}>
      <QueryView query={query}>
        {measurementsByType => {
          const vitals = Object.values(measurementsByType).filter(
            measurements => measurements.length > 0,
          );
          if (vitals.length === 0) {
            return (
              <EmptyChartText
                patientId={patient.id}
                text={t('measurements.emptyTitle')}
              />
            );
          }
          return (
            <DividedList>
              {vitals.map(measurements => (
                <VitalRow
                  key={measurements[0].type}
                  measurements={measurements}
                  birthDate={patient.birth_date}
                />
              ))}
            </DividedList>
          );
        }}
      </QueryView>
    </Card>
  );
}
