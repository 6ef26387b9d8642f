import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { FAILURE_MESSAGES } from '@/infrastructure/storage/healthMessages';
import { SPACE } from '@/theme';

import { Banner, type BannerProps } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { MAX_PASTE_BYTES, type CodeFormat } from './codeFormat';
import { readCode } from './readCode';

const NOTHING_PASTED = {
  message: 'Nothing to paste',
  detail: 'Copy the code first, or paste it into the field yourself.',
};

interface CodeImportProps<T> {
  label: string;
  format: CodeFormat<T>;
  draft: StoreApi<{ text: string }>;
  /** Resolves to what to tell the user, or to null if the change could not be stored. */
  onImport(content: T): Promise<BannerProps | null>;
}

export function CodeImport<T>({ label, format, draft, onImport }: CodeImportProps<T>) {
  const { text } = useStore(draft);
  const [notice, setNotice] = useState<BannerProps>();

  function change(next: string) {
    setNotice(undefined);
    // Just past the limit: enough to be refused, and not so much that laying it out stalls the screen.
    draft.setState({ text: next.slice(0, MAX_PASTE_BYTES + 1) });
  }

  async function paste() {
    const pasted = await getStringAsync().catch(() => '');
    if (pasted) change(pasted);
    else setNotice(NOTHING_PASTED);
  }

  async function submit() {
    const reading = readCode(format, text);
    if (reading.hint !== undefined)
      return setNotice({ message: 'Code not recognized', detail: reading.hint });
    const outcome = await onImport(reading.value);
    if (outcome) draft.setState({ text: '' });
    setNotice(outcome ?? FAILURE_MESSAGES.failed);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={label}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        placeholder="Paste it here"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
      />
      {notice && <Banner {...notice} />}
      <View style={styles.buttons}>
        <Button kind="secondary" icon={ClipboardPaste} label="Paste" onPress={paste} style={styles.button} />
        <Button label="Import" onPress={submit} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
