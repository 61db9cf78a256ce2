import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {Badge} from '../common/Badge';

type Props = {visit: VisitMetadata};

export function VisitStatusBadge({visit}: Props): ReactElement {
  const {t} = useTranslation();
  if (visit.entered_in_error) {
    return <Badge tone="danger" label={t('common.enteredInError')} />;
  }
  return visit.ended_at === null ? (
    <Badge tone="warning" label={t('visit.inProgress')} />
  ) : (
    <Badge tone="success" icon={Check} label={t('visit.completed')} />
  );
}
