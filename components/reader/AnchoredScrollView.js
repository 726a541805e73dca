import { ScrollView } from 'react-native';

const ANCHOR_OPTIONS = { minIndexForVisible: 0 };

/** Keeps the first visible child still when the children above it change. */
export function AnchoredScrollView(scrollViewProps) {
  return <ScrollView maintainVisibleContentPosition={ANCHOR_OPTIONS} {...scrollViewProps} />;
}
