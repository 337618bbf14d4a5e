import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { AuthService } from './auth.service';
import { contactOf, RequestCodeDto } from './dto/request-code.dto';
import { SignedInDto } from './dto/signed-in.dto';
import { VerifyCodeDto } from './dto/verify-code.dto';
import { CurrentSession, Public } from './session.guard';
import { SessionsService, type ActiveSession } from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @HttpCode(204)
  @ApiOperation({ summary: 'Send a sign-in code' })
  requestCode(@Body() body: RequestCodeDto, @Ip() ip: string): Promise<void> {
    return this.auth.sendCode(contactOf(body), ip);
  }

  @Post('verify')
  @Public()
  @HttpCode(200)
  @ApiOperation({ summary: 'Trade a code for a token. The first sign-in creates the account' })
  @ApiOkResponse({ type: SignedInDto })
  verify(@Body() body: VerifyCodeDto, @Ip() ip: string): Promise<SignedInDto> {
    return this.auth.signIn(contactOf(body).address, body.code, ip);
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiBearerAuth()
  @ApiOperation({ summary: 'End this session' })
  signOut(@CurrentSession() { sessionId }: ActiveSession): Promise<void> {
    return this.sessions.end(sessionId);
  }
}
