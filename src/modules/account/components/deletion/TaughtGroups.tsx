import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaughtGroup } from '@/src/domain/contract/account';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';

interface TaughtGroupsProps {
    groups: readonly TaughtGroup[];
    confirmed: boolean;
    onChange(confirmed: boolean): void;
}

export function TaughtGroups({ groups, confirmed, onChange }: TaughtGroupsProps): ReactElement | null {
    const { t } = useTranslation();
    if (groups.length === 0) return null;
    return (
        <RowGroup title={t('account.deletion.groups.title')} footnote={t('account.deletion.groups.footnote')}>
            {groups.map(({ id, name, memberCount }) => (
                <ListRow
                    key={id}
                    icon="users"
                    title={name}
                    detail={t('account.deletion.groups.members', { count: memberCount })}
                />
            ))}
            <SwitchRow
                icon="trash"
                title={t('account.deletion.groups.confirm', { count: groups.length })}
                on={confirmed}
                onChange={onChange}
            />
        </RowGroup>
    );
}
