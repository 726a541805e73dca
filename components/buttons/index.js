export { Button } from './Button';
export { Chip, ChipRow } from './Chip';
export { CitationChip } from './CitationChip';
export { IconButton } from './IconButton';
export { TextLink } from './TextLink';
export { Touchable } from './Touchable';
