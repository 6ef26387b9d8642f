export { MainTabs as default } from '@/routes/navigation/MainTabs';
