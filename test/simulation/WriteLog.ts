import type {Change, PushResult} from '@chartwren/domain';
import type {SyncPhone} from '../support/phone/SyncPhone';

export interface LoggedWrite {
  phone: SyncPhone;
  change: Change;
  /** Every result that the server gave, delivered or not. */
  results: PushResult[];
  isDiscarded: boolean;
}

/** Records each change that a phone saved, independently of the server's log. */
export class WriteLog {
  private readonly writesById = new Map<string, LoggedWrite>();

  /** Returns the entry of `change`, and creates it on first use. */
  recordChange(phone: SyncPhone, change: Change): LoggedWrite {
    const write = this.writesById.get(change.id) ?? {
      phone,
      change,
      results: [],
      isDiscarded: false,
    };
    this.writesById.set(change.id, write);
    return write;
  }

  /** Returns the writes in the order in which they were saved. */
  listWrites(): LoggedWrite[] {
    return [...this.writesById.values()];
  }
}
