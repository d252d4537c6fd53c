export { default } from '@/src/modules/timer/screens/TimerScreen';
