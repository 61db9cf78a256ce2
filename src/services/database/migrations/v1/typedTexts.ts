export const TYPED_TEXT_STATEMENTS: string[] = [
  // The text that the member last typed in each visit field, and any text from
  // another phone that this typing overwrote.
  `CREATE TABLE typed_texts (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     visit_id TEXT NOT NULL,
     patient_id TEXT NOT NULL,
     field TEXT NOT NULL,
     text TEXT NOT NULL
   )`,
  'CREATE INDEX typed_texts_visit ON typed_texts (visit_id, field)',
  // CROSS JOIN makes SQLite scan typed_texts, which is much smaller than visits.
  `CREATE VIEW replaced_texts AS
   SELECT typed_texts.*
   FROM typed_texts CROSS JOIN visits ON visits.id = typed_texts.visit_id
   WHERE instr(
     CASE field
       WHEN 'complaint' THEN complaint
       WHEN 'notes' THEN notes
       WHEN 'diagnosis' THEN diagnosis
     END,
     text
   ) = 0`,
];
