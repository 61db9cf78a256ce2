import {
  buildInserts,
  buildRelatedRows,
  type RelatedRows,
} from '../../factories';
import type {TestMember} from './testAccounts';

/** Pushes a new patient with one row in every chart table, as `member`. */
export async function pushRelatedRows(
  member: TestMember,
): Promise<RelatedRows> {
  const rows = buildRelatedRows(member);
  const results = await member.client.pushChanges(buildInserts(rows));
  const failure = results.find(result => result.status !== 'ok');
  if (failure) {
    throw new Error(`push failed: ${failure.message}`);
  }
  return rows;
}
