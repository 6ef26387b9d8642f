export { StudentScreen as default } from '@/features/coach';
