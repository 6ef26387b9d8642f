import { StyleSheet, View } from 'react-native';

import { DRILL_CODE, DRILL_RULES, type DrillPlan } from '@/features/drills';
import { KICK_TYPE_OPTIONS, type KickType } from '@/features/kick';
import { createDraft } from '@/shared/hooks/createDraft';
import { typedNumber } from '@/shared/rules/typedNumber';
import { Button } from '@/shared/ui/Button';
import { Choice } from '@/shared/ui/Choice';
import { TextField } from '@/shared/ui/TextField';
import { SPACE } from '@/theme';

const useDraft = createDraft({
  name: '',
  kickType: 'front_snap' as KickType,
  targetCount: '10',
  minScore: '60',
  showErrors: false,
});
const edit = useDraft.setState;

export function DrillEditor({ onCreate }: { onCreate(plan: DrillPlan): void }) {
  const draft = useDraft();
  const typed = {
    ...draft,
    targetCount: typedNumber(draft.targetCount),
    minScore: typedNumber(draft.minScore),
  };

  const field = (key: 'name' | 'targetCount' | 'minScore') => ({
    value: draft[key],
    error: draft.showErrors ? DRILL_RULES[key](typed[key]).error : undefined,
    onChangeText: (text: string) => edit({ [key]: text }),
    returnKeyType: 'done' as const,
  });

  function create() {
    const plan = DRILL_CODE.rule(typed).value;
    if (!plan) return edit({ showErrors: true });
    edit({ name: '', showErrors: false });
    onCreate(plan);
  }

  return (
    <View style={styles.form}>
      <TextField label="Drill name" {...field('name')} />
      <Choice
        label="Kick type"
        options={KICK_TYPE_OPTIONS}
        value={draft.kickType}
        onChange={(kickType) => edit({ kickType })}
      />
      <View style={styles.numbers}>
        <View style={styles.number}>
          <TextField
            label="Number of kicks"
            inputMode="numeric"
            selectTextOnFocus
            {...field('targetCount')}
          />
        </View>
        <View style={styles.number}>
          <TextField label="Minimum score" inputMode="numeric" selectTextOnFocus {...field('minScore')} />
        </View>
      </View>
      <Button label="Create and copy code" onPress={create} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  numbers: { flexDirection: 'row', gap: SPACE.md },
  number: { flex: 1 },
});
