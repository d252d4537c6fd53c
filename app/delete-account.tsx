export { default } from '@/src/modules/account/screens/DeleteAccountScreen';
