import { Controller, Delete, HttpCode } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation } from '@nestjs/swagger';
import { CurrentSession } from '../auth/session.guard';
import type { ActiveSession } from '../auth/sessions.service';
import { AccountService } from './account.service';

@Controller('account')
@ApiBearerAuth()
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Delete()
  @HttpCode(204)
  @ApiOperation({ summary: 'Erase the account with all of its data, and end every session' })
  erase(@CurrentSession() { userId }: ActiveSession): Promise<void> {
    return this.account.erase(userId);
  }
}
