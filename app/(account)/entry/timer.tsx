export { default } from '@/src/modules/log/screens/TimerEntryScreen';
