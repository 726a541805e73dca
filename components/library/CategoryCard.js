import { getCategoryIcon } from '../../utils/library';
import { formatCount } from '../../utils/text';
import { Row, RowGroup } from '../cards';
import { Badge, Icon } from '../common';
import { DocumentRow } from './DocumentRow';

export function CategoryCard({ category, isExpanded, onToggle, onOpenDocument }) {
  const { name, documents } = category;
  const updatedCount = documents.filter(({ isUpdated }) => isUpdated).length;
  const followedCount = documents.filter(({ isFollowed }) => isFollowed).length;
  const counts = [
    formatCount(documents.length, 'document'),
    followedCount > 0 && `${followedCount}\u00A0followed`,
  ];

  return (
    <RowGroup>
      <Row
        icon={getCategoryIcon(name)}
        title={name}
        titleAccessory={updatedCount > 0 && <Badge label={`${updatedCount} updated`} />}
        subtitle={counts.filter(Boolean).join(' · ')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        aria-expanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded &&
        documents.map((document) => (
          <DocumentRow key={document.id} document={document} onOpen={onOpenDocument} />
        ))}
    </RowGroup>
  );
}
