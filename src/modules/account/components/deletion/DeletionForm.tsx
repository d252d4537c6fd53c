import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { accountCalls } from '@/src/api/accountCalls';
import { isRefusal } from '@/src/api/errors';
import { selectProfileIfAny } from '@/src/db/profile/profile';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { DELETE_WORD } from '@/src/domain/contract/account';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Banner } from '@/src/modules/core/components/Banner';
import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { PasswordField } from '@/src/modules/core/components/FormField';
import { Panel } from '@/src/modules/core/components/Panel';
import { TextField } from '@/src/modules/core/components/TextField';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { ExportGroup } from '@/src/modules/shared/export/ExportGroup';
import { OperatorContact } from '@/src/modules/shared/operator/OperatorContact';

import { TaughtGroups } from './TaughtGroups';
import { WhatGoes } from './WhatGoes';
import { useDeletion } from '../../hooks/useDeletion';

/** The device acts on whatever the server answers to this call. */
function InDoubt(): ReactElement {
    const { t } = useTranslation();
    const { account } = useSession();
    const [run, busy] = useTask();
    const check = (): Promise<unknown> =>
        account.call(accountCalls.overview()).catch((error) => {
            if (!isRefusal(error, 401)) throw error;
        });
    return (
        <EmptyBox
            icon="hourglass-half"
            message={t('account.deletion.unknown.title')}
            hint={t('account.deletion.unknown.hint')}
        >
            <ActionButton label={t('account.deletion.unknown.check')} busy={busy} onPress={() => run(check)} />
        </EmptyBox>
    );
}

export function DeletionForm({ onKeep }: { onKeep(): void }): ReactElement {
    const { t } = useTranslation();
    const { username } = useSession();
    const firstName = useAccountState((state) => selectProfileIfAny(state)?.firstName);
    const deletion = useDeletion();
    const { overview, loadProblem, problem, groupsConfirmed, secretNeeded, busy } = deletion;
    const [typed, setTyped] = useState('');
    const wordTyped = typed.replace(/\s/g, '').toUpperCase() === DELETE_WORD;
    const { control } = useForm({ defaultValues: { secret: '' } });
    const secret = useWatch({ control, name: 'secret' });
    const secretProblem = problem === 'notProven' || problem === 'passwordNeeded' ? problem : undefined;
    const blocker = secretProblem ? undefined : overview ? problem : loadProblem;

    if (deletion.inDoubt) return <InDoubt />;
    return (
        <>
            <FailureBanner message={deletion.fellThrough ? t('account.deletion.notDeleted.banner') : undefined} />
            {loadProblem && !problem && (
                <>
                    <Banner icon="wifi" message={t(`account.deletion.outcomes.${loadProblem}`)} />
                    <ActionButton look="outline" label={t('common.retry')} onPress={deletion.reload} />
                </>
            )}
            <Panel>
                <AppText variant="heading">{t('account.deletion.heading', { username })}</AppText>
                <AppText>
                    {firstName !== undefined && `${t('account.deletion.owner', { firstName })} `}
                    {t('account.deletion.warning')}
                </AppText>
            </Panel>
            <WhatGoes onServer={overview?.counts} />
            {firstName !== undefined && <ExportGroup title={t('account.deletion.copyFirst')} />}
            <TaughtGroups
                groups={overview?.taughtGroups ?? []}
                confirmed={groupsConfirmed}
                onChange={deletion.confirmGroups}
            />
            <Panel>
                <TextField
                    label={t('account.deletion.typeWord', { word: DELETE_WORD })}
                    value={typed}
                    onChangeText={setTyped}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="done"
                    error={wordTyped && !groupsConfirmed ? t('account.deletion.groups.unconfirmed') : undefined}
                />
                {secretNeeded && (
                    <PasswordField
                        control={control}
                        name="secret"
                        label={t('account.deletion.secret')}
                        hint={t('account.deletion.secretHint')}
                        error={secretProblem && t(`account.deletion.outcomes.${secretProblem}`)}
                        autoComplete="off"
                        enterKeyHint="done"
                    />
                )}
                <FailureBanner
                    message={blocker && (wordTyped || problem) ? t(`account.deletion.outcomes.${blocker}`) : undefined}
                />
                <ActionButton
                    look="danger"
                    icon="trash"
                    label={t(busy ? 'account.deletion.working' : 'account.deletion.submit')}
                    busy={busy}
                    disabled={!wordTyped || !groupsConfirmed || !overview || (secretNeeded && !secret)}
                    onPress={() => deletion.submit(secret)}
                />
                <ActionButton look="quiet" label={t('account.deletion.keep')} disabled={busy} onPress={onKeep} />
            </Panel>
            {secretNeeded && (
                <OperatorContact title={t('account.deletion.forgot')} footnote={t('account.deletion.forgotHelp')} />
            )}
        </>
    );
}
