export { MainStack as default } from '@/routes/navigation/MainStack';
