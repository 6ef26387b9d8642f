import { router } from 'expo-router';

import type { Kick } from '@/features/journal';

export function openReplay(kick: Kick): void {
  router.push({ pathname: '/replay/[kickId]', params: { kickId: kick.id } });
}
