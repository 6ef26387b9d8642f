import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useStore } from 'zustand';

import { describeUnreadable, FAILURE_MESSAGES } from '@/infrastructure/storage/healthMessages';
import { vault } from '@/infrastructure/storage/vault';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

/** Says what could not be saved or read, and nothing when all is well. Every screen that writes shows it. */
export function StorageNotice() {
  const { failure, unreadable } = useStore(vault.health);
  const damage = describeUnreadable(Object.values(unreadable));
  return (
    <>
      {failure && (
        <Banner
          {...FAILURE_MESSAGES[failure]}
          action={<IconButton icon={RotateCw} label="Try saving again" onPress={vault.flush} />}
        />
      )}
      {damage && <Banner {...damage} />}
    </>
  );
}
