export { PageStack as default } from '@/src/modules/shell/PageStack';

export const unstable_settings = { anchor: 'index' };
