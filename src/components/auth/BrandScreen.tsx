import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, MAX_OVERLAY_WIDTH, spacing} from '../../styles';
import {AppLogo} from '../common/AppLogo';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {FormScrollView} from '../common/FormScrollView';
import {KeyboardInsetView} from '../common/KeyboardInsetView';

const HEADER_HEIGHT_RATIO = 0.38;
const CARD_OVERLAP = spacing.xxl;

type Props = PropsWithChildren<{
  /** Content below the card. */
  footer?: ReactNode;
  /** False while another screen covers this one and sets the status bar. */
  isFocused?: boolean;
}>;

/** The layout of screens that show no clinic data: the logo above one card. */
export function BrandScreen({
  footer,
  isFocused = true,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const minHeight =
    useWindowDimensions().height * HEADER_HEIGHT_RATIO - insets.top;
  return (
    <KeyboardInsetView style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBar, {height: insets.top}]} />
      <FormScrollView contentStyle={styles.scrollContent}>
        <View style={[styles.header, {minHeight}]}>
          <AppLogo />
          <FontScaleLimit>
            <AppText
              role="heading"
              variant="headline"
              color="onBrand"
              style={styles.name}>
              {t('common.appName')}
            </AppText>
            <AppText color="onBrand" isCentered>
              {t('auth.tagline')}
            </AppText>
          </FontScaleLimit>
        </View>
        <View style={styles.content}>
          <Card style={styles.card}>{children}</Card>
          {footer}
        </View>
      </FormScrollView>
      <View style={{height: insets.bottom}} />
    </KeyboardInsetView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBar: {backgroundColor: colors.brand},
  scrollContent: {paddingBottom: spacing.lg},
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    backgroundColor: colors.brand,
  },
  name: {marginTop: spacing.sm},
  content: {
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: {gap: spacing.md, paddingVertical: spacing.lg},
}));
