export { default } from '@/src/modules/challenges/screens/NewChallengeScreen';
