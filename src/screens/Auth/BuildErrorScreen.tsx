import {useEffect, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {SplashScreenAdapter} from '../../services/interfaces';
import {createStyles, spacing, typography} from '../../styles';

type Props = {message: string; splashScreen: SplashScreenAdapter};

/**
 * Replaces the app in a misconfigured build. Its reader is the developer who
 * made the build, so it is not translated and needs no provider.
 */
export function BuildErrorScreen({message, splashScreen}: Props): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <View style={styles.screen}>
      <Text role="heading" style={styles.title}>
        This build of Chartwren cannot start
      </Text>
      <Text selectable style={styles.message}>
        {message}
      </Text>
      <Text style={styles.message}>Correct this and build the app again.</Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.background,
  },
  title: {...typography.title, color: colors.danger},
  message: {...typography.body, color: colors.text},
}));
