export { DrillImport } from './components/DrillImport';
export { DrillList } from './components/DrillList';
export { DrillRow } from './components/DrillRow';
export { describeDrill } from './domain/describeDrill';
export type { DrillPlan, DrillProgress } from './domain/drill.types';
export { DRILL_CODE, DRILL_RULES } from './domain/drillCode';
export { useDrills } from './hooks/useDrills';
export { useStoredDrills } from './hooks/useStoredDrills';
export { addDrill, loadDrills, removeDrill } from './store/drills.store';
