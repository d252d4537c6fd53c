export { default } from '@/src/modules/core/shell/NotFoundScreen';
