import { randomUUID } from 'expo-crypto';

import { createVault } from './createVault';
import { deviceStore } from './native/deviceStore';

export const vault = createVault(deviceStore, randomUUID);
