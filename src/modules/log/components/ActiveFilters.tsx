import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogFilter } from '@/src/db/log/logSearch';
import { Chip } from '@/src/modules/core/components/Chip';
import { Line } from '@/src/modules/core/components/Line';
import { dateText } from '@/src/modules/core/utils/formatting';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

export interface FilterProps {
    filter: LogFilter;
    /** Takes only the parts that change. */
    onChange(change: LogFilter): void;
}

/** A chip for each filter that is set, which clears that one alone. */
export function ActiveFilters({ filter: { item, source, from, to }, onChange }: FilterProps): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const labels: Record<keyof LogFilter, string | undefined> = {
        item: item && itemName(item),
        source: source && t(`common.sources.${source}`),
        from: from && t('log.search.fromDay', { day: dateText(from) }),
        to: to && t('log.search.toDay', { day: dateText(to) }),
    };
    return (
        <Line wrap>
            {Object.entries(labels).flatMap(([name, label]) =>
                label ? (
                    <Chip
                        key={name}
                        icon="times"
                        label={label}
                        aria-label={t('log.search.clearOne', { filter: label })}
                        onPress={() => onChange({ [name]: undefined })}
                    />
                ) : (
                    []
                ),
            )}
        </Line>
    );
}
