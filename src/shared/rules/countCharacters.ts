/**
 * A flag, or a character with all that attaches to it: marks, skin tones, flag tags, emoji joined on, and in
 * Indic scripts the consonant after a virama. Hermes has no `Intl.Segmenter`.
 */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D]\p{Lo}|\u200D\p{So}?|[\p{M}\u200C\u0E33\u0EB3\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}])*/gu;

/** Characters as people see them. */
export function countCharacters(text: string): number {
  return text.normalize('NFC').match(CHARACTER)?.length ?? 0;
}
