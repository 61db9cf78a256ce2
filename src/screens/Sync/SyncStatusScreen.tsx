import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {CardListItem} from '../../components/common/CardListItem';
import {QueryView} from '../../components/common/QueryView';
import {Screen} from '../../components/common/Screen';
import {SyncItemRow} from '../../components/sync/SyncItemRow';
import {SyncSummaryCard} from '../../components/sync/SyncSummaryCard';
import {ReplacedTextList} from '../../components/visit/ReplacedTextList';
import {useSyncActions} from '../../shared/hooks/sync/useSyncActions';
import {useSyncSections} from '../../shared/hooks/sync/useSyncSections';
import {useAppSelector} from '../../shared/redux/hooks';
import {spacing} from '../../styles';

export function SyncStatusScreen(): ReactElement {
  const {t} = useTranslation();
  const {syncNow} = useSyncActions();
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const sectionsQuery = useSyncSections();

  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      footer={
        <Button
          label={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
          icon={RefreshCw}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }>
      <QueryView query={sectionsQuery}>
        {sections => (
          <SectionList
            sections={sections}
            keyExtractor={item => item.id}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              <View style={styles.header}>
                <SyncSummaryCard />
                <ReplacedTextList />
              </View>
            }
            renderSectionHeader={({section}) => (
              <AppText
                role="heading"
                variant="heading"
                style={styles.sectionTitle}>
                {t(`sync.sections.${section.key}`, {
                  itemCount: section.data.length,
                })}
              </AppText>
            )}
            renderItem={({item, index, section}) => (
              <CardListItem index={index} itemCount={section.data.length}>
                <SyncItemRow item={item} />
              </CardListItem>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  header: {gap: spacing.md},
  sectionTitle: {marginTop: spacing.lg, marginBottom: spacing.sm},
});
