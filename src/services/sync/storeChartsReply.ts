import {
  CHART_TABLES,
  toRowObjects,
  type ArrayChartsReply,
} from '@chartwren/domain';
import {NetworkError} from '../api/errors';
import type {SqlReader, Transaction} from '../database/Database';
import {upsertJsonbRows} from '../database/upsertRows';
import type {SqlValue} from '../interfaces';
import {
  hasPendingEdits,
  storeServerRows,
  type ServerRows,
} from './storeServerRows';

interface SplitReply {
  patientIds: string[];
  columns: ArrayChartsReply['columns'];
  jsonbRows: Record<string, SqlValue>;
}

const REPLY_KEYS = ['patient_ids', 'columns', ...CHART_TABLES];

const SPLIT_REPLY_SQL = `
  SELECT key, iif(key IN ('patient_ids', 'columns'), json(value), value) AS value
  FROM (SELECT ? AS reply), jsonb_each(iif(json_valid(reply), jsonb(reply), NULL))
  WHERE type IN ('array', 'object')`;

/** Rejects with `NetworkError` if `replyText` is not an `ArrayChartsReply`. */
async function splitReply(
  reader: SqlReader,
  replyText: string,
): Promise<SplitReply> {
  const rows = await reader.query<{key: string; value: SqlValue}>(
    SPLIT_REPLY_SQL,
    [replyText],
  );
  const members = Object.fromEntries(rows.map(({key, value}) => [key, value]));
  if (!REPLY_KEYS.every(key => key in members)) {
    throw new NetworkError('invalid_reply');
  }
  const {patient_ids, columns, ...jsonbRows} = members;
  return {
    patientIds: JSON.parse(String(patient_ids)),
    columns: JSON.parse(String(columns)),
    jsonbRows,
  };
}

function parseRows(replyText: string): ServerRows {
  const reply: ArrayChartsReply = JSON.parse(replyText);
  return Object.fromEntries(
    CHART_TABLES.map(table => [
      table,
      toRowObjects(reply.columns[table], reply[table]),
    ]),
  );
}

/**
 * Stores the text of an `ArrayChartsReply`, and returns its `patient_ids`. Charts are
 * most of a first sync, so JavaScript parses their rows only to apply edits.
 */
export async function storeChartsReply(
  transaction: Transaction,
  replyText: string,
): Promise<string[]> {
  const {patientIds, columns, jsonbRows} = await splitReply(
    transaction,
    replyText,
  );
  if (await hasPendingEdits(transaction, patientIds)) {
    await storeServerRows(transaction, parseRows(replyText));
  } else {
    for (const table of CHART_TABLES) {
      await upsertJsonbRows(
        transaction,
        table,
        columns[table],
        jsonbRows[table],
      );
    }
  }
  return patientIds;
}
