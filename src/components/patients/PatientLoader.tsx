import type {Patient} from '@chartwren/domain';
import UserX from 'lucide-react-native/icons/user-x';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePatient} from '../../shared/hooks/patients/usePatient';
import {EmptyState} from '../common/EmptyState';
import {QueryView} from '../common/QueryView';
import {Screen} from '../common/Screen';

type Props = {
  patientId: string;
  /** The screen's title while there is no patient to show. */
  title: string;
  children: (patient: Patient) => ReactElement;
};

/** Renders a patient's screen, or else its loading, error or missing state. */
export function PatientLoader({
  patientId,
  title,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const query = usePatient(patientId);
  if (query.data) {
    // The key keeps one patient's open form from carrying over to another.
    return <Fragment key={patientId}>{children(query.data)}</Fragment>;
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={UserX}
            tone="neutral"
            title={t('patients.chart.missingTitle')}
            message={t('patients.chart.missingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
