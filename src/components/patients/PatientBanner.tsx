import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePatientFormatter} from '../../shared/hooks/patients/usePatientFormatter';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {AllergyBadge} from './AllergyBadge';
import {PatientAvatar} from './PatientAvatar';

/** Identifies the patient on every screen that reads or writes their chart. */
export function PatientBanner({patient}: {patient: Patient}): ReactElement {
  const {formatDemographics} = usePatientFormatter();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.banner}>
      <View accessible style={styles.identity}>
        {!isLargeText && <PatientAvatar name={patient.full_name} />}
        <View style={styles.text}>
          <AppText variant="heading">{patient.full_name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDemographics(patient)}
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
