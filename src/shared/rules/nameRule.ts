import { countCharacters } from './countCharacters';
import type { Rule } from './rule.types';

/** The longest emoji takes 15 UTF-16 units. Without a limit, one character could hold any number of marks. */
const MAX_UNITS_PER_CHARACTER = 16;
/** Zero-width spaces, and controls that would reverse the text around a name. */
const UNWANTED = /[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const LINE_BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
const VISIBLE = /[^\s\p{Cf}\p{M}]/u;

/** One line of 1 to `maxLength` characters, without its outer spaces. */
export function nameRule(maxLength: number): Rule<string> {
  return (input) => {
    const name =
      typeof input === 'string' ? input.replace(UNWANTED, '').replace(LINE_BREAKS, ' ').trim() : '';
    if (!VISIBLE.test(name)) return { error: 'Enter a name' };
    return name.length > maxLength * MAX_UNITS_PER_CHARACTER || countCharacters(name) > maxLength
      ? { error: `Use ${maxLength} characters or fewer` }
      : { value: name };
  };
}
