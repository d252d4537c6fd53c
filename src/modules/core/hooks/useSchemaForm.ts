import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
    type DefaultValues,
    type FieldPath,
    type FieldValues,
    useForm,
    useFormState,
    type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { Refusal } from '@/src/api/errors';

import { useErrorReveal } from './useFieldReveal';
import { describeFailure } from '../utils/problems';

export interface SchemaForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
    submit(): Promise<void>;
    busy: boolean;
    /** Why the last submit failed, if no field is to blame. */
    failure?: string;
}

/**
 * A form checked by a domain schema. A second submit while one runs is ignored. If `onValid`
 * throws, the reason appears at the field that the server named or else in `failure`, and
 * what was typed stays. An error that is out of view is scrolled to.
 */
export function useSchemaForm<Values extends FieldValues, Output>(
    schema: z.ZodType<Output, Values>,
    defaultValues: DefaultValues<Values>,
    onValid: (values: Output) => Promise<unknown>,
): SchemaForm<Values, Output> {
    const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
    // `form` is changed in place, which compiled components would not notice.
    const formState = useFormState({ control: form.control });
    const running = useRef(false);
    const revealError = useErrorReveal();

    async function send(values: Output): Promise<void> {
        try {
            await onValid(values);
        } catch (error) {
            if (error instanceof Refusal && error.field && error.field in form.getValues()) {
                form.setError(error.field as FieldPath<Values>, { message: error.message }, { shouldFocus: true });
            } else {
                form.setError('root', { message: describeFailure(error) });
            }
        }
    }

    async function submit(): Promise<void> {
        if (running.current) return;
        running.current = true;
        await form
            .handleSubmit(send)()
            .finally(() => (running.current = false));
        revealError();
    }

    return { ...form, formState, submit, busy: formState.isSubmitting, failure: formState.errors.root?.message };
}
