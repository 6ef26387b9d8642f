import { CodeImport } from '@/shared/codes/CodeImport';
import { createDraft } from '@/shared/hooks/createDraft';

import { DRILL_CODE } from '../domain/drillCode';
import { importDrill } from '../services/importDrill';

const draft = createDraft({ text: '' });

export function DrillImport() {
  return <CodeImport label="Drill code" format={DRILL_CODE} draft={draft} onImport={importDrill} />;
}
