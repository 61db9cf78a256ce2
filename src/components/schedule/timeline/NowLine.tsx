import {
  containsInstant,
  getElapsedFraction,
  type TimeRange,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useClockValue} from '../../../shared/hooks/useClockValue';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {useNow} from '../../../shared/hooks/useNow';
import {createStyles, radius, spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {GUTTER_WIDTH, MAX_GUTTER_FONT_SCALE} from './metrics';
import {TimeMarker} from './TimeMarker';

type Props = {
  /** The time that the parent's height represents. */
  range: TimeRange;
};

/** Draws the current time over its parent while that time is in `range`. */
export function NowLine(props: Props): ReactElement | null {
  const isInRange = useClockValue(nowMs => containsInstant(props.range, nowMs));
  return isInRange ? <CurrentTimeMarker {...props} /> : null;
}

/** The only component of the timeline that renders every minute. */
function CurrentTimeMarker({range}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const time = useFormatter().formatTime(nowMs);
  return (
    <TimeMarker fraction={getElapsedFraction(range, nowMs)}>
      <View style={styles.pill}>
        <AppText
          aria-label={t('schedule.timeline.currentTime', {time})}
          variant="small"
          color="onDanger"
          isCentered
          maxFontSizeMultiplier={MAX_GUTTER_FONT_SCALE}>
          {time}
        </AppText>
      </View>
      <View style={styles.line} />
    </TimeMarker>
  );
}

const useStyles = createStyles(colors => ({
  pill: {
    width: GUTTER_WIDTH - spacing.sm,
    marginStart: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  line: {flex: 1, height: 2, backgroundColor: colors.danger},
}));
