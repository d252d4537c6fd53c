import type { ReactElement } from 'react';

import { useAccountState } from '@/src/db/hooks';
import { selectTimer } from '@/src/db/timer';

import { StartedTimer } from '../components/StartedTimer';
import { TimerSetUp } from '../components/TimerSetUp';

export default function TimerScreen(): ReactElement {
    const timer = useAccountState(selectTimer);
    return timer ? <StartedTimer timer={timer} /> : <TimerSetUp />;
}
