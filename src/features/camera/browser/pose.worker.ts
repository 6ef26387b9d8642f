import { createTracker, loadLiteRtModels, trackPicture } from '@/features/pose';

import { MODEL_ASSETS } from '../services/modelAssets';
import { createPictureReader } from './createPictureReader';
import { startLiteRt } from './startLiteRt';
import type { Capture, WorkerMessage } from './worker.types';

const send = (message: WorkerMessage) => postMessage(message);
const fail = (error: unknown) => send({ type: 'failed', cause: String(error) });

async function start() {
  const run = await loadLiteRtModels(await startLiteRt(), (name) => location.origin + MODEL_ASSETS[name]);
  const tracker = createTracker();
  const readPicture = createPictureReader();

  async function answer({ image, tMs }: Capture) {
    const picture = readPicture(image);
    const frame = await trackPicture(tracker, picture, tMs, run);
    send({ type: 'frame', frame, aspect: picture.width / picture.height });
  }

  addEventListener('message', ({ data }: MessageEvent<Capture>) => void answer(data).catch(fail));
  send({ type: 'ready' });
}

start().catch(fail);
