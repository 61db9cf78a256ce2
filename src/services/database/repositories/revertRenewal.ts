import {
  findPrescriptionToReactivate,
  type Prescription,
} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {selectRows} from '../readRows';
import type {RowWriter} from '../RowWriter';

/** Reactivates the prescription that `erroneous` ended, if it still applies. */
export async function revertRenewal(
  transaction: Transaction,
  writer: RowWriter,
  erroneous: Prescription,
): Promise<void> {
  const prescriptions = await selectRows(
    transaction,
    'prescriptions',
    'WHERE patient_id = ?',
    [erroneous.patient_id],
  );
  const renewed = findPrescriptionToReactivate(erroneous, prescriptions);
  if (renewed) {
    await writer.update(transaction, 'prescriptions', renewed.id, {
      status: 'active',
    });
  }
}
