/** Splits before each `{"version":`, as base64 spells it. */
const CODE_START = /(?=eyJ2ZXJzaW9uIj)/;
const NOT_BASE64 = /[^A-Za-z0-9+/]/g;

export type Payload = Record<string, unknown>;

/** The length of the JSON object that `bytes` starts with, or 0 if it never closes. */
function objectLength(bytes: string): number {
  let depth = 0;
  let inString = false;
  for (let i = 0; i < bytes.length; i++) {
    const byte = bytes[i];
    if (byte === '"') inString = !inString;
    else if (inString) i += Number(byte === '\\');
    else if (byte === '{') depth++;
    else if (byte === '}' && --depth === 0) return i + 1;
  }
  return 0;
}

function refusePrototypes(key: string, value: unknown): unknown {
  if (key === '__proto__') throw new SyntaxError('A code has no prototype.');
  return value;
}

/** Words after a code are base64 letters too, so a code ends where its JSON does. */
function decode(base64: string): Payload[] {
  try {
    const bytes = atob(base64.padEnd(4 * Math.ceil(base64.length / 4), 'A'));
    const json = Uint8Array.from(bytes.slice(0, objectLength(bytes)), (byte) => byte.charCodeAt(0));
    return [JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(json), refusePrototypes)];
  } catch {
    return [];
  }
}

/** The JSON object of each code in a pasted text, whatever surrounds it or has been put inside it. */
export function findPayloads(text: string): Payload[] {
  const base64 = text.replaceAll('-', '+').replaceAll('_', '/').replace(NOT_BASE64, '');
  return [...new Set(base64.split(CODE_START))].flatMap(decode);
}
