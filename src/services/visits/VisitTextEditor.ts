import {
  SECOND_MS,
  VISIT_TEXT_FIELDS,
  type VisitTextField,
} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import {Listeners} from '../../shared/utils/Listeners';
import type {Repositories} from '../database/createRepositories';
import type {Database} from '../database/Database';
import type {
  AppStateAdapter,
  CancelTimer,
  Clock,
  Unsubscribe,
} from '../interfaces';

export const SAVE_DELAY_MS = 0.8 * SECOND_MS;

/** Limits what a crash can lose during typing without a pause. */
export const MAX_SAVE_DELAY_MS = 5 * SECOND_MS;

export type SaveStatus = 'saved' | 'saving' | 'failed';

interface TextDraft {
  text: string;
  /** The stored text that `text` was edited from. Equals `text` once saved. */
  baseText: string;
  isFocused: boolean;
  /** True while text from a sync is held back because the field is in use. */
  isOutdated: boolean;
  /** The cause of the last save's failure, or null. */
  error: unknown;
}

interface Dependencies {
  database: Database;
  repositories: Repositories;
  clock: Clock;
  appState: AppStateAdapter;
  /** Aborted just before `database` closes. */
  signal: AbortSignal;
}

const EMPTY_DRAFT: TextDraft = {
  text: '',
  baseText: '',
  isFocused: false,
  isOutdated: false,
  error: null,
};

/** Holds the text on screen for one visit, saves it, and follows syncs. */
export class VisitTextEditor {
  private readonly drafts: Record<VisitTextField, TextDraft> = {
    complaint: EMPTY_DRAFT,
    notes: EMPTY_DRAFT,
    diagnosis: EMPTY_DRAFT,
  };
  private readonly listeners = new Listeners();
  /** Orders reloads and saves, so a reload never predates a finished save. */
  private readonly mutex = new Mutex();
  private cancelSaveTimer: CancelTimer | null = null;
  private saveDeadlineMs: number | null = null;

  constructor(
    readonly visitId: string,
    private readonly dependencies: Dependencies,
  ) {}

  /** Loads the text. The returned function saves it and stops the editor. */
  start(): () => void {
    const {database, appState, signal} = this.dependencies;
    // Bypasses the mutex, so the writes are queued before the database closes.
    const saveBeforeClose = (): Promise<unknown> => this.saveFields();
    signal.addEventListener('abort', saveBeforeClose);
    const unsubscribeFromAppState = appState.subscribe(() => this.save());
    const unsubscribeFromDatabase = database.subscribe(changedTables => {
      if (changedTables.has('visits')) {
        this.reload();
      }
    });
    this.reload();
    return () => {
      signal.removeEventListener('abort', saveBeforeClose);
      unsubscribeFromAppState();
      unsubscribeFromDatabase();
      this.save();
    };
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.listeners.add(listener);

  getDraft(field: VisitTextField): TextDraft {
    return this.drafts[field];
  }

  getSaveStatus(): SaveStatus {
    const drafts = Object.values(this.drafts);
    if (drafts.some(draft => draft.error !== null)) {
      return 'failed';
    }
    return drafts.some(draft => draft.text !== draft.baseText)
      ? 'saving'
      : 'saved';
  }

  setText(field: VisitTextField, text: string): void {
    this.updateDraft(field, {text});
    this.scheduleSave();
  }

  focusField(field: VisitTextField): void {
    this.updateDraft(field, {isFocused: true});
  }

  async blurField(field: VisitTextField): Promise<void> {
    this.updateDraft(field, {isFocused: false});
    await this.save();
    await this.reload();
  }

  /** Saves every edited field. Resolves false if one failed; never rejects. */
  save(): Promise<boolean> {
    this.cancelSaveTimer?.();
    this.saveDeadlineMs = null;
    return this.mutex.runExclusive(async () => {
      await this.saveFields();
      return this.getSaveStatus() !== 'failed';
    });
  }

  private scheduleSave(): void {
    const {clock} = this.dependencies;
    const nowMs = clock.getMonotonicTime();
    this.saveDeadlineMs ??= nowMs + MAX_SAVE_DELAY_MS;
    this.cancelSaveTimer?.();
    this.cancelSaveTimer = clock.setTimeout(
      () => this.save(),
      Math.min(SAVE_DELAY_MS, this.saveDeadlineMs - nowMs),
    );
  }

  private saveFields(): Promise<unknown> {
    return Promise.all(VISIT_TEXT_FIELDS.map(field => this.saveField(field)));
  }

  private async saveField(field: VisitTextField): Promise<void> {
    const {typedTexts} = this.dependencies.repositories;
    const {text, baseText, error} = this.drafts[field];
    if (text === baseText) {
      if (error !== null) {
        this.updateDraft(field, {error: null});
      }
      return;
    }
    try {
      await typedTexts.saveText(this.visitId, {field, text, baseText});
      this.updateDraft(field, {baseText: text, isOutdated: false, error: null});
    } catch (saveError) {
      this.updateDraft(field, {error: saveError});
    }
  }

  private reload(): Promise<void> {
    const {visits} = this.dependencies.repositories;
    return this.mutex.runExclusive(async () => {
      // The screen's query of the same row reports a failed read.
      const visit = await visits.findById(this.visitId).catch(() => null);
      if (visit !== null) {
        VISIT_TEXT_FIELDS.forEach(field =>
          this.applyStoredText(field, visit[field]),
        );
      }
    });
  }

  private applyStoredText(field: VisitTextField, storedText: string): void {
    const {text, baseText, isFocused, isOutdated} = this.drafts[field];
    const hasChanged = storedText !== baseText;
    if (hasChanged && !isFocused && text === baseText) {
      this.updateDraft(field, {
        text: storedText,
        baseText: storedText,
        isOutdated: false,
      });
    } else if (hasChanged !== isOutdated) {
      this.updateDraft(field, {isOutdated: hasChanged});
    }
  }

  private updateDraft(
    field: VisitTextField,
    changes: Partial<TextDraft>,
  ): void {
    this.drafts[field] = {...this.drafts[field], ...changes};
    this.listeners.emit();
  }
}
