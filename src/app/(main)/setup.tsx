export { SetupScreen as default } from '@/features/session';
