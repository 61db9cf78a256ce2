import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

const MARKER_HEIGHT = 32;

type Props = PropsWithChildren<{
  /** The position in the parent: 0 at its top, 1 at its bottom. */
  fraction: number;
}>;

/** A row centred on a position in its parent, whatever the parent's height. */
export function TimeMarker({fraction, children}: Props): ReactElement {
  return (
    <View style={[styles.marker, {top: `${fraction * 100}%`}]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: MARKER_HEIGHT,
    marginTop: -MARKER_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
