import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AppNavigation} from '../../routes/types';
import {spacing} from '../../styles';
import {ActionTile} from '../common/ActionTile';
import {AttachFileTile} from '../files/AttachFileTile';

type Props = {visitId: string; patientId: string};

export function VisitActionTiles({visitId, patientId}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <View style={styles.row}>
      <ActionTile
        icon={Activity}
        label={t('devices.takeReading')}
        onPress={() => navigation.navigate('TakeReading', {patientId, visitId})}
      />
      <ActionTile
        icon={Pill}
        label={t('visit.prescribe')}
        onPress={() => navigation.navigate('NewPrescription', {visitId})}
      />
      <AttachFileTile visitId={visitId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
