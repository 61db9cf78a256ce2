import {isPrescriptionActive, type Prescription} from '@chartwren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePatientPrescriptions} from '../../shared/hooks/prescriptions/usePatientPrescriptions';
import {useToday} from '../../shared/hooks/useToday';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {DividedList} from '../common/DividedList';
import {QueryView} from '../common/QueryView';
import {EmptyChartText} from '../sync/EmptyChartText';
import {PrescriptionRow} from './PrescriptionRow';

type Props = {patientId: string};

export function ActivePrescriptionsCard({patientId}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const query = usePatientPrescriptions(patientId);

  function renderRows(prescriptions: Prescription[]): ReactElement {
    const active = prescriptions.filter(row =>
      isPrescriptionActive(row, today),
    );
    if (active.length === 0) {
      return (
        <EmptyChartText
          patientId={patientId}
          text={t('prescriptions.noneActive')}
        />
      );
    }
    return (
      <DividedList>
        {active.map(row => (
          <PrescriptionRow key={row.id} prescription={row} />
        ))}
      </DividedList>
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="caption" color="textSecondary">
        {t('prescriptions.activeTitle')}
      </AppText>
      <QueryView query={query}>{renderRows}</QueryView>
    </Card>
  );
}
