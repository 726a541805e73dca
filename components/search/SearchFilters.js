import { useLibrary } from '../../hooks/useLibrary';
import { getCategoryIcon } from '../../utils/library';
import { ChipRow } from '../buttons';
import { FilterChip } from '../filters';

/** `onChange` receives both filters, since a category excludes the parts of other categories. */
export function SearchFilters({ categoryId, documentCode, onChange }) {
  const { data: categories } = useLibrary();
  if (!categories) return null;

  const listDocuments = (id) =>
    categories
      .filter((category) => !id || category.id === id)
      .flatMap(({ documents }) => documents);

  function selectCategory(nextCategoryId) {
    const hasPart = listDocuments(nextCategoryId).some(({ code }) => code === documentCode);
    onChange({ categoryId: nextCategoryId, documentCode: hasPart ? documentCode : undefined });
  }

  return (
    <ChipRow>
      <FilterChip
        label="Category"
        value={categoryId}
        options={categories.map(({ id, name }) => ({
          value: id,
          title: name,
          icon: getCategoryIcon(name),
        }))}
        onChange={selectCategory}
      />
      <FilterChip
        label="Part"
        value={documentCode}
        options={listDocuments(categoryId).map(({ code, title }) => ({
          value: code,
          title: code,
          subtitle: title,
        }))}
        onChange={(nextCode) => onChange({ categoryId, documentCode: nextCode })}
      />
    </ChipRow>
  );
}
