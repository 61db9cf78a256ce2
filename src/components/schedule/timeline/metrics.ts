import type {TimelineScale} from '@chartwren/domain';
import {spacing, TOUCH_TARGET} from '../../../styles';

/** The width of the column of hour labels. */
export const GUTTER_WIDTH = 56;

/** Keeps a time label inside GUTTER_WIDTH. */
export const MAX_GUTTER_FONT_SCALE = 1.25;

/** The space above and below each block and gap. */
export const SEGMENT_MARGIN = spacing.xxs;

const MIN_TOUCHABLE_HEIGHT = TOUCH_TARGET + 2 * SEGMENT_MARGIN;

export const TIMELINE_SCALE: TimelineScale = {
  heightPerMinute: 2.3,
  minimumHeights: {
    block: MIN_TOUCHABLE_HEIGHT,
    gap: MIN_TOUCHABLE_HEIGHT,
    empty: 0,
  },
};
