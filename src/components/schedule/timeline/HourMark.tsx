import {
  countMinutesBetween,
  toTimestamp,
  type Timestamp,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useClockValue} from '../../../shared/hooks/useClockValue';
import {useFormatter} from '../../../shared/hooks/useFormatter';
import {createStyles, spacing} from '../../../styles';
import {AppText} from '../../common/AppText';
import {GUTTER_WIDTH, MAX_GUTTER_FONT_SCALE} from './metrics';
import {TimeMarker} from './TimeMarker';

/** This close to the hour, the now-line's label would cover the hour's. */
const LABEL_OVERLAP_MINUTES = 8;

type Props = {hourStart: Timestamp; fraction: number};

export function HourMark({hourStart, fraction}: Props): ReactElement {
  const styles = useStyles();
  const {formatTime} = useFormatter();
  const hasLabel = useClockValue(
    nowMs =>
      Math.abs(countMinutesBetween(hourStart, toTimestamp(nowMs))) >=
      LABEL_OVERLAP_MINUTES,
  );
  return (
    <TimeMarker fraction={fraction}>
      <AppText
        aria-hidden
        variant="small"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_GUTTER_FONT_SCALE}
        style={styles.label}>
        {hasLabel && formatTime(hourStart)}
      </AppText>
      <View style={styles.line} />
    </TimeMarker>
  );
}

const useStyles = createStyles(colors => ({
  label: {width: GUTTER_WIDTH - spacing.sm, marginStart: spacing.xs},
  line: {flex: 1, height: 1, backgroundColor: colors.divider},
}));
