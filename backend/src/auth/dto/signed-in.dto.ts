import { ApiProperty } from '@nestjs/swagger';

export class SignedInDto {
  @ApiProperty({ description: 'Send it as `Authorization: Bearer <token>`.' })
  token!: string;

  @ApiProperty({ format: 'uuid' })
  userId!: string;
}
