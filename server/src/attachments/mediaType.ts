const MEDIA_TYPE_PATTERN = /^[\w.+-]+\/[\w.+-]+(; ?[\w.+-]+=[\w.+-]+)*$/;

/** `mime` is a user's text, so only a well-formed one goes into a header or an export. */
export function toMediaType(mime: string): string {
  return (
    MEDIA_TYPE_PATTERN.exec(mime.trim())?.[0] ?? 'application/octet-stream'
  );
}
