import { View } from 'react-native';

import { findRelatedSections } from '../../utils/outline';
import { Sheet } from '../modals';
import { SectionRow } from './SectionRow';

/** Lists the sections that belong with `section`. It shows while `section` is set. */
export function RelatedSheet({ sections, section, onSelect, onClose }) {
  if (!section) return null;

  function selectSection(relatedSection) {
    onClose();
    onSelect(relatedSection);
  }

  return (
    <Sheet isVisible title={`Read with ${section.sectionRef}`} onClose={onClose}>
      <View>
        {findRelatedSections(sections, section).map((relatedSection) => (
          <SectionRow
            key={relatedSection.id}
            section={relatedSection}
            onPress={() => selectSection(relatedSection)}
          />
        ))}
      </View>
    </Sheet>
  );
}
