import { CodeImport } from '@/shared/codes/CodeImport';
import { createDraft } from '@/shared/hooks/createDraft';

import { DRILL_CODE } from '../domain/drillCode';
import { importDrill } from '../services/importDrill';

const useDraft = createDraft({ text: '' });
const setText = (text: string) => useDraft.setState({ text });

export function DrillImport() {
  const { text } = useDraft();
  return (
    <CodeImport
      label="Drill code"
      format={DRILL_CODE}
      text={text}
      onChangeText={setText}
      onImport={importDrill}
    />
  );
}
