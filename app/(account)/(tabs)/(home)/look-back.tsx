export { default } from '@/src/modules/milestones/screens/LookBackScreen';
