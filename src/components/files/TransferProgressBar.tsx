import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTransferPercent} from '../../shared/hooks/files/useTransferPercent';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {createStyles, radius, spacing} from '../../styles';
import {AppText} from '../common/AppText';

type Props = {attachmentId: string; direction: 'uploading' | 'downloading'};

/** Renders nothing unless the attachment is being transferred. */
export function TransferProgressBar({
  attachmentId,
  direction,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isolateLeftToRight} = useFormatter();
  const percent = useTransferPercent(attachmentId);
  if (percent === null) {
    return null;
  }
  const label = t(`files.${direction}`, {
    percent: isolateLeftToRight(`${percent}%`),
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {gap: spacing.xxs, paddingTop: spacing.xs},
  track: {
    height: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: {flex: 1, backgroundColor: colors.accent},
}));
