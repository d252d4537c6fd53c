import { router } from 'expo-router';

import type { Period } from '@/src/domain/lookBack/periods';

/** Opens a derived milestone, earned or not, or one of the drummer's own. */
export function openMilestone({ id }: { id: string }): void {
    router.navigate({ pathname: '/milestones/[id]', params: { id } });
}

export function openLookBack(period: Period): void {
    router.navigate({ pathname: '/look-back', params: { period } });
}

export function openOwnMilestoneForm(id = 'new'): void {
    router.navigate({ pathname: '/own-milestone/[id]', params: { id } });
}
