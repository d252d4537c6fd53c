export function CelebrationHost(): null {
    return null;
}
