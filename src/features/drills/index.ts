export { DrillList } from './components/DrillList';
export { DrillRow } from './components/DrillRow';
export type { DrillProgress } from './domain/drill.types';
export { useDrills } from './hooks/useDrills';
export { loadDrills } from './store/drills.store';
