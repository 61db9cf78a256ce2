export function getElement(ownerDocument: Document, id: string): HTMLElement {
  const element = ownerDocument.getElementById(id);
  if (!element) {
    throw new Error(`${ownerDocument.URL} has no element with id "${id}"`);
  }
  return element;
}
