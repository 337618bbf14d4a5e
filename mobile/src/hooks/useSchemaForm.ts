import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldError, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { problemText } from '../i18n/problemText';

/** A flat form checked by the rules' own field schemas, whose messages are codes. Its errors are ready to show. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm<Typed, unknown, Checked>({
    defaultValues,
    resolver: async (...call) => {
      const result = await zodResolver(schema)(...call);
      for (const error of Object.values(result.errors) as FieldError[])
        error.message = problemText({ code: error.message ?? '' });
      return result;
    },
  });
}
