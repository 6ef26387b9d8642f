export { RootLayout as default } from '@/routes/RootLayout';
