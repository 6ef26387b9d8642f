import { Workbox } from 'workbox-window';

// The web build's page runs this beside the app. It installs the service worker, and decides when to update.

const TAB_LOCK = 'kick-feedback-tab';
/** A session is hands-free, so an untouched page may still be in use. */
const SESSION_PATH = '/session';

let isTouched = false;
const isUnused = () => !isTouched && !location.pathname.startsWith(SESSION_PATH);

/** An update removes the old version's files, which another tab would still need. */
async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length <= 1;
}

async function keepOffline() {
  for (const type of ['pointerdown', 'keydown', 'click']) {
    addEventListener(type, () => (isTouched = true), { capture: true, once: true });
  }
  // Held until the tab closes.
  void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));

  const workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', async () => {
    if (!(await isOnlyTab()) || !isUnused()) return;
    workbox.addEventListener('controlling', () => isUnused() && location.reload());
    workbox.messageSkipWaiting();
  });
  await workbox.register();
}

keepOffline().catch((error) => console.warn('This browser will not keep the app for offline use.', error));
