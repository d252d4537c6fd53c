export { default } from '@/src/modules/trainer/screens/ExerciseScreen';
