import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppNavigation} from '../../routes/types';
import {useSyncSummary} from '../../shared/hooks/sync/useSyncSummary';
import {useAppSelector} from '../../shared/redux/hooks';
import {TONE_COLORS, TOUCH_TARGET} from '../../styles';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {SUMMARY_APPEARANCE} from './summaryAppearance';

/** Shows the sync state and the pending count, and opens Sync status. */
export function SyncBadge(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const summary = useSyncSummary();
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  const {icon, tone} = SUMMARY_APPEARANCE[summary];
  const descriptions: string[] = [t(`sync.summary.${summary}`)];
  if (pendingCount > 0) {
    descriptions.push(t('sync.badge.pending', {count: pendingCount}));
  }
  return (
    <Touchable
      aria-label={t('sync.badge.label', {
        summary: descriptions.join(t('common.listSeparator')),
      })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.button}>
      {pendingCount > 0 ? (
        <Badge label={String(pendingCount)} icon={icon} tone={tone} />
      ) : (
        <Icon icon={icon} size="lg" color={TONE_COLORS[tone].foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
