import type { ReactElement } from 'react';

import LogScreen from '@/src/modules/log/screens/LogScreen';
import { PiecesView } from '@/src/modules/pieces/components/PiecesView';

const piecesView = (): ReactElement => <PiecesView />;

export default function LogRoute(): ReactElement {
    return <LogScreen piecesView={piecesView} />;
}
