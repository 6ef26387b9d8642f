import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';

export function DeleteKick({ onDelete }: { onDelete(): void }) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Button kind="danger" icon={Trash} label="Delete kick" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Delete this kick?"
          message="Its score and replay go for good. Your bests, tier and drills are worked out again without it."
          onClose={() => setAsking(false)}
        >
          <Button label="Delete" onPress={confirm} />
        </Dialog>
      )}
    </>
  );
}
