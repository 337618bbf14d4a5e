import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import type { PullPage } from '@paintjar/core';

export class PullPageDto implements PullPage {
  @ApiProperty({ description: 'The next `since`.' })
  cursor!: string;

  @ApiProperty()
  more!: boolean;

  @ApiPropertyOptional({ minimum: 0, maximum: 1, description: 'Present while `more` is true.' })
  progress?: number;

  @ApiProperty({ format: 'date-time' })
  now!: string;

  @ApiProperty({ type: Object, description: 'Rows by table.' })
  rows!: PullPage['rows'];

  @ApiProperty({ type: Object, description: 'Ids by table.' })
  deleted!: PullPage['deleted'];
}
