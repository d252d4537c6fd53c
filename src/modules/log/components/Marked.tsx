import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { markTerms } from '@/src/domain/text/search';
import { AppText, type AppTextProps } from '@/src/modules/core/components/AppText';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

interface MarkedProps extends AppTextProps {
    text: string;
    terms: readonly string[];
}

/** Text with the searched words highlighted. */
export function Marked({ text, terms, ...props }: MarkedProps): ReactElement {
    const palette = usePalette();
    if (terms.length === 0) return <AppText {...props}>{text}</AppText>;
    const highlight = { backgroundColor: palette.highlight, color: palette.ink };
    return (
        <AppText {...props}>
            {markTerms(text, terms).map((run, index) =>
                run.found ? (
                    <Text key={index} testID="found" style={highlight}>
                        {run.text}
                    </Text>
                ) : (
                    run.text
                ),
            )}
        </AppText>
    );
}
