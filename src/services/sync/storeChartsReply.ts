import {CHART_TABLES} from '@chartwren/domain';
import {NetworkError} from '../api/errors';
import type {SqlReader, Transaction} from '../database/Database';
import {upsertJsonbRows} from '../database/upsertRows';
import type {SqlValue} from '../interfaces';
import {hasPendingEdits, storeServerRows} from './storeServerRows';

interface SplitReply {
  patientIds: string[];
  jsonbRowsByTable: Record<string, SqlValue>;
}

const SPLIT_REPLY_SQL = `
  SELECT key, iif(key = 'patient_ids', json(value), value) AS value
  FROM (SELECT ? AS reply), jsonb_each(iif(json_valid(reply), jsonb(reply), NULL))
  WHERE type = 'array'`;

/** Rejects with `NetworkError` if `replyText` is not a `ChartsReply`. */
async function splitReply(
  reader: SqlReader,
  replyText: string,
): Promise<SplitReply> {
  const members = await reader.query<{key: string; value: SqlValue}>(
    SPLIT_REPLY_SQL,
    [replyText],
  );
  const arrays = Object.fromEntries(
    members.map(({key, value}) => [key, value]),
  );
  if (!['patient_ids', ...CHART_TABLES].every(key => key in arrays)) {
    throw new NetworkError('invalid_reply');
  }
  const {patient_ids, ...jsonbRowsByTable} = arrays;
  return {patientIds: JSON.parse(String(patient_ids)), jsonbRowsByTable};
}

/**
 * Stores the JSON text of a `ChartsReply`, and returns its `patient_ids`. Charts are
 * most of a first sync, so their rows reach JavaScript only to have edits applied.
 */
export async function storeChartsReply(
  transaction: Transaction,
  replyText: string,
): Promise<string[]> {
  const {patientIds, jsonbRowsByTable} = await splitReply(
    transaction,
    replyText,
  );
  if (await hasPendingEdits(transaction, patientIds)) {
    await storeServerRows(transaction, JSON.parse(replyText));
  } else {
    for (const table of CHART_TABLES) {
      await upsertJsonbRows(transaction, table, jsonbRowsByTable[table]);
    }
  }
  return patientIds;
}
