import type { Rule, Rules } from './rule.types';

export const NOT_VALID = { error: 'Not valid' };

export function wholeNumber(min: number, max: number): Rule<number> {
  return (input) =>
    typeof input === 'number' && Number.isInteger(input) && input >= min && input <= max
      ? { value: input }
      : { error: `Enter a whole number from ${min} to ${max}` };
}

export const SCORE_RULE = wholeNumber(0, 100);

export function oneOf<T>(options: readonly T[]): Rule<T> {
  return (input) => (options.includes(input as T) ? { value: input as T } : NOT_VALID);
}

export function orNull<T>(rule: Rule<T>): Rule<T | null> {
  return (input) => (input === null ? { value: null } : rule(input));
}

export function listOf<T>(rule: Rule<T>): Rule<T[]> {
  return (input) => {
    if (!Array.isArray(input)) return NOT_VALID;
    const items = input.map((item) => rule(item));
    return items.some((item) => item.error) ? NOT_VALID : { value: items.map((item) => item.value as T) };
  };
}

/** An object with these fields. Any other field is left out of the value. */
export function shape<T>(rules: Rules<T>): Rule<T> {
  return (input) => {
    if (typeof input !== 'object' || input === null) return NOT_VALID;
    const value = {} as T;
    for (const key in rules) {
      const field = rules[key]((input as Record<string, unknown>)[key]);
      if (field.error !== undefined) return { error: field.error };
      value[key] = field.value;
    }
    return { value };
  };
}

export function recordOf<K extends string, T>(keys: readonly K[], rule: Rule<T>): Rule<Record<K, T>> {
  return shape(Object.fromEntries(keys.map((key) => [key, rule])) as Rules<Record<K, T>>);
}
