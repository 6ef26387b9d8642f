import type { Rule } from '../rules/rule.types';

export const CODE_VERSION = 1;
export const MAX_PASTE_BYTES = 100_000;

/** Where each kind of code is imported. */
export const CODE_PLACES = {
  drill: 'This is a drill code. Import it in Profile, under Import drill code.',
  report: 'This is a progress report. A coach imports it on the Coach tab, under Students.',
};

export type CodeKind = keyof typeof CODE_PLACES;

export interface CodeFormat<T> {
  kind: CodeKind;
  rule: Rule<T>;
}
