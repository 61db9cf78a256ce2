export function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Text pasted from a right-to-left message carries invisible direction marks. */
export function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

export function appendLine(text: string, line: string): string {
  return text.trim() === '' ? line : `${text.trimEnd()}\n${line}`;
}
