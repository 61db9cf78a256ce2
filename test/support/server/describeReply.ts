import type {TestReply} from '.';

/** Returns the status, followed by the error code if there is one: `403 revoked`. */
export function describeReply({status, body}: TestReply): string {
  return body?.code ? `${status} ${body.code}` : String(status);
}

/** Describes concurrent requests in sorted order, because any of them can win. */
export async function describeReplies(
  requests: Promise<TestReply>[],
): Promise<string[]> {
  return (await Promise.all(requests)).map(describeReply).sort();
}
