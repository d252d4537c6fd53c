export { default } from '@/src/modules/auth/screens/KeptLogScreen';
