export { default } from '@/src/modules/home/screens/HomeScreen';
