export { NotFoundScreen as default } from '@/routes/navigation/NotFoundScreen';
