import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import {
  addDrill,
  describeDrill,
  DRILL_CODE,
  removeDrill,
  useStoredDrills,
  type DrillPlan,
} from '@/features/drills';
import { CodeDialog } from '@/shared/codes/CodeDialog';
import { copyCode, type CopiedCode } from '@/shared/codes/copyCode';
import { writeCode } from '@/shared/codes/writeCode';
import { IconButton } from '@/shared/ui/IconButton';
import { RemoveButton } from '@/shared/ui/RemoveButton';
import { Row } from '@/shared/ui/Row';
import { Section } from '@/shared/ui/Section';
import { Typography } from '@/shared/ui/Typography';

import { DrillEditor } from './DrillEditor';

export function DrillsPanel() {
  const drills = useStoredDrills('own');
  const [shown, setShown] = useState<CopiedCode>();

  const copy = (plan: DrillPlan) => void copyCode(writeCode(DRILL_CODE, plan)).then(setShown);

  function create(plan: DrillPlan) {
    copy(plan);
    void addDrill(plan, 'own');
  }

  return (
    <>
      <DrillEditor onCreate={create} />
      <Section title="Your drills">
        <Typography color="secondary">
          {drills.length
            ? 'To train one yourself, import its code in Profile.'
            : 'Drills that you create stay here, so you can copy their codes again.'}
        </Typography>
        {drills.map((drill) => (
          <Row
            key={drill.id}
            title={drill.name}
            meta={describeDrill(drill)}
            action={
              <>
                <IconButton
                  icon={Copy}
                  color="brand"
                  label={`Copy code for ${drill.name}`}
                  onPress={() => copy(drill)}
                />
                <RemoveButton
                  name={drill.name}
                  consequence="Students who have its code can still train it."
                  onRemove={() => removeDrill(drill.id)}
                />
              </>
            }
          />
        ))}
      </Section>
      {shown && (
        <CodeDialog
          {...shown}
          message="Send it to your students. They add it in Profile, under Import drill code."
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  );
}
