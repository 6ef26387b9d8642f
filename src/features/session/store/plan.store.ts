import { createStore } from 'zustand/vanilla';

import type { SessionPlan } from '@/features/journal';

/**
 * Setup leaves a plan here once the camera is allowed, and Session takes it. A link or a reload brings no plan,
 * so it cannot start the camera.
 */
export const allowedPlan = createStore<SessionPlan | null>(() => null);
