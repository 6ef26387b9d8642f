import { execFileSync } from 'node:child_process';

/** Runs Expo's command line in a folder, without the network and without Jest's environment. */
export function expo(folder: string, ...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: folder,
    env: { ...process.env, JEST_WORKER_ID: undefined, NODE_ENV: 'production', EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  });
}
