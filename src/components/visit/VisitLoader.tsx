import type {Patient} from '@chartwren/domain';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {useVisitWithPatient} from '../../shared/hooks/visit/useVisitWithPatient';
import {EmptyState} from '../common/EmptyState';
import {QueryView} from '../common/QueryView';
import {Screen} from '../common/Screen';

type Props = {
  visitId: string;
  title: string;
  children: (visit: VisitMetadata, patient: Patient) => ReactElement;
};

/** Renders a screen that needs a visit, or its loading, error or missing state. */
export function VisitLoader({visitId, title, children}: Props): ReactElement {
  const {t} = useTranslation();
  const query = useVisitWithPatient(visitId);
  if (query.data) {
    return children(query.data.visit, query.data.patient);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Stethoscope}
            title={t('visit.missing.title')}
            message={t('visit.missing.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
