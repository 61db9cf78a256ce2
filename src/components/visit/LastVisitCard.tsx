import {VISIT_TEXT_FIELDS} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitPreview} from '../../services/database/repositories/visitQueries';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {usePatientVisits} from '../../shared/hooks/visit/usePatientVisits';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {QueryView} from '../common/QueryView';
import {EmptyChartText} from '../sync/EmptyChartText';
import {VisitPreviewCard} from './VisitPreviewCard';

type Props = {
  patientId: string;
  /** The appointment on screen, whose own visits are not the last visit. */
  excludedAppointmentId?: string;
};

function isOpenAndBlank(visit: VisitPreview): boolean {
  return (
    visit.ended_at === null &&
    VISIT_TEXT_FIELDS.every(field => visit[field].trim() === '')
  );
}

export function LastVisitCard({
  patientId,
  excludedAppointmentId,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDetails, formatInstantDate} = useFormatter();
  const query = usePatientVisits(patientId);
  const lastVisit = query.data?.find(
    visit =>
      !visit.entered_in_error &&
      !isOpenAndBlank(visit) &&
      visit.appointment_id !== excludedAppointmentId,
  );
  const caption = (
    <AppText role="heading" variant="caption" color="textSecondary">
      {formatDetails([
        t('visit.lastVisit.title'),
        lastVisit && formatInstantDate(lastVisit.started_at),
      ])}
    </AppText>
  );

  if (lastVisit) {
    return <VisitPreviewCard visit={lastVisit} caption={caption} />;
  }
  return (
    <Card>
      {caption}
      <QueryView query={query}>
        {() => (
          <EmptyChartText
            patientId={patientId}
            text={t('visit.lastVisit.none')}
          />
        )}
      </QueryView>
    </Card>
  );
}
