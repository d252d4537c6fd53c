import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { boardCall } from '@/src/api/groupCalls';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { BOARD_NAMES, type BoardName, canViewBoard } from '@/src/domain/contract/boards';
import { isYoungDrummer } from '@/src/domain/profile/profile';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Segments } from '@/src/modules/core/components/Segments';
import { ServerData, ServerPage } from '@/src/modules/shared/remote/ServerData';

import { measureOf, Standings } from '../components/Standings';

export default function BoardsScreen(): ReactElement {
    const { t } = useTranslation();
    const profile = useAccountState(selectProfile);
    const today = useAccountState(selectToday);
    const [chosen, setChosen] = useState<BoardName>();
    const isOpen = (board: BoardName): boolean => canViewBoard(board, profile, today);
    // A board is offered if it is open, or if a switch in Settings would open it.
    const offered = BOARD_NAMES.filter(
        (board) => board === 'worldwide' || isYoungDrummer(today, profile.birthYear) || isOpen(board),
    );
    const name = offered.find((board) => board === chosen) ?? offered.find(isOpen) ?? offered[0];
    const measure = measureOf(name);

    return (
        <ServerPage title={t('boards.title')}>
            {offered.length > 1 && (
                <Segments
                    options={offered.map((value) => ({ value, label: t(`boards.names.${value}`) }))}
                    value={name}
                    onChange={(next) => setChosen(next)}
                />
            )}
            {isOpen(name) ? (
                <ServerData call={boardCall(name)}>{(board) => <Standings name={name} board={board} />}</ServerData>
            ) : (
                <EmptyBox icon="trophy" message={t(`boards.${measure}.off`)} hint={t(`boards.${measure}.offHint`)}>
                    <ActionButton
                        look="outline"
                        label={t('boards.openSettings')}
                        onPress={() => router.navigate('/settings')}
                    />
                </EmptyBox>
            )}
        </ServerPage>
    );
}
