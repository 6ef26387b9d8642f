import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';

import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';

import { noMatchesTitle } from '../../domain/list/noMatchesTitle';
import { changeFilters, useHistoryStore } from '../../store/history.store';
import { Column } from '../Column';

export function NoMatches() {
  const filters = useHistoryStore((state) => state.filters);
  const { kickType, side } = filters;
  return (
    <Column>
      <EmptyState
        icon={ListFilter}
        title={noMatchesTitle(filters)}
        message={side ? 'Either leg counts in any session: the camera sees which one kicked.' : undefined}
      >
        {kickType && (
          <Button
            label="Start a session"
            onPress={() => router.push({ pathname: '/setup', params: { kickType } })}
          />
        )}
        <Button
          kind="secondary"
          label="Show all kicks"
          onPress={() => changeFilters({ kickType: null, side: null })}
        />
      </EmptyState>
    </Column>
  );
}
