import {createRange, type Timestamp} from '@chartwren/domain';
import {buildRelatedRows, type RelatedRows} from '../factories';
import type {TestMember} from '../server';

/** Returns a chart without the open visit or pending upload that prevents eviction. */
export function buildFinishedChart(
  author: TestMember,
  startsAt: Timestamp,
): RelatedRows {
  const rows = buildRelatedRows(author);
  const range = createRange(startsAt, 30);
  return {
    ...rows,
    appointments: {...rows.appointments, ...range},
    visits: {...rows.visits, started_at: startsAt, ended_at: range.ends_at},
    attachments: {
      ...rows.attachments,
      upload_state: 'uploaded',
      storage_path: rows.attachments.id,
    },
  };
}
