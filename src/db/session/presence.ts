/**
 * Where an account stands on this device. It is stored before the work that it calls for,
 * so a start after a crash can finish that work.
 *
 * - active: signed in. At most one account is.
 * - deleting: signed in, with a deletion asked for and its outcome not yet known.
 * - parked: signed out, with a log kept for its owner.
 * - leaving: signed out, with its data to be erased and its token to be revoked.
 * - deleted: gone from the server, with everything to be erased.
 */
export const PRESENCES = ['active', 'deleting', 'parked', 'leaving', 'deleted'] as const;
export type Presence = (typeof PRESENCES)[number];

/** What Sign-in has to say, if the user did not simply sign out. */
export const NOTICES = ['sessionEnded', 'deleted', 'deletedElsewhere', 'deletedWhileKept'] as const;
export type Notice = (typeof NOTICES)[number];

interface Rule {
    from: readonly (Presence | 'absent')[];
    to: Presence | 'absent';
    /** Left out, the notice stays as it is. */
    notice?: Notice | null;
}

const SIGNED_IN = ['active', 'deleting'] as const;

const RULES = {
    // A sign-in that is cut short is cleared up like a sign-out. A parked log stays parked meanwhile.
    signInBegun: { from: ['absent', 'deleted'], to: 'leaving' },
    signedIn: { from: ['parked', 'leaving'], to: 'active', notice: null },

    signedOut: { from: SIGNED_IN, to: 'leaving', notice: null },
    signedOutKeepingLog: { from: SIGNED_IN, to: 'parked', notice: null },
    sessionEnded: { from: SIGNED_IN, to: 'parked', notice: 'sessionEnded' },
    keptLogGivenUp: { from: ['parked'], to: 'leaving', notice: null },

    deletionAsked: { from: ['active'], to: 'deleting' },
    deletionFailed: { from: ['deleting'], to: 'active' },
    deletedHere: { from: SIGNED_IN, to: 'deleted', notice: 'deleted' },
    deletedElsewhere: { from: ['active'], to: 'deleted', notice: 'deletedElsewhere' },
    deletedWhileKept: { from: ['parked'], to: 'deleted', notice: 'deletedWhileKept' },

    forgotten: { from: ['leaving', 'deleted'], to: 'absent' },
} satisfies Record<string, Rule>;

export type Transition = keyof typeof RULES;

/** Undefined where the transition does not apply, as when another has overtaken it. */
export function ruleFor(transition: Transition, presence: Presence | undefined): Rule | undefined {
    const rule: Rule = RULES[transition];
    return rule.from.includes(presence ?? 'absent') ? rule : undefined;
}

export function isSignedIn(presence: Presence | undefined): boolean {
    return SIGNED_IN.some((signedIn) => signedIn === presence);
}
