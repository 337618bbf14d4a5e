import { ApiProperty } from '@nestjs/swagger';
import { Matches } from 'class-validator';
import { RequestCodeDto } from './request-code.dto';
import { AsDigits } from './tidy';

export class VerifyCodeDto extends RequestCodeDto {
  @ApiProperty({ description: 'Six digits, in any script. Spaces and dashes are ignored.' })
  @AsDigits()
  @Matches(/^\d{6}$/, { message: 'invalidCode' })
  code!: string;
}
