import {Listeners} from '../../shared/utils/Listeners';
import type {FileReference} from '../database/files/localFiles';
import type {TransferRequest, Unsubscribe} from '../interfaces';

/** The completed percentage of each running upload or download. */
export class TransferProgress {
  private readonly percentsById = new Map<string, number>();
  private readonly listeners = new Listeners();

  /** Returns null unless `attachmentId` is being transferred. */
  getPercent(attachmentId: string): number | null {
    return this.percentsById.get(attachmentId) ?? null;
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.listeners.add(listener);

  /** Publishes the progress that `transfer` reports, until it settles. */
  async trackTransfer(
    {id, size_bytes}: FileReference,
    transfer: (onProgress: TransferRequest['onProgress']) => Promise<void>,
  ): Promise<void> {
    this.setPercent(id, 0);
    try {
      await transfer(byteCount => {
        // A native progress event can arrive after the transfer has ended.
        if (this.percentsById.has(id)) {
          // An upload's byteCount includes the multipart headers.
          this.setPercent(
            id,
            Math.min(100, Math.floor((100 * byteCount) / size_bytes)),
          );
        }
      });
    } finally {
      this.percentsById.delete(id);
      this.listeners.emit();
    }
  }

  private setPercent(attachmentId: string, percent: number): void {
    this.percentsById.set(attachmentId, percent);
    this.listeners.emit();
  }
}
