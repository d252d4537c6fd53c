import { randomUUID } from 'node:crypto';

import { accountCalls } from '@/src/api/accountCalls';
import { createTransport } from '@/src/api/transport';

import { TestDevice } from '../support/testDevice';

export const NOTE = 'a private marker note';

/** A signed-in phone with one synced entry. */
export async function drummer(server) {
    const username = `user-${randomUUID().slice(0, 8)}`;
    const phone = await new TestDevice(server.url).signIn(username);
    await phone.log({ note: NOTE });
    await phone.account.sync();
    const { userId } = phone.account;
    const { token } = phone.session;
    return {
        phone,
        username,
        userId,
        /** The server's own word: its count of entries, or the code of its refusal. */
        onServer: () =>
            createTransport(server.url)(accountCalls.overview(), token).then(
                ({ counts }) => counts.entries,
                ({ code }) => code,
            ),
        traces: (device = phone) =>
            [userId, username, token, NOTE].filter((text) => JSON.stringify([...device.rows]).includes(text)),
    };
}

export const settings = (phone) => phone.device.store.getState().settings;

/** Runs `act` just before the next DELETE leaves the device. */
export function beforeDelete(phone, act) {
    const { transport } = phone.host;
    phone.host.transport = async (call, token) => {
        if (call.method === 'DELETE') {
            phone.host.transport = transport;
            await act();
        }
        return transport(call, token);
    };
}
