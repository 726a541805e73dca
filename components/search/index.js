export { HitCard } from './HitCard';
export { LocalSearchBanner } from './LocalSearchBanner';
export { SearchFilters } from './SearchFilters';
export { SearchPlaceholder } from './SearchPlaceholder';
