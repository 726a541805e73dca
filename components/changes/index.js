export { RevisionChanges } from './RevisionChanges';
