import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import type {PatientListItem} from '../../services/database/repositories/searchPatients';
import {usePatientSearch} from '../../shared/hooks/patients/usePatientSearch';
import {useAppSelector} from '../../shared/redux/hooks';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {CardListItem} from '../common/CardListItem';
import {EmptyState} from '../common/EmptyState';
import {Notice} from '../common/Notice';
import {QueryView} from '../common/QueryView';
import {SearchField} from '../common/SearchField';
import {PatientRow} from './PatientRow';

type Props = {
  onSelect: (patient: PatientListItem) => void;
  /** Patients listed first while the search field is blank. */
  suggestions?: {title: string; patients: PatientListItem[]};
  onChangeSearchText?: (searchText: string) => void;
  autoFocus?: boolean;
};

type Section = {key: string; title?: string; data: PatientListItem[]};

export function PatientSearchList({
  onSelect,
  suggestions,
  onChangeSearchText,
  autoFocus,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const {query, loadNextPage} = usePatientSearch(searchText);
  const hasEveryPatient = useAppSelector(
    state => state.sync.lastSyncedAt !== null,
  );
  const list = useRef<SectionList<PatientListItem, Section>>(null);
  const isSearching = searchText.trim() !== '';

  function changeSearchText(text: string): void {
    setSearchText(text);
    onChangeSearchText?.(text);
    list.current?.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }

  function buildSections(patients: PatientListItem[]): Section[] {
    if (isSearching || !suggestions?.patients.length) {
      return [{key: 'results', data: patients}];
    }
    const suggestedIds = new Set(suggestions.patients.map(({id}) => id));
    return [
      {
        key: 'suggestions',
        title: suggestions.title,
        data: suggestions.patients,
      },
      {
        key: 'results',
        title: t('patients.search.otherPatients'),
        data: patients.filter(({id}) => !suggestedIds.has(id)),
      },
    ];
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon={UserSearch}
      title={t('patients.search.noMatchTitle')}
      message={t('patients.search.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon={Users}
      title={t('patients.search.emptyTitle')}
      message={t('patients.search.emptyMessage')}
    />
  );

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <SearchField
          label={t('patients.search.label')}
          value={searchText}
          onChangeText={changeSearchText}
          autoFocus={autoFocus}
        />
        {!hasEveryPatient && (
          <Notice tone="warning" message={t('patients.search.incomplete')} />
        )}
      </View>
      <View style={styles.container}>
        <QueryView query={query}>
          {patients => (
            <SectionList
              ref={list}
              sections={buildSections(patients).filter(
                ({data}) => data.length > 0,
              )}
              renderSectionHeader={({section}) =>
                section.title ? (
                  <AppText
                    role="heading"
                    variant="label"
                    color="textSecondary"
                    style={styles.sectionTitle}>
                    {section.title}
                  </AppText>
                ) : null
              }
              renderItem={({item, index, section}) => (
                <CardListItem index={index} itemCount={section.data.length}>
                  <PatientRow patient={item} onSelect={onSelect} />
                </CardListItem>
              )}
              ListEmptyComponent={hasEveryPatient ? emptyState : null}
              onEndReached={loadNextPage}
              windowSize={5}
              stickySectionHeadersEnabled={false}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.list}
            />
          )}
        </QueryView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  sectionTitle: {paddingVertical: spacing.sm},
});
