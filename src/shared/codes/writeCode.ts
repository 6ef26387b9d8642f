import { CODE_VERSION, type CodeFormat } from './codeFormat';

/** Only the format's own fields go into the code. `version` comes first: `findPayloads` looks for it. */
export function writeCode<T>({ kind, rule }: CodeFormat<T>, content: T): string {
  const json = JSON.stringify({ version: CODE_VERSION, kind, ...rule(content).value });
  return btoa(String.fromCharCode(...new TextEncoder().encode(json)));
}
