export * from './domain/kick.types';
export { KICK_NAMES, METRIC_NAMES, SHORT_KICK_NAMES } from './domain/kickNames';
export { gradeKick } from './domain/scoring/gradeKick';
export { IDEAL_HIP_TURN_DEG, TARGETS, WEIGHT_PCT } from './domain/scoring/targets';
export { weakestMetric } from './domain/scoring/weakestMetric';
