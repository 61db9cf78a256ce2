import {
  findInitialPosition,
  listHourStarts,
  listSegments,
} from '@chartwren/domain';
import {memo, useRef, type ReactElement} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import type {DaySchedule} from '../../../shared/hooks/schedule/useDaySchedule';
import {useCorrectedClock} from '../../../shared/hooks/useCorrectedClock';
import {spacing} from '../../../styles';
import {FLOATING_BUTTONS_HEIGHT} from '../FloatingButtons';
import {CancelledList} from './CancelledList';
import {HourMark} from './HourMark';
import {NowLine} from './NowLine';
import {TimelineRow} from './TimelineRow';

/** How much of the timeline stays visible above its initial position. */
const INITIAL_SCROLL_MARGIN = 120;

type Props = {schedule: DaySchedule};

/** One day's hour scale. It scrolls to its initial position once, on mount. */
function TimelineView({schedule}: Props): ReactElement {
  const clock = useCorrectedClock();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const {dayBounds, visibleSpan, cancelledAppointments} = schedule;
  const segments = listSegments(schedule);
  const hourStarts = listHourStarts(visibleSpan);
  const initialPosition = findInitialPosition(segments, dayBounds, clock.now());

  function scrollToInitialPosition({nativeEvent}: LayoutChangeEvent): void {
    const {y, height} = nativeEvent.layout;
    if (!hasScrolled.current && height > 0) {
      hasScrolled.current = true;
      const offset = y + height * initialPosition.fraction;
      scrollView.current?.scrollTo({
        y: Math.max(0, offset - INITIAL_SCROLL_MARGIN),
        animated: false,
      });
    }
  }

  return (
    <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
      <View style={styles.outsideSpan}>
        <NowLine range={{...dayBounds, ends_at: visibleSpan.starts_at}} />
      </View>
      {segments.map((segment, index) => (
        <TimelineRow
          key={segment.starts_at}
          segment={segment}
          hourStarts={hourStarts}
          onLayout={
            index === initialPosition.segmentIndex
              ? scrollToInitialPosition
              : undefined
          }
        />
      ))}
      <View>
        <HourMark hourStart={visibleSpan.ends_at} fraction={0} />
      </View>
      <View style={styles.outsideSpan}>
        <NowLine range={{...dayBounds, starts_at: visibleSpan.ends_at}} />
      </View>
      <CancelledList appointments={cancelledAppointments} />
    </ScrollView>
  );
}

export const Timeline = memo(TimelineView);

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTONS_HEIGHT},
  // Has no height, so the now-line stays at the edge before and after the span.
  outsideSpan: {marginVertical: spacing.xl},
});
