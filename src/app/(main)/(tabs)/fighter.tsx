export { FighterScreen as default } from '@/features/fighter';
