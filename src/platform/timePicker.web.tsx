import type { ReactElement } from 'react';

import { gap, radius, typeface } from '@/src/constants/metrics';
import { PALETTES } from '@/src/constants/palette';

import type { TimeDialog, TimeInputProps } from './timePicker.types';

export const timeDialog: TimeDialog = undefined;

/** The browser's time field, which on a phone opens the system's picker. */
export function TimeInput({ label, time, onChange, scheme }: TimeInputProps): ReactElement {
    const palette = PALETTES[scheme];
    return (
        <input
            type="time"
            aria-label={label}
            defaultValue={time}
            onChange={({ target }) => onChange(target.value || null)}
            style={{
                colorScheme: scheme,
                color: palette.ink,
                background: palette.surface,
                border: `1px solid ${palette.controlOutline}`,
                borderRadius: radius.control,
                padding: gap.snug,
                font: `24px ${typeface.medium}`,
            }}
        />
    );
}
