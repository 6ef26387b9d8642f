export { TierBadge } from './components/TierBadge';
export { standingOf } from './domain/standingOf';
