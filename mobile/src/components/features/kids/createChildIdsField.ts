import { fields, type Child } from '@paintjar/core';
import { z } from 'zod';

/** A form field that requires one of `children`. It drops the id of a child that another device has removed. */
export function createChildIdsField(children: readonly Child[]): z.ZodType<string[], string[]> {
  return z
    .array(fields.id)
    .transform((childIds) => childIds.filter((childId) => children.some(({ id }) => id === childId)))
    .refine((childIds) => childIds.length > 0);
}
