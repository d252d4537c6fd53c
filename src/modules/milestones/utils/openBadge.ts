import { router } from 'expo-router';

import type { Badge } from '@/src/domain/milestones/badges';

export function openBadge({ id }: Badge): void {
    router.navigate({ pathname: '/milestones/[id]', params: { id } });
}
