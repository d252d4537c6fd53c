import type { ReactElement } from 'react';

import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';

export function FileName({ name }: { name: string }): ReactElement {
    return (
        <Line>
            <Glyph name="file-text-o" />
            <Fill>
                <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
                    {name}
                </AppText>
            </Fill>
        </Line>
    );
}
