import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius, shadows, spacing} from '../../../styles';
import {GUTTER_WIDTH, SEGMENT_MARGIN} from './metrics';

const GAP_BORDER_ALPHA_HEX = '70';

export type SurfaceVariant = 'appointment' | 'stack' | 'gap';

type Props = {variant: SurfaceVariant};

/** A segment's background. The now-line runs above it and beneath the segment's text. */
export function SegmentSurface({variant}: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles[variant]]} />;
}

const useStyles = createStyles(colors => ({
  surface: {
    position: 'absolute',
    top: SEGMENT_MARGIN,
    bottom: SEGMENT_MARGIN,
    start: GUTTER_WIDTH,
    end: spacing.md,
    borderRadius: radius.card,
  },
  appointment: {backgroundColor: colors.card, boxShadow: shadows.card},
  stack: {backgroundColor: colors.primaryTintStrong},
  gap: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.accent}${GAP_BORDER_ALPHA_HEX}`,
    backgroundColor: colors.background,
  },
}));
