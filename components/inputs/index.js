export { FieldError } from './FieldError';
export { Input } from './Input';
export { SearchInput } from './SearchInput';
export { Toggle } from './Toggle';
