import { changeSettings } from '@/src/db/profile/profile';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { ProfileSettings } from '@/src/domain/profile/profile';
import { toastFailure } from '@/src/modules/core/utils/toasts';

/** For a switch, which shows its own result: only a failure needs saying. */
export function useSettingChange(): (settings: Partial<ProfileSettings>) => void {
    const dispatch = useAccountDispatch();
    return (settings) => void dispatch(changeSettings(settings)).catch(toastFailure);
}
