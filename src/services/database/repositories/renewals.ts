import {
  isPrescriptionActive,
  isRenewalOf,
  type Prescription,
} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {getRow, selectRows} from '../readRows';
import type {RowWriter} from '../RowWriter';

/** Ends the prescription `renewedId`, if it is active when `renewal` starts. */
export async function applyRenewal(
  transaction: Transaction,
  writer: RowWriter,
  renewal: Prescription,
  renewedId: string,
): Promise<void> {
  const renewed = await getRow(transaction, 'prescriptions', renewedId);
  if (isPrescriptionActive(renewed, renewal.start_date)) {
    await writer.update(transaction, 'prescriptions', renewedId, {
      status: 'ended',
    });
    await transaction.execute(
      'renewals',
      'INSERT INTO renewals (prescription_id, renewed_id) VALUES (?, ?)',
      [renewal.id, renewedId],
    );
  }
}

/** Returns the prescription that `id` ended, skipping those entered in error. */
async function findRenewed(
  transaction: Transaction,
  id: string,
): Promise<Prescription | undefined> {
  const [renewed] = await selectRows(
    transaction,
    'prescriptions',
    'WHERE id = (SELECT renewed_id FROM renewals WHERE prescription_id = ?)',
    [id],
  );
  return renewed?.entered_in_error
    ? findRenewed(transaction, renewed.id)
    : renewed;
}

/**
 * Reactivates the prescription that `erroneous` ended, unless the drug has since
 * been stopped or prescribed again. Call it after marking `erroneous`.
 */
export async function revertRenewal(
  transaction: Transaction,
  writer: RowWriter,
  erroneous: Prescription,
): Promise<void> {
  const renewed = await findRenewed(transaction, erroneous.id);
  if (!renewed || erroneous.status === 'ended') {
    return;
  }
  // Other renewals do not count: each replaced a prescription of its own.
  const laterPrescriptions = await selectRows(
    transaction,
    'prescriptions',
    `WHERE patient_id = ? AND start_date >= ?
       AND status = 'active' AND entered_in_error = 0
       AND id NOT IN (SELECT prescription_id FROM renewals)`,
    [erroneous.patient_id, erroneous.start_date],
  );
  const isPrescribedAgain = laterPrescriptions.some(({drug}) =>
    isRenewalOf(drug, renewed),
  );
  if (!isPrescribedAgain) {
    await writer.update(transaction, 'prescriptions', renewed.id, {
      status: 'active',
    });
  }
}
