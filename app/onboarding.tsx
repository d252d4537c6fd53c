export { default } from '@/src/modules/onboarding/screens/OnboardingScreen';
