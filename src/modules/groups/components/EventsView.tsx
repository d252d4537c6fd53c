import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { groupCalls } from '@/src/api/groupCalls';
import { gap } from '@/src/constants/metrics';
import { selectReply } from '@/src/db/remote/replies';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import type { GroupEvent } from '@/src/domain/contract/groupFeeds';
import type { GroupDetail } from '@/src/domain/contract/groups';
import { type DateKey, monthStart, toDateKey } from '@/src/domain/dates/calendar';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { type DayMark, MonthCalendar } from '@/src/modules/shared/calendar/MonthCalendar';
import { ServerData } from '@/src/modules/shared/remote/ServerData';
import { localInstant } from '@/src/utils/clockTime';

import { AddAction } from './Additions';
import { RemoveButton } from './AskFirst';
import { eventDays, eventTimeText } from '../utils/when';

/** A month in the viewer's zone, over its events or those of the chosen day. */
export function EventsView({ group }: { group: GroupDetail }): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const [{ month, day }, show] = useState<{ month: DateKey; day?: DateKey }>({ month: today });
    const startOf = (monthsLater: number): number =>
        Math.max(0, localInstant(toDateKey(monthStart(month, monthsLater)), '00:00'));
    const call = groupCalls.events(group.id, { from: startOf(0), to: startOf(1) });
    const held = useAccountState((state) => selectReply(state, call));
    const spans = held?.events.map((event) => ({ event, ...eventDays(event) })) ?? [];
    const teaches = group.role === 'teacher';

    const eventsOn = (date: DateKey): GroupEvent[] =>
        spans.filter(({ first, last }) => first <= date && date <= last).map(({ event }) => event);

    function markFor(date: DateKey): DayMark | undefined {
        const count = eventsOn(date).length;
        return count > 0 ? { ground: 'shade2', description: t('groups.events.count', { count }) } : undefined;
    }

    const list = (events: GroupEvent[]): ReactElement =>
        events.length === 0 ? (
            <EmptyBox icon="calendar-o" message={t(day ? 'groups.events.emptyDay' : 'groups.events.emptyMonth')} />
        ) : (
            <RowGroup>
                {events.map((event) => (
                    <ListRow
                        key={event.id}
                        testID="event"
                        title={event.title}
                        detail={eventTimeText(event, today)}
                        trailing={teaches && <RemoveButton kind="events" item={event} />}
                    />
                ))}
            </RowGroup>
        );

    return (
        <>
            {teaches && (
                <AddAction kind="events" date={day ?? (monthStart(month) === monthStart(today) ? today : month)} />
            )}
            <Panel style={styles.calendar}>
                <MonthCalendar
                    month={month}
                    onMonthChange={(next) => show({ month: next })}
                    chosen={day}
                    onChoose={(date) => show({ month, day: date === day ? undefined : date })}
                    markFor={markFor}
                />
            </Panel>
            <ServerData call={call}>{({ events }) => list(day ? eventsOn(day) : events)}</ServerData>
            {day && <ActionButton look="quiet" label={t('groups.events.wholeMonth')} onPress={() => show({ month })} />}
        </>
    );
}

const styles = StyleSheet.create({ calendar: { padding: gap.tiny } });
