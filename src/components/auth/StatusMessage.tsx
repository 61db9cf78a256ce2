import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';

type Props = {title: string; message: string};

/** The heading of a BrandScreen card. */
export function StatusMessage({title, message}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs, paddingVertical: spacing.xs},
});
