export { AppRoot as default } from '@/screens/root/app-root';
