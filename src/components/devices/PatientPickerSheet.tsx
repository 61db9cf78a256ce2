import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {PatientListItem} from '../../services/database/repositories/searchPatients';
import {createStyles, spacing} from '../../styles';
import {BottomSheet} from '../common/BottomSheet';
import {PatientSearchList} from '../patients/PatientSearchList';

type Props = {
  inProgressPatients: PatientListItem[];
  onSelect: (patient: PatientListItem) => void;
  onClose: () => void;
};

export function PatientPickerSheet({
  inProgressPatients,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useWindowDimensions();
  return (
    <BottomSheet
      title={t('devices.reading.choosePatient')}
      onClose={onClose}
      isScrollable={false}>
      <View style={[styles.list, {height}]}>
        <PatientSearchList
          onSelect={onSelect}
          suggestions={{
            title: t('devices.reading.inProgressToday'),
            patients: inProgressPatients,
          }}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles(colors => ({
  // The list pads itself.
  list: {
    flexShrink: 1,
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
    backgroundColor: colors.background,
  },
}));
