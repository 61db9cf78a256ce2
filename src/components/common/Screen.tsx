import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing} from '../../styles';
import {FontScaleLimit} from './FontScaleLimit';
import {FormScrollView} from './FormScrollView';
import {KeyboardInsetView} from './KeyboardInsetView';
import {ScreenHeader} from './ScreenHeader';

type Props = PropsWithChildren<{
  title: string | ReactElement;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
  /** Fixed content below the title row, such as the patient banner. */
  header?: ReactNode;
  /** The main buttons, fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Each new value scrolls to the top. */
  scrollResetKey?: string;
}>;

export function Screen({
  title,
  actions,
  header,
  footer,
  isScrollable = true,
  scrollResetKey,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardInsetView style={styles.screen}>
      <ScreenHeader title={title} actions={actions}>
        {header}
      </ScreenHeader>
      <View style={[styles.body, !footer && {paddingBottom: insets.bottom}]}>
        {isScrollable ? (
          <FormScrollView
            contentStyle={styles.content}
            scrollResetKey={scrollResetKey}>
            {children}
          </FormScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <View
          style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </KeyboardInsetView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
