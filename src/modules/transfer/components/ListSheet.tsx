import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Sheet } from '@/src/modules/core/components/Sheet';

const PAGE = 40;

export interface Listing {
    count: number;
    draw(index: number): ReactElement;
}

interface ListSheetProps extends Listing {
    title: string;
    hint: string;
    onClose(): void;
}

/** A list that may have thousands of members, a page at a time. */
export function ListSheet({ title, hint, count, draw, onClose }: ListSheetProps): ReactElement {
    const { t } = useTranslation();
    const [shown, setShown] = useState(PAGE);
    return (
        <Sheet title={title} onClose={onClose}>
            <AppText variant="detail">{hint}</AppText>
            <RowGroup>{Array.from({ length: Math.min(count, shown) }, (_, index) => draw(index))}</RowGroup>
            <ActionButton
                look="outline"
                label={
                    count > shown ? t('transfer.import.showMore', { count: count - shown }) : t('transfer.import.done')
                }
                onPress={count > shown ? () => setShown(shown + PAGE) : onClose}
            />
        </Sheet>
    );
}
