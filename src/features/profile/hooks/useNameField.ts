import { DISPLAY_NAME_RULE } from '@/features/coach';
import { updateProfile, useProfile } from '@/features/settings';
import { createDraft } from '@/shared/hooks/createDraft';

/** Null while the field shows the saved name. */
const useDraft = createDraft({ typed: null as string | null });
const setTyped = (typed: string | null) => useDraft.setState({ typed });

/** Saves as it is typed: on a phone, tapping a button does not leave the field. Emptying it removes the name. */
function onChangeText(text: string) {
  setTyped(text);
  const displayName = text.trim() ? DISPLAY_NAME_RULE(text).value : null;
  if (displayName !== undefined) updateProfile({ displayName });
}

/** The display name as typed, checked, and the props of a field that edits it. */
export function useNameField() {
  const { displayName } = useProfile();
  const text = useDraft().typed ?? displayName ?? '';
  const name = DISPLAY_NAME_RULE(text);
  const error = text.trim() ? name.error : undefined;
  const field = {
    value: text,
    error,
    onChangeText,
    onBlur: () => setTyped(error ? text : null),
    autoCapitalize: 'words',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;
  return { name, field };
}
