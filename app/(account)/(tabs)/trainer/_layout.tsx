export { PageStack as default } from '@/src/modules/core/shell/PageStack';

export const unstable_settings = { anchor: 'index' };
