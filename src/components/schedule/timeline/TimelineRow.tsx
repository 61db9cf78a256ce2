import {
  containsInstant,
  getElapsedFraction,
  getSegmentHeight,
  type TimelineSegment,
  type Timestamp,
} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import type {AppointmentWithPatient} from '../../../services/database/repositories/AppointmentRepository';
import {spacing} from '../../../styles';
import {AppointmentBlock} from './AppointmentBlock';
import {GapBand} from './GapBand';
import {HourMark} from './HourMark';
import {GUTTER_WIDTH, SEGMENT_MARGIN, TIMELINE_SCALE} from './metrics';
import {NowLine} from './NowLine';
import {SegmentSurface, type SurfaceVariant} from './SegmentSurface';
import {StackBlock} from './StackBlock';

type Segment = TimelineSegment<AppointmentWithPatient>;

type Props = {
  segment: Segment;
  hourStarts: Timestamp[];
  onLayout?: (event: LayoutChangeEvent) => void;
};

/** One segment. It grows with its text, and its time marks move with it. */
export function TimelineRow({
  segment,
  hourStarts,
  onLayout,
}: Props): ReactElement {
  return (
    <View
      onLayout={onLayout}
      style={{minHeight: getSegmentHeight(segment, TIMELINE_SCALE)}}>
      {hourStarts
        .filter(hourStart => containsInstant(segment, hourStart))
        .map(hourStart => (
          <HourMark
            key={hourStart}
            hourStart={hourStart}
            fraction={getElapsedFraction(segment, hourStart)}
          />
        ))}
      {segment.kind === 'empty' ? (
        <NowLine range={segment} />
      ) : (
        <SegmentContent segment={segment} />
      )}
    </View>
  );
}

function SegmentContent({segment}: {segment: Segment}): ReactElement {
  function renderLayers(
    variant: SurfaceVariant,
    content: ReactElement,
  ): ReactElement {
    return (
      <>
        <SegmentSurface variant={variant} />
        <NowLine range={segment} />
        <View style={styles.content}>{content}</View>
      </>
    );
  }

  if (segment.kind !== 'block') {
    return renderLayers('gap', <GapBand gap={segment} />);
  }
  const {block} = segment;
  return block.appointments.length === 1
    ? renderLayers(
        'appointment',
        <AppointmentBlock appointment={block.appointments[0]} />,
      )
    : renderLayers('stack', <StackBlock block={block} />);
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    marginStart: GUTTER_WIDTH,
    marginEnd: spacing.md,
    marginVertical: SEGMENT_MARGIN,
  },
});
