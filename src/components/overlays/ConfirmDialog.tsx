import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ConfirmOptions} from '../../shared/hooks/useConfirm';
import {createStyles, radius, spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {FontScaleLimit} from '../common/FontScaleLimit';
import {ModalLayer} from './ModalLayer';
import {Portal} from './Portal';

/** Keeps a long word of the title on one line at 320 dp. */
const MAX_TITLE_FONT_SCALE = 1.6;

type Props = ConfirmOptions & {onAnswer: (isConfirmed: boolean) => void};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Portal>
      <ModalLayer placement="center" onRequestClose={() => onAnswer(false)}>
        <View style={[styles.dialog, {marginBottom}]}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary">{message}</AppText>
            )}
          </ScrollView>
          <FontScaleLimit>
            <ButtonRow>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
              />
              <Button
                variant={isDestructive ? 'dangerSolid' : 'primary'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
              />
            </ButtonRow>
          </FontScaleLimit>
        </View>
      </ModalLayer>
    </Portal>
  );
}

const useStyles = createStyles(colors => ({
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  text: {gap: spacing.sm},
}));
