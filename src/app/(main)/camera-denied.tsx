export { CameraDeniedScreen as default } from '@/features/session';
