import {NetworkError} from '../api/errors';
import {REQUEST_TIMEOUT_MS} from '../api/HttpClient';
import type {Clock} from '../interfaces';

const SHRINK_FACTOR = 4;
const GROWTH_FACTOR = 2;
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

/** A proxy refuses an oversized body with status 413 and a page of its own. */
function isBatchTooLarge(error: unknown): boolean {
  return (
    error instanceof NetworkError &&
    (error.reason === 'timeout' || error.status === 413)
  );
}

/** A batch size that shrinks after a timeout and grows back after fast replies. */
export class AdaptiveBatchSize {
  private size: number;

  constructor(private readonly clock: Clock, private readonly maxSize: number) {
    this.size = maxSize;
  }

  get value(): number {
    return this.size;
  }

  /** Runs `sendRequest`, and adjusts the size to its duration or failure. */
  async measureRequest<Reply>(
    sendRequest: () => Promise<Reply>,
  ): Promise<Reply> {
    const startTimeMs = this.clock.getMonotonicTime();
    try {
      const reply = await sendRequest();
      if (this.clock.getMonotonicTime() - startTimeMs < FAST_REQUEST_MS) {
        this.size = Math.min(this.size * GROWTH_FACTOR, this.maxSize);
      }
      return reply;
    } catch (error) {
      if (isBatchTooLarge(error)) {
        this.size = Math.ceil(this.size / SHRINK_FACTOR);
      }
      throw error;
    }
  }
}
