import {SECOND_MS} from '@chartwren/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReadingActions} from '../../shared/hooks/devices/useReadingActions';
import {usePatient} from '../../shared/hooks/patients/usePatient';
import {useAction} from '../../shared/hooks/useAction';
import {useServices} from '../../shared/hooks/useServices';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Button} from '../common/Button';

const CONFIRMATION_MS = 2 * SECOND_MS;

type Props = {
  readingId: string;
  patientId: string;
  onUndone?: () => void;
};

export function SavedReadingStatus({
  readingId,
  patientId,
  onUndone,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {clock, haptics} = useServices();
  const {data: patient} = usePatient(patientId);
  const {undoAssignment} = useReadingActions();
  const undo = useAction(() => undoAssignment(readingId).then(onUndone));
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(true);
  const confirmation = t('devices.reading.saved');

  useEffect(() => {
    haptics.triggerFeedback('success');
    AccessibilityInfo.announceForAccessibility(confirmation);
    return clock.setTimeout(
      () => setIsConfirmationVisible(false),
      CONFIRMATION_MS,
    );
  }, [clock, haptics, confirmation]);

  return (
    <View>
      {patient && (
        <AppText variant="label" isCentered>
          {t('devices.reading.savedFor', {name: patient.full_name})}
        </AppText>
      )}
      <View style={styles.row}>
        {isConfirmationVisible && (
          <Badge tone="success" icon={CircleCheck} label={confirmation} />
        )}
        <Button variant="link" label={t('common.undo')} onPress={undo.run} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
