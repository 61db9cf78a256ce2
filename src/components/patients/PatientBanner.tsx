import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {AllergyBadge} from './AllergyBadge';
import {PatientAvatar} from './PatientAvatar';

/** The banner does not scroll, so it must leave room for the content. */
const MAX_FONT_SCALE = 1.5;

/** Identifies the patient on every screen that reads or writes their chart. */
export function PatientBanner({patient}: {patient: Patient}): ReactElement {
  const {formatDetails} = usePatientFormatter();
  return (
    <View accessible style={styles.banner}>
      <View style={styles.identity}>
        <PatientAvatar name={patient.full_name} />
        <View style={styles.text}>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {patient.full_name}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDetails(patient)}
          </AppText>
        </View>
      </View>
      <AllergyBadge patient={patient} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {gap: spacing.sm, paddingBottom: spacing.xs},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
