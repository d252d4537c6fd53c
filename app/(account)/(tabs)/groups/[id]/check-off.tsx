export { default } from '@/src/modules/groups/screens/CheckOffScreen';
