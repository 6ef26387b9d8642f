import { setStringAsync } from 'expo-clipboard';

export interface CopiedCode {
  code: string;
  copied: boolean;
}

/** Call it straight from a press: a browser allows the clipboard only then. */
export async function copyCode(code: string): Promise<CopiedCode> {
  return { code, copied: await setStringAsync(code).catch(() => false) };
}
