import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLastSyncedText} from '../../shared/hooks/sync/useLastSyncedText';
import {useProgressText} from '../../shared/hooks/sync/useProgressText';
import {useSyncSummary} from '../../shared/hooks/sync/useSyncSummary';
import {useAppSelector} from '../../shared/redux/hooks';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconCircle} from '../common/IconCircle';
import {SUMMARY_APPEARANCE} from './summaryAppearance';

export function SyncSummaryCard(): ReactElement {
  const {t} = useTranslation();
  const summary = useSyncSummary();
  const {isOnline, failure} = useAppSelector(state => state.sync);
  const lastSyncedText = useLastSyncedText();
  const progressText = useProgressText();

  function getExplanation(): string | null {
    if (!isOnline) {
      return t('sync.offlineMessage');
    }
    if (failure) {
      return t(`sync.reasons.${failure}`);
    }
    return summary === 'synced' ? t('sync.syncedMessage') : null;
  }

  const explanation = progressText ?? getExplanation();
  return (
    <Card>
      <View style={styles.row}>
        <IconCircle {...SUMMARY_APPEARANCE[summary]} />
        <View style={styles.text}>
          <AppText variant="heading" aria-live="polite">
            {t(`sync.summary.${summary}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {lastSyncedText}
          </AppText>
        </View>
      </View>
      {explanation !== null && (
        <AppText variant="caption">{explanation}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
