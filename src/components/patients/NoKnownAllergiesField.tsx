import {appendDraft} from '@chartwren/domain';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PatientFormControl} from '../../shared/hooks/patients/usePatientForm';
import {spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** A checkbox that is offered only while no allergy is entered. */
export function NoKnownAllergiesField({
  control,
}: {
  control: PatientFormControl;
}): ReactElement | null {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'no_known_allergies'});
  const allergies = useWatch({control, name: 'allergies'});
  if (appendDraft(allergies).length > 0) {
    return null;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
      style={styles.checkbox}>
      <Icon
        icon={field.value ? SquareCheck : Square}
        size="lg"
        color={field.value ? 'primary' : 'textSecondary'}
      />
      <AppText>{t('patients.fields.no_known_allergies')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
