import { toNestErrors } from '@hookform/resolvers';
import { fieldProblems } from '@reforco/contract';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { currentLanguage } from '@/shared/i18n';

function translatedResolver<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
): Resolver<Typed, unknown, Checked> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const problems = Object.entries(fieldProblems(result.error, currentLanguage()));
    const errors = problems.map(([field, message]) => [field, { type: 'schema', message }]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };
}

/** A form checked by the same schema as the server uses, with its errors in the user's language. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm({ resolver: translatedResolver(schema), defaultValues });
}
