import Layers from 'lucide-react-native/icons/layers-2';

import { KICK_NAMES, type KickType } from '@/features/kick';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';

import type { Comparison } from '../domain/replay.types';

interface CompareSwitchProps {
  kickType: KickType;
  comparison: Comparison | null;
  comparing: boolean;
  onToggle(): void;
}

export function CompareSwitch({ kickType, comparison, comparing, onToggle }: CompareSwitchProps) {
  const name = comparison?.name ?? 'your best';
  return (
    <>
      <Button
        kind="secondary"
        icon={Layers}
        label={comparing && comparison ? 'Stop comparing' : `Compare with ${name}`}
        onPress={onToggle}
      />
      {comparing && !comparison && (
        <Banner
          tone="note"
          message={`Comparing needs another ${KICK_NAMES[kickType].toLowerCase()}`}
          detail="This is your only one so far. Record one more and it appears here as a ghost."
        />
      )}
      {comparing && comparison?.clip === null && (
        <Banner
          message={`The frames of ${name} can't be read`}
          detail="Its scores are still compared below."
        />
      )}
    </>
  );
}
