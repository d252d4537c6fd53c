export { default } from '@/src/modules/milestones/screens/OwnMilestoneScreen';
