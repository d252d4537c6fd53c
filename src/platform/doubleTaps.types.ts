import type { GestureResponderEvent } from 'react-native';

/** A tap this soon after another, and this many points from it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 400, reach: 24 };

/**
 * Says whether to act on a tap. The second half of a double tap counts only on the control that took the first,
 * and never on what has appeared in its place. `control` changes whenever the control or its purpose does.
 */
export type AdmitTap = (event: GestureResponderEvent | undefined, control: string) => boolean;
