import { router } from 'expo-router';

import type { Kick } from '@/features/journal';

export const openKick = ({ id }: Kick) =>
  router.push({ pathname: '/replay/[kickId]', params: { kickId: id } });
