export const FILE_STATEMENTS: string[] = [];
