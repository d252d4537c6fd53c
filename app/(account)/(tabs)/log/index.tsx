export { default } from '@/src/modules/log/screens/LogScreen';
