import { type AdmitTap, DOUBLE_TAP } from './doubleTaps.types';

let last: { control: string; x: number; y: number; at: number } | undefined;

export const admitTap: AdmitTap = (event, control) => {
    // A keyboard or a screen reader presses no place.
    if (event?.nativeEvent?.pageX === undefined) return true;
    // The touch's own time, since a slow screen holds its handler back.
    const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
    const stray =
        last !== undefined &&
        last.control !== control &&
        at - last.at < DOUBLE_TAP.ms &&
        Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP.reach;
    if (!stray) last = { control, x, y, at };
    return !stray;
};
