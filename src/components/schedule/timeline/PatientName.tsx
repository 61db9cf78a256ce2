import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type TextVariant} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';

type Props = {name: string; hasAllergies: boolean; variant?: TextVariant};

/** A patient's name, followed by the allergy mark. */
export function PatientName({
  name,
  hasAllergies,
  variant = 'heading',
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant={variant}>{name}</AppText>
      {hasAllergies && <Icon icon={TriangleAlert} size="sm" color="danger" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});
