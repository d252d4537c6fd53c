export { default } from '@/src/modules/pieces/screens/ItemScreen';
