import { randomUUID } from 'expo-crypto';

import { vault } from '@/infrastructure/storage/vault';

import { createJournal } from '../services/createJournal';

export const journal = createJournal(vault, randomUUID, () => Date.now());
