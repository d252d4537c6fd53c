import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import {
    type Board,
    BOARD_SIZE,
    DAYS_BEFORE_SIGN_UP,
    type BoardName,
    type BoardPlace,
} from '@/src/domain/contract/boards';
import { isYoungDrummer, MAX_POINTS_AGE } from '@/src/domain/profile/profile';
import { MAX_DAILY_POINTS } from '@/src/domain/trainer/points';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { Figure } from '@/src/modules/core/components/Figure';
import { Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { numberText } from '@/src/modules/core/utils/formatting';

export const measureOf = (name: BoardName): 'days' | 'points' => (name === 'worldwide' ? 'days' : 'points');

function Place({ rank, firstName, value, isMe }: BoardPlace): ReactElement {
    const { t } = useTranslation();
    const { accentWash } = usePalette();
    return (
        <View accessible testID="place" style={isMe && { backgroundColor: accentWash }}>
            <ListRow
                leading={
                    <AppText variant="strong" tone="accent" centered style={styles.rank}>
                        {rank}
                    </AppText>
                }
                title={isMe ? t('groups.you', { name: firstName }) : firstName}
                value={numberText(value)}
            />
        </View>
    );
}

export function Standings({ name, board }: { name: BoardName; board: Board }): ReactElement {
    const { t } = useTranslation();
    const { rows, me, year, ageGroup } = board;
    const measure = measureOf(name);
    const heading = t(`boards.headings.${name}`, { year, ages: ageGroup && t(`boards.ages.${ageGroup}`) });
    const { birthYear } = useAccountState(selectProfile);
    const earns = isYoungDrummer(useAccountState(selectToday), birthYear) || measure === 'days';
    const unranked = earns ? t(`boards.${measure}.unranked`) : t('boards.points.tooOld', { age: MAX_POINTS_AGE });
    const counts = t(`boards.${measure}.counts`, { most: MAX_DAILY_POINTS, days: DAYS_BEFORE_SIGN_UP });
    if (rows.length === 0) {
        return <EmptyBox icon="trophy" message={t('boards.empty')} hint={`${unranked} ${counts}`} />;
    }
    return (
        <>
            {me ? (
                <Panel>
                    <Line>
                        <Figure label={t('boards.rank')} value={numberText(me.rank)} testID="my-rank" />
                        <Figure label={t(`boards.${measure}.value`)} value={numberText(me.value)} testID="my-value" />
                    </Line>
                </Panel>
            ) : (
                <Banner icon="info-circle" message={unranked} />
            )}
            <RowGroup title={heading} footnote={`${counts} ${t('boards.footnote', { size: BOARD_SIZE })}`}>
                {rows.map((place, index) => (
                    <Place key={index} {...place} />
                ))}
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({ rank: { minWidth: 24 } });
