import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useVisitAttachments} from '../../shared/hooks/files/useAttachments';
import {useVisitMeasurements} from '../../shared/hooks/measurements/useVisitMeasurements';
import {useVisitPrescriptions} from '../../shared/hooks/prescriptions/useVisitPrescriptions';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {DividedList} from '../common/DividedList';
import {QueryView} from '../common/QueryView';
import {FileRow} from '../files/FileRow';
import {MeasurementRow} from '../measurements/MeasurementRow';
import {PrescriptionRow} from '../prescriptions/PrescriptionRow';
import {SharePrescriptionsButton} from '../prescriptions/SharePrescriptionsButton';

type Props = {visitId: string; patient: Patient};

/** The rows that are linked to a visit. */
export function VisitRecords({visitId, patient}: Props): ReactElement {
  const {t} = useTranslation();
  const measurementsQuery = useVisitMeasurements(visitId);
  const prescriptionsQuery = useVisitPrescriptions(visitId);
  const attachmentsQuery = useVisitAttachments(visitId);
  const queryWithoutData = [
    measurementsQuery,
    prescriptionsQuery,
    attachmentsQuery,
  ].find(query => query.data === undefined);
  const measurements = measurementsQuery.data ?? [];
  const prescriptions = prescriptionsQuery.data ?? [];
  const attachments = attachmentsQuery.data ?? [];
  const rows = [
    ...measurements.map(row => (
      <MeasurementRow key={row.id} measurement={row} />
    )),
    ...prescriptions.map(row => (
      <PrescriptionRow key={row.id} prescription={row} isInVisit />
    )),
    ...attachments.map(row => (
      <FileRow key={row.id} attachment={row} isInVisit />
    )),
  ];

  if (queryWithoutData) {
    return (
      <QueryView<unknown> query={queryWithoutData}>{() => null}</QueryView>
    );
  }
  if (rows.length === 0) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('visit.noRecords')}
      </AppText>
    );
  }
  return (
    <>
      <Card>
        <DividedList>{rows}</DividedList>
      </Card>
      <SharePrescriptionsButton
        patient={patient}
        prescriptions={prescriptions}
      />
    </>
  );
}
