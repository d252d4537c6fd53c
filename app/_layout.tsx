export { default } from '@/src/modules/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/src/modules/shell/CrashScreen';
