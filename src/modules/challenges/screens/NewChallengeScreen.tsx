import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startChallenge } from '@/src/db/challenges/challenges';
import { useAccountDispatch } from '@/src/db/store/hooks';
import { challengeFormSchema } from '@/src/domain/contract/challenges';
import { AppText } from '@/src/modules/core/components/AppText';
import { useOnceId } from '@/src/modules/core/hooks/useOnceId';
import { useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { goBack } from '@/src/modules/core/utils/navigation';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { ChallengeFields, STARTING_TERMS } from '@/src/modules/shared/challenges/ChallengeFields';
import { FormPage } from '@/src/modules/shared/remote/FormPage';

export default function NewChallengeScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const withId = useOnceId();
    const form = useSchemaForm(challengeFormSchema, STARTING_TERMS, async (terms) => {
        await dispatch(startChallenge(withId(terms)));
        toastDone(t('challenges.created'));
    });
    return (
        <FormPage
            worksOffline
            title={t('challenges.new')}
            form={form}
            submitLabel={t('challenges.start')}
            onSent={() => goBack('/challenges')}
        >
            <ChallengeFields withPieces control={form.control} />
            <AppText variant="detail">{t('challenges.form.startsToday')}</AppText>
        </FormPage>
    );
}
