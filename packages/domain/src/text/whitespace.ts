export function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
