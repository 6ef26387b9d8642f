export { AttributeList } from './components/AttributeList';
export { Radar } from './components/Radar';
export { TierBadge } from './components/TierBadge';
export { attributesOf } from './domain/attributesOf';
export { ATTRIBUTES, TIERS, type Attributes, type Tier } from './domain/fighter.types';
export { TIER_NAMES } from './domain/fighterNames';
export { standingOf } from './domain/standingOf';
export { FighterScreen } from './screens/FighterScreen';
