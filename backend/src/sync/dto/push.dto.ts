import type { PipeTransform } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { LIMITS, REFUSAL_STATUS, RULES, type ChangeResult, type PushReply } from '@paintjar/core';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';

class ChangeDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'date-time' })
  at!: string;

  @ApiProperty({ description: 'The currency in which its amounts were typed.', example: 'USD' })
  currency!: string;

  @ApiProperty({ enum: Object.keys(RULES) })
  kind!: string;

  @ApiProperty()
  data!: object;
}

export class PushDto {
  @ApiProperty({ type: [ChangeDto], maxItems: LIMITS.changesPerPush })
  changes!: unknown[];
}

const batch = z.strictObject({ changes: z.array(z.unknown()) });

/** Such a change may rewrite the family's whole history in memory. */
function isCurrencyChange(change: unknown): boolean {
  const { kind, data } = (change ?? {}) as { kind?: unknown; data?: { currency?: unknown } | null };
  return kind === 'family.edit' && data?.currency !== undefined;
}

/** Checks the batch alone. The rules judge each change, so that a malformed one never fails the others. */
export class ChangesPipe implements PipeTransform<unknown, unknown[]> {
  transform(body: unknown): unknown[] {
    const { data } = batch.safeParse(body);
    if (!data) throw new ApiError('invalidRequest');
    if (data.changes.length > LIMITS.changesPerPush) throw new ApiError('tooManyChanges');
    if (data.changes.filter(isCurrencyChange).length > LIMITS.currencyChangesPerPush) {
      throw new ApiError('tooManyChanges');
    }
    return data.changes;
  }
}

class ChangeResultDto implements ChangeResult {
  @ApiProperty({ type: String, nullable: true })
  id!: string | null;

  @ApiProperty({ description: '200, or a 4xx for a refusal.', example: 200 })
  status!: number;

  @ApiPropertyOptional({ type: String, enum: Object.keys(REFUSAL_STATUS) })
  code?: ChangeResult['code'];

  @ApiPropertyOptional({ type: Object, description: 'With `notEnoughInJar`: `jar` and `balanceMinor`.' })
  details?: ChangeResult['details'];
}

export class PushReplyDto implements PushReply {
  @ApiProperty({ type: [ChangeResultDto], description: 'One for each change, in order.' })
  results!: ChangeResultDto[];
}
