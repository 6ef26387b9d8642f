import { workerData, type MessagePort } from 'node:worker_threads';

import type { ModelName } from '@/features/pose';

import { loadModels } from '../../../cli/analyze/video/loadModels';

const { port, answered } = workerData as { port: MessagePort; answered: Int32Array };

port.on('message', async ({ name, inputs }: { name: ModelName; inputs: ArrayBuffer[] }) => {
  const outputs = await loadModels()
    .then((run) => run(name, inputs))
    .catch(String);
  port.postMessage(outputs);
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
