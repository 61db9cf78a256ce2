import type {Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import type {VisitTextEditor} from '../../services/visits/VisitTextEditor';
import {useAction} from '../../shared/hooks/useAction';
import {useToast} from '../../shared/hooks/useToast';
import {useEndVisitActions} from '../../shared/hooks/visit/useEndVisitActions';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {FollowUpSheet} from '../schedule/FollowUpSheet';
import {BookAgainButton} from './BookAgainButton';

type Props = {visit: VisitMetadata; patient: Patient; editor: VisitTextEditor};

export function VisitFooter({visit, patient, editor}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const showToast = useToast();
  const {completeVisit} = useEndVisitActions(patient.full_name);
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);

  const complete = useAction(async () => {
    if (!(await editor.save())) {
      showToast(t('visit.complete.textUnsaved'), 'danger');
      return;
    }
    if (await completeVisit(visit.id)) {
      showToast(t('visit.complete.done'));
      navigation.goBack();
    }
  });

  if (visit.entered_in_error) {
    return <BookAgainButton visit={visit} />;
  }
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t('visit.followUp')}
          onPress={() => setIsFollowUpOpen(true)}
        />
        {visit.ended_at === null && (
          <Button label={t('visit.complete.action')} onPress={complete.run} />
        )}
      </ButtonRow>
      {isFollowUpOpen && (
        <FollowUpSheet visit={visit} onClose={() => setIsFollowUpOpen(false)} />
      )}
    </>
  );
}
