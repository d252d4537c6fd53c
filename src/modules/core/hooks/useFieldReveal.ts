import { createContext, type RefObject, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { gap } from '@/src/constants/metrics';

/** A field passes itself here when it takes the focus, and null when it loses it. */
export const RevealContext = createContext<(field: View | null) => void>(() => undefined);

interface FieldReveal {
    scrollRef: RefObject<ScrollView | null>;
    contentRef: RefObject<View | null>;
    scrollProps: ScrollViewProps;
    reveal(field: View | null): void;
}

/** Keeps the focused field, with its label and error, in view as the keyboard shrinks the page. */
export function useFieldReveal(): FieldReveal {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const view = useRef({ field: null as View | null, height: 0, offset: 0 });

    return useMemo(() => {
        function scrollToField(): void {
            const { field, height, offset } = view.current;
            if (!field || !contentRef.current) return;
            field.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
                const y = Math.min(top, top + fieldHeight + gap.small - height);
                if (y > offset) scrollRef.current?.scrollTo({ y });
            });
        }
        return {
            scrollRef,
            contentRef,
            scrollProps: {
                scrollEventThrottle: 100,
                onScroll: ({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.y),
                onContentSizeChange: scrollToField,
                onLayout({ nativeEvent }) {
                    view.current.height = nativeEvent.layout.height;
                    scrollToField();
                },
            },
            reveal(field) {
                view.current.field = field;
                scrollToField();
            },
        };
    }, []);
}
