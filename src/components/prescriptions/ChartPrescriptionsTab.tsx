import {
  isPrescriptionActive,
  type CalendarDate,
  type Prescription,
} from '@chartwren/domain';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {usePatientPrescriptions} from '../../shared/hooks/prescriptions/usePatientPrescriptions';
import {useChartDownload} from '../../shared/hooks/sync/useChartDownload';
import {useToday} from '../../shared/hooks/useToday';
import {spacing} from '../../styles';
import {AppText} from '../common/AppText';
import {CardListItem} from '../common/CardListItem';
import {EmptyState} from '../common/EmptyState';
import {QueryView} from '../common/QueryView';
import {PrescriptionRow} from './PrescriptionRow';

type Props = {patientId: string};

type Section = {key: 'active' | 'ended'; data: Prescription[]};

function buildSections(
  prescriptions: Prescription[],
  today: CalendarDate,
): Section[] {
  const active: Section = {key: 'active', data: []};
  const ended: Section = {key: 'ended', data: []};
  for (const prescription of prescriptions) {
    const section = isPrescriptionActive(prescription, today) ? active : ended;
    section.data.push(prescription);
  }
  return [active, ended].filter(section => section.data.length > 0);
}

export function ChartPrescriptionsTab({patientId}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const query = usePatientPrescriptions(patientId);
  const isDownloaded = useChartDownload(patientId) === 'downloaded';

  return (
    <QueryView query={query}>
      {prescriptions => (
        <SectionList
          sections={buildSections(prescriptions, today)}
          keyExtractor={prescription => prescription.id}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.content}
          renderSectionHeader={({section}) => (
            <AppText role="heading" variant="heading" style={styles.heading}>
              {t(`prescriptions.${section.key}`)}
            </AppText>
          )}
          renderItem={({item, index, section}) => (
            <CardListItem index={index} itemCount={section.data.length}>
              <PrescriptionRow prescription={item} />
            </CardListItem>
          )}
          ListEmptyComponent={
            isDownloaded ? (
              <EmptyState
                icon={Pill}
                title={t('prescriptions.emptyTitle')}
                message={t('prescriptions.emptyMessage')}
              />
            ) : null
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  heading: {paddingTop: spacing.md, paddingBottom: spacing.sm},
});
