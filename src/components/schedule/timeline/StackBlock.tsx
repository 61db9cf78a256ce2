import {
  addMinutes,
  containsInstant,
  type TimelineBlock,
} from '@chartwren/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Layers from 'lucide-react-native/icons/layers';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {useClockValue} from '../../../shared/hooks/useClockValue';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, spacing, TOUCH_TARGET} from '../../../styles';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Touchable} from '../../common/Touchable';
import {StackTile} from './StackTile';
import {TileGrid} from './TileGrid';

/** A stack expands this long before it starts, so its patients are one tap away. */
const AUTO_EXPAND_MINUTES = 15;

type Props = {block: TimelineBlock<AppointmentWithPatient>};

export function StackBlock({block}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime} = useFormatter();
  const {starts_at, ends_at, appointments} = block;
  const autoExpandRange = {
    starts_at: addMinutes(starts_at, -AUTO_EXPAND_MINUTES),
    ends_at,
  };
  const isAutoExpanded = useClockValue(nowMs =>
    containsInstant(autoExpandRange, nowMs),
  );
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isAutoExpanded;
  const title = t('schedule.timeline.stack', {
    size: appointments.length,
    time: formatTime(starts_at),
  });
  const tiles = (
    <TileGrid>
      {appointments.map(appointment => (
        <StackTile
          key={appointment.id}
          appointment={appointment}
          isExpanded={isExpanded}
        />
      ))}
    </TileGrid>
  );

  return (
    <View style={styles.stack}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={!isExpanded && styles.collapsedTarget}>
        <View style={styles.header}>
          <View style={[styles.nowLineMask, styles.title]}>
            <Icon icon={Layers} color="primary" />
            <AppText variant="heading">{title}</AppText>
          </View>
          <View style={styles.nowLineMask}>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
          </View>
        </View>
        {!isExpanded && tiles}
      </Touchable>
      {isExpanded && tiles}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  stack: {flexGrow: 1},
  collapsedTarget: {flexGrow: 1},
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  title: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  nowLineMask: {
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primaryTintStrong,
  },
}));
