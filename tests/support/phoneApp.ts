import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { Unreachable } from '@/src/api/errors';
import type { Call } from '@/src/api/transport';
import { completeOnboarding } from '@/src/db/profile/profile';
import type { Account } from '@/src/db/session/openAccount';
import { openDevice } from '@/src/db/session/openDevice';
import { realHost } from '@/src/db/session/realHost';
import { rowsWritten } from '@/src/db/store/tables';
import { createProfile, type Onboarding } from '@/src/domain/profile/profile';
import type { RowsByKind } from '@/src/domain/sync/kinds';
import { firstWeekday } from '@/src/platform/locale';

type Replies = Record<string, (call: Call<unknown>) => unknown>;

/** Answers the calls named as 'METHOD /path'. For every other call the phone is offline. */
export function answerCalls(replies: Replies = {}): void {
    realHost.transport = async (call) => {
        const reply = replies[`${call.method} ${call.path.split('?')[0]}`];
        if (!reply) throw new Unreachable();
        return reply(call) as never;
    };
}

interface PhoneSetUp extends Partial<RowsByKind> {
    profile?: Partial<Onboarding>;
    /** Changes the account before the app starts. */
    prepare?(account: Account): unknown;
}

/** Leaves a signed-in, onboarded account in the phone's storage. */
export async function storeAccount({ profile, prepare, ...rows }: PhoneSetUp = {}): Promise<void> {
    const answers = { firstName: 'Sam', birthYear: 1990, dailyGoalMin: 20, timeZone: realHost.timeZone(), ...profile };
    answerCalls({
        'POST /auth/signin': () => ({ token: 'token', userId: 'user', profile: null, serverTime: Date.now() }),
        'PUT /profile': () => ({ ...createProfile('user', answers, Date.now()), firstWeekday: firstWeekday() }),
    });
    const device = await openDevice(realHost);
    await device.signIn({ username: 'sam', password: 'paradiddle' });
    const { account } = device.store.getState().session!;
    await account.store.dispatch(completeOnboarding(answers));
    account.store.dispatch(rowsWritten(rows));
    await prepare?.(account);
    await device.close();
    answerCalls();
}

/** Starts the whole app on what is stored, and waits for `landmark` to appear. */
export async function startApp(landmark: string | RegExp, initialUrl = '/'): Promise<void> {
    renderRouter('./app', { initialUrl });
    await screen.findAllByText(landmark, {}, { timeout: 10_000 });
}

/** Ends the app as the system does: only what had reached the storage is left. */
export async function killApp(): Promise<void> {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await act(async () => {
        screen.unmount();
    });
    await act(() => jest.advanceTimersByTimeAsync(0));
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(stored as [string, string][]);
}

/** Sends the app to the background, or brings it back. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    const listening = calls.filter(([event], at) => event === 'change' && !results[at].value.remove.mock.calls.length);
    AppState.currentState = state;
    await act(async () => listening.forEach(([, listener]) => listener(state)));
}

beforeEach(async () => {
    jest.useRealTimers();
    jest.clearAllMocks();
    AppState.currentState = 'active';
    answerCalls();
    await AsyncStorage.clear();
});
