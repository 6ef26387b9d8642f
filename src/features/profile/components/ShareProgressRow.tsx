import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { CodeDialog } from '@/shared/codes/CodeDialog';
import type { CopiedCode } from '@/shared/codes/copyCode';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { Row } from '@/shared/ui/Row';
import { TextField } from '@/shared/ui/TextField';
import { Tile } from '@/shared/ui/Tile';

import { useNameField } from '../hooks/useNameField';
import { shareProgress } from '../services/shareProgress';

export function ShareProgressRow() {
  const { name, field } = useNameField();
  const [askingName, setAskingName] = useState(false);
  const [shown, setShown] = useState<CopiedCode>();

  async function share() {
    if (name.value === undefined) return setAskingName(true);
    setShown(await shareProgress(name.value));
    // Only now: on iOS the share sheet stands on the dialog, and would close with it.
    setAskingName(false);
  }

  return (
    <>
      <Row
        leading={<Tile icon={Share2} />}
        title="Share my progress"
        meta="Send your coach a report code"
        onPress={share}
      />
      {askingName && (
        <Dialog
          title="What is your name?"
          message="Your coach files your reports under it, so choose one that no other student uses."
          onClose={() => setAskingName(false)}
        >
          <TextField label="Your name" autoFocus {...field} onSubmitEditing={share} />
          <Button label="Share" disabled={name.value === undefined} onPress={share} />
        </Dialog>
      )}
      {shown && (
        <CodeDialog
          {...shown}
          message="There is no share sheet here, so paste the code into a message to your coach."
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  );
}
