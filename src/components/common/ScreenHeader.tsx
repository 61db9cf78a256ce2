import {NavigationContext} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing, TOUCH_TARGET} from '../../styles';
import {AppText} from './AppText';
import {FontScaleLimit} from './FontScaleLimit';
import {IconButton} from './IconButton';

type Props = PropsWithChildren<{
  title: string | ReactElement;
  actions?: ReactNode;
}>;

export function ScreenHeader({title, actions, children}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Undefined for a screen outside the navigators.
  const navigation = useContext(NavigationContext);
  // Read once: canGoBack() also becomes true for a root screen that is covered.
  const [hasBackButton] = useState(() => navigation?.canGoBack() ?? false);

  return (
    <FontScaleLimit>
      <View style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>
        <View style={[styles.titleRow, !hasBackButton && styles.rootTitleRow]}>
          {hasBackButton && (
            <IconButton
              icon={ArrowLeft}
              isDirectional
              label={t('common.back')}
              onPress={() => navigation?.goBack()}
            />
          )}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {children && <View style={styles.content}>{children}</View>}
      </View>
    </FontScaleLimit>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.sm,
  },
  rootTitleRow: {paddingStart: spacing.lg},
  title: {flexGrow: 1, flexShrink: 1},
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));
