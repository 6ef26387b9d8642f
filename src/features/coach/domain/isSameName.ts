/** Upper case first, so that "ß" meets "SS" and a final "ς" meets "σ". Turkish "İ" lowers to "i" and a dot. */
const fold = (name: string) =>
  name
    .normalize('NFKC')
    .toUpperCase()
    .toLowerCase()
    .replaceAll('i\u0307', 'i')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

/** Ignores case, spacing and how an accent is encoded. */
export function isSameName(a: string, b: string): boolean {
  return fold(a) === fold(b);
}
