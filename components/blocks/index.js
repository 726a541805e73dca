export { ApplicabilityBadge } from './ApplicabilityBadge';
export { BlockView } from './BlockView';
