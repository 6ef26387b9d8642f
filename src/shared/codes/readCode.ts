import { CODE_PLACES, CODE_VERSION, MAX_PASTE_BYTES, type CodeFormat, type CodeKind } from './codeFormat';
import { findPayloads, type Payload } from './findPayloads';

/** `hint` says why a code was refused, or what to do about it. */
export type CodeReading<T> = { value: T; hint?: undefined } | { value?: undefined; hint: string };

const KINDS = Object.keys(CODE_PLACES) as CodeKind[];

function hintFor(payloads: Payload[], wanted: CodeKind): string {
  const other = KINDS.find((kind) => kind !== wanted && payloads.some((payload) => payload.kind === kind));
  if (other) return CODE_PLACES[other];
  return payloads.some(({ version }) => typeof version === 'number' && version > CODE_VERSION)
    ? 'It comes from a newer version of the app. Update the app, then try again.'
    : 'Copy the whole code and paste it again.';
}

export function readCode<T>({ kind, rule }: CodeFormat<T>, text: string): CodeReading<T> {
  if (new TextEncoder().encode(text).length > MAX_PASTE_BYTES) {
    return { hint: 'That is far too long to be a code. Paste the code alone.' };
  }
  const payloads = findPayloads(text);
  const values = payloads
    .filter((payload) => payload.version === CODE_VERSION && payload.kind === kind)
    .flatMap((payload) => rule(payload).value ?? []);
  const distinct = new Set(values.map((value) => JSON.stringify(value))).size;
  if (distinct > 1) return { hint: `This text holds ${distinct} different codes. Paste one at a time.` };
  return distinct === 1 ? { value: values[0] } : { hint: hintFor(payloads, kind) };
}
