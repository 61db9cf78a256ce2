import type {Patient} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useFormatter} from '../../shared/hooks/useFormatter';
import {spacing, type Tone} from '../../styles';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {VitalsCard} from '../measurements/VitalsCard';
import {AllergyBadge} from './AllergyBadge';

const CONTACT_FIELDS = ['phone', 'record_number'] as const;

function BadgeList({
  labels,
  tone,
}: {
  labels: string[];
  tone: Tone;
}): ReactElement {
  const {isolateText} = useFormatter();
  return (
    <View style={styles.badges}>
      {labels.map(label => (
        <Badge key={label} label={isolateText(label)} tone={tone} />
      ))}
    </View>
  );
}

export function ChartSummaryTab({patient}: {patient: Patient}): ReactElement {
  const {t} = useTranslation();
  const {isolateLeftToRight} = useFormatter();
  const contactFields = CONTACT_FIELDS.filter(field => patient[field]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card title={t('patients.fields.allergies')}>
        {patient.allergies.length > 0 ? (
          <BadgeList labels={patient.allergies} tone="danger" />
        ) : (
          <AllergyBadge patient={patient} />
        )}
        <Divider />
        <AppText role="heading" variant="heading">
          {t('patients.fields.conditions')}
        </AppText>
        {patient.conditions.length > 0 ? (
          <BadgeList labels={patient.conditions} tone="primary" />
        ) : (
          <AppText color="textSecondary">
            {t('patients.chart.noConditions')}
          </AppText>
        )}
      </Card>
      <VitalsCard patient={patient} />
      {contactFields.length > 0 && (
        <Card title={t('patients.chart.details')}>
          {contactFields.map(field => (
            <View key={field} accessible>
              <AppText variant="caption" color="textSecondary">
                {t(`patients.fields.${field}`)}
              </AppText>
              <AppText selectable>
                {isolateLeftToRight(patient[field] ?? '')}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
