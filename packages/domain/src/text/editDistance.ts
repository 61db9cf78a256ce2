/** An edit is one insertion, deletion, substitution or adjacent transposition. */
export function isWithinOneEdit(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const firstTail = first.slice(index);
  const secondTail = second.slice(index);
  const transposedTail =
    firstTail.charAt(1) + firstTail.charAt(0) + firstTail.slice(2);
  return (
    firstTail.slice(1) === secondTail.slice(1) ||
    firstTail.slice(1) === secondTail ||
    firstTail === secondTail.slice(1) ||
    transposedTail === secondTail
  );
}
