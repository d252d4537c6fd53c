import { dictionary } from '@zxcvbn-ts/language-common';

import { newPasswordField, usernameKey } from '@/src/domain/contract/credentials';
import { firstProblem } from '@/src/domain/contract/fields';

import { invalid } from '../../http/refusal';

const ADVICE = 'Try three words that do not belong together.';

// The library's list leaves out repeats and runs.
const REPEAT = /^(.{0,4})\1+$/su;
const RUNS = '01234567890 abcdefghijklmnopqrstuvwxyz';

const squeeze = (text: string): string => usernameKey(text).replace(/\s/g, '');

function isCommon(password: string): boolean {
    const bothWays = [password, [...password].reverse().join('')];
    return (
        REPEAT.test(password) ||
        bothWays.some((text) => RUNS.includes(text) || dictionary['passwords-common'].includes(text))
    );
}

/** Applies to a password only as it is chosen, so one that is already set keeps working. */
export function checkNewPassword(password: string, username: string): void {
    const { error } = newPasswordField.safeParse(password);
    if (error) throw invalid('password', firstProblem(error).message);
    if (squeeze(password) === squeeze(username)) throw invalid('password', `That is your username. ${ADVICE}`);
    if (isCommon(squeeze(password))) throw invalid('password', `That one is too easy to guess. ${ADVICE}`);
}
