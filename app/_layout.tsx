export { default } from '@/src/modules/core/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/src/modules/core/shell/CrashScreen';
