import ListFilter from 'lucide-react-native/icons/list-filter';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentMember} from '../../shared/hooks/account/useCurrentMember';
import {useClinicians} from '../../shared/hooks/schedule/useClinicians';
import {useTimelineFilter} from '../../shared/hooks/schedule/useTimelineFilter';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {spacing, TOUCH_TARGET} from '../../styles';
import {ActionSheet} from '../common/ActionSheet';
import {Badge} from '../common/Badge';
import {IconButton} from '../common/IconButton';
import {SegmentedControl} from '../common/SegmentedControl';
import {Touchable} from '../common/Touchable';

const EVERYONE = 'everyone';

/** Renders nothing in a one-person clinic. */
export function ClinicianFilter(): ReactElement | null {
  const {t} = useTranslation();
  const staffId = useCurrentMember().id;
  const {clinicians, hasSeveralClinicians} = useClinicians();
  const {filterStaffId, setFilterStaffId} = useTimelineFilter();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasSeveralClinicians) {
    return null;
  }

  const selectedValue = filterStaffId ?? EVERYONE;
  const mainOptions = [
    {value: EVERYONE, label: t('schedule.filter.everyone')},
    {value: staffId, label: t('schedule.filter.mine')},
  ];
  const colleagueOptions = clinicians
    .filter(({id}) => id !== staffId)
    .map(({id, display_name}) => ({value: id, label: display_name}));
  const allOptions = [...mainOptions, ...colleagueOptions];
  // With large text, a badge also replaces the segmented control.
  const badgeOption = (isLargeText ? allOptions : colleagueOptions).find(
    ({value}) => value === filterStaffId,
  );
  const sheetActions = allOptions.map(({value, label}) => ({
    label,
    isSelected: value === selectedValue,
    onPress: () => selectValue(value),
  }));

  function selectValue(value: string): Promise<void> {
    return setFilterStaffId(value === EVERYONE ? null : value);
  }

  return (
    <View style={styles.filter}>
      {badgeOption && (
        <Touchable onPress={() => setIsSheetOpen(true)} style={styles.badge}>
          <Badge tone="solid" label={badgeOption.label} />
        </Touchable>
      )}
      {!badgeOption && !isLargeText && (
        <SegmentedControl
          options={mainOptions}
          value={selectedValue}
          onChange={selectValue}
        />
      )}
      <IconButton
        icon={ListFilter}
        size="md"
        color="primary"
        label={t('schedule.filter.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('schedule.filter.title')}
          actions={sheetActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon with the header's buttons.
  filter: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    marginEnd: -spacing.sm,
  },
  badge: {flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
