import { useRef } from 'react';

import { newId } from '@/src/platform/ids';

/**
 * Adds an id to what a form sends. A retry gets the same one, and so adds nothing twice. Changed
 * values get a new one, as the server would answer the old id with the old values.
 */
export function useOnceId(): <Values extends object>(values: Values) => Values & { id: string } {
    const last = useRef({ json: '', id: '' });
    return (values) => {
        const json = JSON.stringify(values);
        if (json !== last.current.json) last.current = { json, id: newId() };
        return { ...values, id: last.current.id };
    };
}
