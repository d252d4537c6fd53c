import type { ReactElement } from 'react';

import { useAccountState } from '@/src/db/store/hooks';
import { selectTimer } from '@/src/db/timer/timer';

import { StartedTimer } from '../components/StartedTimer';
import { TimerSetUp } from '../components/TimerSetUp';

export default function TimerScreen(): ReactElement {
    const timer = useAccountState(selectTimer);
    return timer ? <StartedTimer timer={timer} /> : <TimerSetUp />;
}
