import { useAccountDispatch } from '@/src/db/hooks';
import { changeSettings } from '@/src/db/profile';
import type { ProfileSettings } from '@/src/domain/profile';

import { toastFailure } from '../utils/toasts';

/** For a switch, which shows its own result: only a failure needs saying. */
export function useSettingChange(): (settings: Partial<ProfileSettings>) => void {
    const dispatch = useAccountDispatch();
    return (settings) => void dispatch(changeSettings(settings)).catch(toastFailure);
}
