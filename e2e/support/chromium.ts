import { execFileSync } from 'node:child_process';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Launch options for the system's Chromium: `CHROMIUM`, or the one on the PATH. Its camera is a test pattern. */
export function chromiumOptions(extraArgs: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-quic', '--use-fake-device-for-media-stream', ...extraArgs],
  };
}
