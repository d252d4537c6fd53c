import { type AdmitTap, DOUBLE_TAP } from './doubleTaps.types';

// A stray click in a browser would also follow links and focus fields, so a clear shield over the spot takes it.

const purposeOf = (control: HTMLElement): string | null => control.getAttribute('aria-label') ?? control.textContent;

/** Covers only the part of the control that is near the click, which leaves its neighbours free. */
function shieldOver(control: HTMLElement, { clientX, clientY }: MouseEvent): HTMLElement {
    const box = control.getBoundingClientRect();
    const left = Math.max(box.left, clientX - DOUBLE_TAP.reach);
    const top = Math.max(box.top, clientY - DOUBLE_TAP.reach);
    const width = Math.min(box.right, clientX + DOUBLE_TAP.reach) - left;
    const height = Math.min(box.bottom, clientY + DOUBLE_TAP.reach) - top;
    const shield = document.createElement('div');
    shield.style.cssText = `position: fixed; z-index: 10000; cursor: pointer; touch-action: manipulation;
        -webkit-tap-highlight-color: transparent; left: ${left}px; top: ${top}px; width: ${width}px; height: ${height}px`;
    return document.body.appendChild(shield);
}

export const admitTap: AdmitTap = (event) => {
    const click: unknown = event?.nativeEvent;
    const control: unknown = event?.currentTarget;
    // A keyboard, a screen reader and the shield itself click no place.
    if (!(click instanceof MouseEvent && click.detail > 0 && control instanceof HTMLElement)) return true;

    const purpose = purposeOf(control);
    const shield = shieldOver(control, click);
    // An animation starts with the next frame, so a slow screen does not use the time up as it would a timer's.
    const life = shield.animate(null, DOUBLE_TAP.ms);
    life.onfinish = () => shield.remove();
    shield.onpointerdown = () => (life.currentTime = 0);
    // Leaves the focus where it is.
    shield.onmousedown = (press) => press.preventDefault();
    shield.onclick = ({ clientX, clientY }) => {
        const [, beneath] = document.elementsFromPoint(clientX, clientY);
        if (control.contains(beneath) && purposeOf(control) === purpose) control.click();
    };
    return true;
};
