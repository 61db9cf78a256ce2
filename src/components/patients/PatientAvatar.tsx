import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius} from '../../styles';
import {AppText} from '../common/AppText';

/** Keeps two Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = '\u200c';

function getInitials(name: string): string {
  const [first, ...others] = name
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return [first, ...others.slice(-1)].join(ZERO_WIDTH_NON_JOINER).toUpperCase();
}

export function PatientAvatar({name}: {name: string}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="heading" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
