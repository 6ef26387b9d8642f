import { router } from 'expo-router';

export function openReplay(kick: { id: string }): void {
  router.push({ pathname: '/replay/[kickId]', params: { kickId: kick.id } });
}
