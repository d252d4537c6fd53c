export { default } from '@/src/modules/transfer/screens/ImportScreen';
