import {
  isPrescriptionActive,
  listRepeatablePrescriptions,
  type Prescription,
} from '@chartwren/domain';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {VisitMetadata} from '../../services/database/repositories/visitQueries';
import {usePatientPrescriptions} from '../../shared/hooks/prescriptions/usePatientPrescriptions';
import {usePrescriptionFormatter} from '../../shared/hooks/prescriptions/usePrescriptionFormatter';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {useToday} from '../../shared/hooks/useToday';
import {createStyles, radius, shadows, spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const MAX_TILE_WIDTH = 260;

type Props = {
  visit: VisitMetadata;
  selectedId: string | undefined;
  onSelect: (prescription: Prescription) => void;
};

/** The patient's prescriptions from other visits, as one row of tiles. */
export function RepeatOptions({
  visit,
  selectedId,
  onSelect,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const {formatDetails} = useFormatter();
  const {formatName, formatCourse} = usePrescriptionFormatter();
  const {data: prescriptions} = usePatientPrescriptions(visit.patient_id);
  const options = useMemo(
    () =>
      listRepeatablePrescriptions(prescriptions ?? [], today).filter(
        ({visit_id}) => visit_id !== visit.id,
      ),
    [prescriptions, today, visit.id],
  );

  function renderTile(prescription: Prescription): ReactElement {
    const isSelected = prescription.id === selectedId;
    const name = formatName(prescription);
    const course = formatDetails([
      !isPrescriptionActive(prescription, today) && t('prescriptions.ended'),
      formatCourse(prescription),
    ]);
    return (
      <Touchable
        key={prescription.id}
        aria-label={t('prescriptions.form.repeatItem', {name, course})}
        aria-selected={isSelected}
        onPress={() => onSelect(prescription)}
        style={[styles.tile, isSelected && styles.selectedTile]}>
        <Icon icon={isSelected ? Check : Repeat} color="primary" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {course}
          </AppText>
        </View>
      </Touchable>
    );
  }

  if (options.length === 0) {
    return null;
  }
  return (
    <View>
      <AppText role="heading" variant="caption" color="textSecondary">
        {t('prescriptions.form.repeat')}
      </AppText>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}>
        {options.map(renderTile)}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Extends over the screen's padding, so a cut tile shows that the row scrolls.
  scrollView: {marginHorizontal: -spacing.lg},
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tile: {
    maxWidth: MAX_TILE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedTile: {borderColor: colors.accent},
  text: {flexShrink: 1},
}));
