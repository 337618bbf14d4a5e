import { ApiProperty } from '@nestjs/swagger';
import type { RepaintQuota } from '@paintjar/core';

export class RepaintQuotaDto implements RepaintQuota {
  @ApiProperty()
  repaintsLeft!: number;

  @ApiProperty({ format: 'date', description: "The first day of the next month in the family's time zone." })
  resetsOn!: string;
}
