import { createShelf } from '@/infrastructure/storage/createShelf';
import { vault } from '@/infrastructure/storage/vault';

import { DRILL_FORMAT } from '../domain/drillFormat';

export const drillShelf = createShelf(vault, DRILL_FORMAT);

export const loadDrills = drillShelf.load;

export const removeDrill = (id: string) => void drillShelf.edit(id, () => undefined);
