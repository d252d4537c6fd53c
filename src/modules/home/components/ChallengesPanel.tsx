export function ChallengesPanel(): null {
    return null;
}
