export { default } from '@/src/modules/groups/screens/NewCheerScreen';
