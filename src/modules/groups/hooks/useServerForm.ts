import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import type { Call } from '@/src/api/transport';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';
import { useOnceId } from '@/src/modules/core/hooks/useOnceId';
import { type SchemaForm, useSchemaForm } from '@/src/modules/core/hooks/useSchemaForm';
import { toastDone } from '@/src/modules/core/utils/toasts';

/** A form that adds one thing on the server, however often it is sent. `reply` is there once it has. */
export function useServerForm<Values extends FieldValues, Output extends object, Reply>(
    schema: z.ZodType<Output, Values>,
    defaultValues: DefaultValues<Values>,
    toCall: (values: Output) => Call<Reply>,
    doneMessage: string,
): SchemaForm<Values, Output> & { reply?: Reply } {
    const dispatch = useAccountDispatch();
    const withId = useOnceId();
    const [reply, setReply] = useState<Reply>();
    const form = useSchemaForm(schema, defaultValues, async (values) => {
        setReply(await dispatch(changeServer(toCall(withId(values)))));
        toastDone(doneMessage);
    });
    return { ...form, reply };
}
