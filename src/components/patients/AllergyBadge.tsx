import {getAllergyState, type Patient} from '@chartwren/domain';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {TOUCH_TARGET} from '../../styles';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {BottomSheet} from '../common/BottomSheet';
import {Touchable} from '../common/Touchable';

/** A longer list would push the screen's content out from under its fixed header. */
const MAX_SHOWN_ALLERGY_COUNT = 8;
const MAX_SHOWN_LARGE_TEXT_ALLERGY_COUNT = 4;

const BADGE_PROPS = {
  listed: {tone: 'danger', icon: TriangleAlert},
  none_known: {tone: 'success', icon: Check},
  not_recorded: {tone: 'warning', icon: CircleQuestionMark},
} as const;

export function AllergyBadge({patient}: {patient: Patient}): ReactElement {
  const {t} = useTranslation();
  const {formatAllergies} = usePatientFormatter();
  const [isListOpen, setIsListOpen] = useState(false);
  const badgeProps = BADGE_PROPS[getAllergyState(patient)];
  const shownCount = useIsLargeText()
    ? MAX_SHOWN_LARGE_TEXT_ALLERGY_COUNT
    : MAX_SHOWN_ALLERGY_COUNT;
  const hiddenCount = patient.allergies.length - shownCount;
  const label = formatAllergies({
    ...patient,
    allergies: patient.allergies.slice(0, shownCount),
  });

  if (hiddenCount <= 0) {
    return <Badge label={label} {...badgeProps} />;
  }
  return (
    <>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.button}>
        <Badge
          label={t('patients.allergies.truncated', {label, hiddenCount})}
          {...badgeProps}
        />
      </Touchable>
      {isListOpen && (
        <BottomSheet
          title={t('patients.fields.allergies')}
          onClose={() => setIsListOpen(false)}>
          {patient.allergies.map(allergy => (
            <AppText key={allergy}>{allergy}</AppText>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
