import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { networkOf } from './network';
import { rateLimited, Refusal } from './refusal';

// Limits by address are wide enough for a class of 40 behind one router.
const LIMITS = {
    guessesAtNameFromAddress: { allowed: 10, minutes: 15 },
    guessesAtName: { allowed: 100, minutes: 15 },
    guessesFromAddress: { allowed: 400, minutes: 15 },
    signUpsFromAddress: { allowed: 200, minutes: 60 },
    passwordGuessesByUser: { allowed: 10, minutes: 15 },
    codeGuessesByUser: { allowed: 10, minutes: 15 },
    codeGuessesFromAddress: { allowed: 400, minutes: 15 },
    cheersByUser: { allowed: 10, minutes: 1 },
};

type LimitName = keyof typeof LIMITS;

/** The key to count against, for each limit that applies. */
type Keys = Partial<Record<LimitName, string>>;

/** The key of a limit by address starts with that address, which stands for its whole network. */
function keyFor(name: LimitName, keys: Keys): string | undefined {
    return name.endsWith('FromAddress') ? keys[name]?.replace(/^\S+/, networkOf) : keys[name];
}

export interface RateLimits {
    /** Counts one use, or refuses with 429. */
    spend(keys: Keys): Promise<void>;
    /** Runs a guess, which counts only if it is refused. */
    guess<Result>(keys: Keys, attempt: () => Promise<Result>): Promise<Result>;
}

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
    return rateLimited('That was a lot of tries. Wait a few minutes, then try again.', msBeforeNext);
}

/** `scale` multiplies every limit, and 0 switches them off. Each instance counts for itself. */
export function createRateLimits(scale: number): RateLimits {
    const limiters = Object.entries(scale > 0 ? LIMITS : {}).map(([name, { allowed, minutes }]) => ({
        name: name as LimitName,
        limiter: new RateLimiterMemory({ points: Math.ceil(allowed * scale), duration: minutes * 60 }),
    }));

    // Counted first and refunded later, so that guesses sent together cannot slip past.
    async function charge(keys: Keys): Promise<() => Promise<unknown>> {
        const refunds: (() => Promise<unknown>)[] = [];
        const refund = (): Promise<unknown> => Promise.all(refunds.map((undo) => undo()));
        for (const { name, limiter } of limiters) {
            const key = keyFor(name, keys);
            if (key === undefined) continue;
            refunds.push(() => limiter.reward(key));
            await limiter.consume(key).catch(async (state: RateLimiterRes) => {
                await refund();
                throw tooMany(state);
            });
        }
        return refund;
    }

    return {
        spend: async (keys) => void (await charge(keys)),
        async guess(keys, attempt) {
            const refund = await charge(keys);
            let refused = false;
            try {
                return await attempt();
            } catch (error) {
                refused = error instanceof Refusal;
                throw error;
            } finally {
                if (!refused) await refund();
            }
        },
    };
}
