import type {Patient} from '@chartwren/domain';
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppNavigation} from '../../routes/types';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import type {VisitTextEditor} from '../../services/visits/VisitTextEditor';
import {useAccount} from '../../shared/hooks/account/useAccount';
import {useAction} from '../../shared/hooks/useAction';
import {useConfirm} from '../../shared/hooks/useConfirm';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useToast} from '../../shared/hooks/useToast';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {FollowUpSheet} from '../schedule/FollowUpSheet';

type Props = {visit: VisitMetadata; patient: Patient; editor: VisitTextEditor};

export function VisitFooter({visit, patient, editor}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const confirm = useConfirm();
  const showToast = useToast();
  const {isolateText} = useFormatter();
  const {visits, appointments} = useAccount().repositories;
  const [isFollowUpOpen, setIsFollowUpOpen] = useState(false);

  const complete = useAction(async () => {
    if (!(await editor.save())) {
      showToast(t('visit.complete.textUnsaved'), 'danger');
      return;
    }
    const isConfirmed = await confirm({
      title: t('visit.complete.title', {name: isolateText(patient.full_name)}),
      message: t('visit.complete.message'),
      confirmLabel: t('visit.complete.confirm'),
    });
    if (isConfirmed) {
      await visits.complete(visit.id);
      showToast(t('visit.complete.done'));
      navigation.goBack();
    }
  });

  const bookAgain = useAction(async () => {
    const appointment = visit.appointment_id
      ? await appointments.findById(visit.appointment_id)
      : null;
    navigation.navigate('Booking', {
      patientId: patient.id,
      reason: appointment?.reason,
    });
  });

  if (visit.entered_in_error) {
    return (
      <Button
        icon={CalendarPlus}
        label={t('visit.bookAgain')}
        onPress={bookAgain.run}
      />
    );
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
