import { KICK_TYPE_OPTIONS } from '@/features/kick';
import { Choice } from '@/shared/ui/Choice';
import { Section } from '@/shared/ui/Section';

import { changeFilters, useHistoryStore } from '../../store/history.store';

const KICK_OPTIONS = [{ value: null, label: 'All' }, ...KICK_TYPE_OPTIONS];

const LEG_OPTIONS = [
  { value: null, label: 'Both legs' },
  { value: 'left', label: 'Left leg' },
  { value: 'right', label: 'Right leg' },
] as const;

export function FilterBar() {
  const filters = useHistoryStore((state) => state.filters);
  return (
    <Section title="Sessions">
      <Choice
        label="Filter by kick"
        hideLabel
        options={KICK_OPTIONS}
        value={filters.kickType}
        onChange={(kickType) => changeFilters({ kickType })}
      />
      <Choice
        label="Filter by leg"
        hideLabel
        options={LEG_OPTIONS}
        value={filters.side}
        onChange={(side) => changeFilters({ side })}
      />
    </Section>
  );
}
