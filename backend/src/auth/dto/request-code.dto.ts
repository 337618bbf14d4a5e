import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsEmail, IsOptional, Matches } from 'class-validator';
import { ApiError } from '../../common/api-error';
import { AsDigits, AsEmail } from './tidy';

export class RequestCodeDto {
  @ApiPropertyOptional({ example: 'parent@example.com' })
  @AsEmail()
  @IsOptional()
  @IsEmail({}, { message: 'invalidEmail' })
  // The standard also allows quoted names, which may hold line breaks and commas.
  @Matches(/^[^\s"\p{C}]+$/u, { message: 'invalidEmail' })
  email?: string;

  @ApiPropertyOptional({ description: 'In place of `email`, on a server that sends text messages.', example: null })
  @AsDigits()
  @IsOptional()
  @Matches(/^\+[1-9]\d{6,14}$/, { message: 'invalidPhone' })
  phone?: string;
}

export interface Contact {
  channel: 'mail' | 'sms';
  address: string;
}

export function contactOf({ email, phone }: RequestCodeDto): Contact {
  if (email && phone) throw new ApiError('invalidRequest');
  if (email) return { channel: 'mail', address: email };
  if (phone) return { channel: 'sms', address: phone };
  throw new ApiError('invalidEmail');
}
