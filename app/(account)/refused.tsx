export { default } from '@/src/modules/trouble/screens/RefusedScreen';
