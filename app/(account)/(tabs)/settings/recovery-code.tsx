export { default } from '@/src/modules/auth/screens/NewRecoveryCodeScreen';
