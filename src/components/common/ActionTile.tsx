import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useIsLargeText} from '../../shared/hooks/useIsLargeText';
import {createStyles, radius, shadows, spacing} from '../../styles';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Three tiles fit across 320 dp. With larger text they wrap. */
const BASE_WIDTH = 88;

type Props = {icon: LucideIcon; label: string; onPress: () => void};

export function ActionTile({icon, label, onPress}: Props): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText ? styles.rowTile : {flexBasis: BASE_WIDTH * fontScale},
      ]}>
      <Icon icon={icon} size="lg" color="primary" />
      <AppText variant="label" color="primary" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  rowTile: {
    flexBasis: '100%',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
