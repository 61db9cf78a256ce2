import type {AppointmentSummary, TimeRange} from '../rows';
import {addMinutes, toTimestamp, type Instant, type Timestamp} from '../time';
import type {DayTimeline, TimelineBlock} from './timeline';
import {
  clipRange,
  containsInstant,
  getDurationMinutes,
  getElapsedFraction,
} from './timeRange';

/**
 * One row of the timeline. Segments are drawn one below the other, so they cannot
 * cover each other. Within a segment, `getElapsedFraction` maps time to position.
 */
export type TimelineSegment<Row = AppointmentSummary> = TimeRange &
  ({kind: 'block'; block: TimelineBlock<Row>} | {kind: 'gap' | 'empty'});

export interface TimelineScale {
  heightPerMinute: number;
  minimumHeights: Record<TimelineSegment['kind'], number>;
}

/** Divides the visible span of `timeline` into consecutive segments. */
export function listSegments<Row>({
  visibleSpan,
  blocks,
  gaps,
}: DayTimeline<Row>): TimelineSegment<Row>[] {
  const gapStarts = new Set(gaps.map(gap => gap.starts_at));
  const segments: TimelineSegment<Row>[] = [];
  let previousEnd = visibleSpan.starts_at;
  for (const block of blocks) {
    const range = clipRange(block, visibleSpan);
    segments.push(
      {
        kind: gapStarts.has(previousEnd) ? 'gap' : 'empty',
        starts_at: previousEnd,
        ends_at: range.starts_at,
      },
      {kind: 'block', block, ...range},
    );
    previousEnd = range.ends_at;
  }
  segments.push({
    kind: 'empty',
    starts_at: previousEnd,
    ends_at: visibleSpan.ends_at,
  });
  return segments.filter(segment => getDurationMinutes(segment) > 0);
}

export function getSegmentHeight(
  segment: TimelineSegment,
  scale: TimelineScale,
): number {
  return Math.max(
    getDurationMinutes(segment) * scale.heightPerMinute,
    scale.minimumHeights[segment.kind],
  );
}

/** Returns the start of each hour of `span`. */
export function listHourStarts(span: TimeRange): Timestamp[] {
  const hourCount = Math.ceil(getDurationMinutes(span) / 60);
  return Array.from({length: hourCount}, (_, index) =>
    addMinutes(span.starts_at, index * 60),
  );
}

interface TimelinePosition {
  segmentIndex: number;
  /** 0 at the top of the segment, 1 at its bottom. */
  fraction: number;
}

/**
 * Returns where a day opens: at `now` if it is in `dayBounds`, and otherwise at
 * the first block.
 */
export function findInitialPosition(
  segments: TimelineSegment[],
  dayBounds: TimeRange,
  now: Instant,
): TimelinePosition {
  if (!containsInstant(dayBounds, now)) {
    const blockIndex = segments.findIndex(({kind}) => kind === 'block');
    return {segmentIndex: Math.max(0, blockIndex), fraction: 0};
  }
  const segmentIndex = segments.findIndex(
    ({ends_at}) => ends_at > toTimestamp(now),
  );
  if (segmentIndex === -1) {
    return {segmentIndex: segments.length - 1, fraction: 1};
  }
  return {
    segmentIndex,
    fraction: Math.max(0, getElapsedFraction(segments[segmentIndex], now)),
  };
}
