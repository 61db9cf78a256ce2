import {z} from 'zod';
import {
  MAX_CHART_PATIENT_COUNT,
  MAX_SYNC_PAGE_ROW_COUNT,
  MAX_SYNC_WINDOW_DAYS,
} from '../limits';
import {
  dateSchema,
  idSchema,
  timestampSchema,
  type ChartTable,
  type RowByTable,
  type SyncedTable,
} from '../rows';
import {countDaysBetween, type CalendarDate, type Timestamp} from '../time';

/** A row as the server sends it. */
export type ServerRow<Table extends SyncedTable = SyncedTable> =
  RowByTable[Table] & {synced_at: Timestamp};

export type ServerRowsByTable<Tables extends SyncedTable> = {
  [Table in Tables]: ServerRow<Table>[];
};

interface DateWindow {
  from?: CalendarDate;
  to?: CalendarDate;
}

function isValidWindow({from, to}: DateWindow): boolean {
  if (from === undefined || to === undefined) {
    return from === to;
  }
  return from <= to && countDaysBetween(from, to) < MAX_SYNC_WINDOW_DAYS;
}

export const syncQuerySchema = z
  .object({
    since: timestampSchema.optional(),
    baseline_cursor: timestampSchema.optional(),
    sync_generation: idSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
    limit: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(MAX_SYNC_PAGE_ROW_COUNT)
      .default(MAX_SYNC_PAGE_ROW_COUNT),
  })
  .refine(
    isValidWindow,
    `from and to must both be given and span 1 to ${MAX_SYNC_WINDOW_DAYS} days`,
  );

export type SyncQuery = z.input<typeof syncQuerySchema>;
export type ParsedSyncQuery = z.output<typeof syncQuerySchema>;

export interface SyncPosition {
  cursor: Timestamp;
  has_more: boolean;
  /** Null only if the request had `since` and no `baseline_cursor`. */
  baseline_cursor: Timestamp | null;
  /** Changes when the server is restored from a backup. */
  sync_generation: string;
  server_time: Timestamp;
}

export type SyncReply = SyncPosition & ServerRowsByTable<SyncedTable>;

/** The body of the 409 reply to a request with an outdated `sync_generation`. */
export const serverRestoredErrorSchema = z.object({
  code: z.literal('server_restored'),
  sync_generation: idSchema,
  /** The server may have lost any write with a later `synced_at`. */
  restored_through: timestampSchema,
});

export type ServerRestoredError = z.infer<typeof serverRestoredErrorSchema>;

export const chartsQuerySchema = z.object({
  patient_ids: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(MAX_CHART_PATIENT_COUNT)),
  sync_generation: idSchema.optional(),
  row_format: z.enum(['object', 'array']).default('object'),
});

export type ParsedChartsQuery = z.output<typeof chartsQuerySchema>;

export type ChartsReply = {
  patient_ids: string[];
} & ServerRowsByTable<ChartTable>;

/** The reply for `row_format=array`. Each row lists the values of its table's `columns`. */
export type ArrayChartsReply = {
  patient_ids: string[];
  columns: Record<ChartTable, string[]>;
} & Record<ChartTable, unknown[][]>;
