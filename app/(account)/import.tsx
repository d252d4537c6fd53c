export { default } from '@/src/modules/account/screens/ImportScreen';
