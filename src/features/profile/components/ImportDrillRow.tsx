import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { DrillImport } from '@/features/drills';
import { Dialog } from '@/shared/ui/Dialog';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';

const TITLE = 'Import drill code';

export function ImportDrillRow() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        leading={<Tile icon={Download} />}
        title={TITLE}
        meta="Add a drill from your coach"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={TITLE} closeLabel="Close" onClose={() => setOpen(false)}>
          <DrillImport />
        </Dialog>
      )}
    </>
  );
}
