import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../styles';

/** Scrolls the notices of a Screen's header, so that the content stays visible. */
export function HeaderNotices({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.list}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: {maxHeight: 140},
  list: {gap: spacing.xs},
});
