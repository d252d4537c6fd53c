export { default } from '@/src/modules/core/components/NotFoundScreen';
