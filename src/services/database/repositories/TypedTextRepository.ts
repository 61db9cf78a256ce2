import {
  appendLine,
  type Timestamp,
  type Visit,
  type VisitTextField,
} from '@chartwren/domain';
import type {Transaction} from '../Database';
import {getRow} from '../readRows';
import {Repository} from './Repository';

interface TextEdit {
  field: VisitTextField;
  text: string;
  /** The stored text that the member saw and edited into `text`. */
  baseText: string;
}

/** Text that its visit field no longer contains. */
export interface ReplacedText {
  id: number;
  visit_id: string;
  field: VisitTextField;
  text: string;
  patient_name: string;
  started_at: Timestamp;
}

const SELECT_REPLACED_TEXTS = `
  SELECT replaced_texts.id, visit_id, field, text, started_at,
         full_name AS patient_name
  FROM replaced_texts
  CROSS JOIN visits ON visits.id = visit_id
  CROSS JOIN patients ON patients.id = visits.patient_id`;

/** Saves visit text, and keeps what concurrent edits of one field would lose. */
export class TypedTextRepository extends Repository {
  saveText(visitId: string, edit: TextEdit): Promise<void> {
    return this.database.transaction(async transaction => {
      const visit = await getRow(transaction, 'visits', visitId);
      await this.applyEdit(transaction, visit, edit);
    });
  }

  listReplaced(): Promise<ReplacedText[]> {
    return this.database.query(
      `${SELECT_REPLACED_TEXTS} ORDER BY replaced_texts.id`,
    );
  }

  listReplacedByVisit(visitId: string): Promise<ReplacedText[]> {
    return this.database.query(
      `${SELECT_REPLACED_TEXTS} WHERE visit_id = ? ORDER BY replaced_texts.id`,
      [visitId],
    );
  }

  /** Adds the replaced text `id` to the end of its field, at most once. */
  appendReplaced(id: number): Promise<void> {
    return this.database.transaction(async transaction => {
      const [replaced] = await transaction.query<ReplacedText | undefined>(
        `${SELECT_REPLACED_TEXTS} WHERE replaced_texts.id = ?`,
        [id],
      );
      if (!replaced) {
        return;
      }
      const {field} = replaced;
      const visit = await getRow(transaction, 'visits', replaced.visit_id);
      await this.applyEdit(transaction, visit, {
        field,
        text: appendLine(visit[field], replaced.text),
        baseText: visit[field],
      });
    });
  }

  async dismissReplaced(id: number): Promise<void> {
    await this.database.execute(
      'typed_texts',
      'DELETE FROM typed_texts WHERE id = ?',
      [id],
    );
  }

  private async applyEdit(
    transaction: Transaction,
    visit: Visit,
    {field, text, baseText}: TextEdit,
  ): Promise<void> {
    if (visit[field] !== baseText) {
      await this.keepText(transaction, visit, field, visit[field]);
    }
    // The member saw baseText, so removing any part of it was deliberate.
    await this.deleteContainedTexts(transaction, visit, field, baseText);
    await this.keepText(transaction, visit, field, text);
    await this.writer.update(transaction, 'visits', visit.id, {[field]: text});
  }

  private async keepText(
    transaction: Transaction,
    visit: Visit,
    field: VisitTextField,
    text: string,
  ): Promise<void> {
    await this.deleteContainedTexts(transaction, visit, field, text);
    await transaction.execute(
      'typed_texts',
      'INSERT INTO typed_texts (visit_id, patient_id, field, text) VALUES (?, ?, ?, ?)',
      [visit.id, visit.patient_id, field, text.trim()],
    );
  }

  private async deleteContainedTexts(
    transaction: Transaction,
    visit: Visit,
    field: VisitTextField,
    containingText: string,
  ): Promise<void> {
    await transaction.execute(
      'typed_texts',
      'DELETE FROM typed_texts WHERE visit_id = ? AND field = ? AND instr(?, text) > 0',
      [visit.id, field, containingText],
    );
  }
}
