export const RENEWAL_STATEMENTS: string[] = [
  // The active prescription that each repeat on this phone ended.
  `CREATE TABLE renewals (
     prescription_id TEXT PRIMARY KEY,
     renewed_id TEXT NOT NULL
   ) WITHOUT ROWID`,
];
