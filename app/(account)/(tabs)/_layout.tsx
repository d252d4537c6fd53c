export { default } from '@/src/modules/shell/AppTabs';
