import { splitSubpartTitle } from '../../utils/changes';
import { Chip, ChipRow } from '../buttons';
import { FilterChip } from '../filters';

const TOGGLE_LABELS = { rulesOnly: 'Rules only', withNotes: 'With my notes' };

/** `onChange` receives the one filter that changes. A filter that is off is undefined. */
export function ChangeFilters({ subparts, filters, onChange }) {
  const subpartOptions = subparts.map(({ title, changeCount }) => {
    const { name, subject } = splitSubpartTitle(title);
    return { value: title, title: name, subtitle: subject, count: changeCount };
  });

  return (
    <ChipRow>
      {Object.entries(TOGGLE_LABELS).map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          isSelected={Boolean(filters[name])}
          onPress={() => onChange({ [name]: filters[name] ? undefined : true })}
        />
      ))}
      {subpartOptions.length > 0 && (
        <FilterChip
          label="Subpart"
          options={subpartOptions}
          value={filters.subpart}
          onChange={(subpart) => onChange({ subpart })}
        />
      )}
    </ChipRow>
  );
}
