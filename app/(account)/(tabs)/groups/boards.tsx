export { default } from '@/src/modules/boards/screens/BoardsScreen';
