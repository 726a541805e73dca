export { ConfirmDialog } from './ConfirmDialog';
export { Sheet } from './Sheet';
