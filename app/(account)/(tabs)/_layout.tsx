export { default } from '@/src/modules/shell/TabBar';
