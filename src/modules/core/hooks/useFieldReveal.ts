import { createContext, type RefObject, use, useEffect, useRef, useState } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View } from 'react-native';

import { gap } from '@/src/constants/metrics';

/** Room above an error for the field that it belongs to. */
const FIELD_ROOM = 120;

interface Reveal {
    /** A field passes itself when it takes the focus, and null when it loses it. */
    focus(field: View | null): void;
    /** The errors that are drawn in this scroll view. */
    errors?: Set<HostInstance>;
}

export const RevealContext = createContext<Reveal>({ focus: () => undefined });

// A form's hook runs above the page that scrolls it, so no context can join the two.
const errorRevealers = new Set<() => void>();

/** The ref for an error's view, by which its page can scroll to it. */
export function useErrorRef<Instance extends HostInstance>(shown: boolean): RefObject<Instance | null> {
    const { errors } = use(RevealContext);
    const ref = useRef<Instance>(null);
    useEffect(() => {
        const view = ref.current;
        if (!shown || !view) return;
        errors?.add(view);
        return () => void errors?.delete(view);
    }, [errors, shown]);
    return ref;
}

interface FieldReveal {
    scrollRef: RefObject<ScrollView | null>;
    contentRef: RefObject<View | null>;
    scrollProps: ScrollViewProps;
    reveal: Reveal;
}

interface Extent {
    top: number;
    bottom: number;
}

function createFieldReveal(): FieldReveal & { scrollToError(): void } {
    const scrollRef: FieldReveal['scrollRef'] = { current: null };
    const contentRef: FieldReveal['contentRef'] = { current: null };
    const errors = new Set<HostInstance>();
    let focused: View | null = null;
    let height = 0;
    let offset = 0;

    function measure(view: HostInstance, report: (extent: Extent) => void): void {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_left, top, _width, size) => report({ top, bottom: top + size }));
    }

    function scrollToFocused(): void {
        if (!focused) return;
        measure(focused, ({ top, bottom }) => {
            const y = Math.min(top, bottom + gap.small - height);
            if (y > offset) scrollRef.current?.scrollTo({ y });
        });
    }

    async function scrollToError(): Promise<void> {
        const extents = await Promise.all([...errors].map((view) => new Promise<Extent>((got) => measure(view, got))));
        if (extents.length === 0 || extents.some(({ top, bottom }) => top >= offset && bottom <= offset + height))
            return;
        // Otherwise the error's own arrival would scroll back to the focused field.
        focused = null;
        const [{ top, bottom }] = extents.sort((a, b) => a.top - b.top);
        scrollRef.current?.scrollTo({ y: Math.max(0, top - FIELD_ROOM, bottom + gap.small - height) });
    }

    return {
        scrollRef,
        contentRef,
        scrollToError,
        scrollProps: {
            scrollEventThrottle: 100,
            onScroll({ nativeEvent }) {
                offset = nativeEvent.contentOffset.y;
            },
            onContentSizeChange: scrollToFocused,
            onLayout({ nativeEvent }) {
                height = nativeEvent.layout.height;
                scrollToFocused();
            },
        },
        reveal: {
            errors,
            focus(field) {
                focused = field;
                scrollToFocused();
            },
        },
    };
}

/** Keeps the focused field in view as the keyboard shrinks the page, and shows the error that blocks a submit. */
export function useFieldReveal(): FieldReveal {
    const [fieldReveal] = useState(createFieldReveal);
    const { scrollToError } = fieldReveal;
    useEffect(() => {
        errorRevealers.add(scrollToError);
        return () => void errorRevealers.delete(scrollToError);
    }, [scrollToError]);
    return fieldReveal;
}

/** Call the result when a submit has ended. The first error is scrolled into view, unless one is in view already. */
export function useErrorReveal(): () => void {
    const [submits, setSubmits] = useState(0);
    useEffect(() => {
        if (submits > 0) errorRevealers.forEach((scrollToError) => scrollToError());
    }, [submits]);
    return () => setSubmits((count) => count + 1);
}
