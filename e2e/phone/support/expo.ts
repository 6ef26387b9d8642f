import { execFileSync } from 'node:child_process';

/** Runs Expo's command line in a folder, without the network and without Jest's environment. */
export function expo(folder: string, ...args: string[]): void {
  const { JEST_WORKER_ID: _, ...env } = process.env;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: folder,
    env: { ...env, NODE_ENV: 'production', EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  });
}
