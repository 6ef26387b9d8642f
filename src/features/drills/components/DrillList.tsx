import { router } from 'expo-router';

import { RemoveButton } from '@/shared/ui/RemoveButton';
import { Section } from '@/shared/ui/Section';

import type { DrillProgress } from '../domain/drill.types';
import { useDrills } from '../hooks/useDrills';
import { removeDrill } from '../store/drills.store';
import { DrillRow } from './DrillRow';

const GROUPS = [
  { status: 'active', title: 'Active drills' },
  { status: 'done', title: 'Completed drills' },
] as const;

const train = ({ kickType, id }: DrillProgress) =>
  router.push({ pathname: '/setup', params: { kickType, drillId: id } });

/** The user's drills with their progress, and nothing when there are none. An active one opens Setup. */
export function DrillList() {
  const drills = useDrills();
  return GROUPS.map(({ status, title }) => {
    const group = drills.filter((drill) => drill.status === status);
    if (group.length === 0) return null;
    return (
      <Section key={status} title={title}>
        {group.map((drill) => (
          <DrillRow
            key={drill.id}
            drill={drill}
            onPress={status === 'active' ? () => train(drill) : undefined}
            action={
              <RemoveButton
                name={drill.name}
                consequence="Your kicks stay in History. Importing its code again starts the drill from zero."
                onRemove={() => removeDrill(drill.id)}
              />
            }
          />
        ))}
      </Section>
    );
  });
}
