import { Body, Controller, Get, Header, HttpCode, Post, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiBody, ApiGoneResponse, ApiOkResponse, ApiOperation, ApiQuery } from '@nestjs/swagger';
import { FIRST_CURSOR, type PushReply } from '@paintjar/core';
import { CurrentSession } from '../auth/session.guard';
import type { ActiveSession } from '../auth/sessions.service';
import { PullPageDto } from './dto/pull-page.dto';
import { ChangesPipe, PushDto, PushReplyDto } from './dto/push.dto';
import { SyncService } from './sync.service';

@Controller('sync')
@ApiBearerAuth()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Apply changes in order, each at most once' })
  @ApiBody({ type: PushDto })
  @ApiOkResponse({ type: PushReplyDto })
  async push(@CurrentSession() { userId }: ActiveSession, @Body(ChangesPipe) changes: unknown[]): Promise<PushReply> {
    return { results: await this.sync.push(userId, changes) };
  }

  @Get()
  @Header('Content-Type', 'application/json')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Read one page of what has changed since a cursor' })
  @ApiQuery({ name: 'since', required: false, example: FIRST_CURSOR })
  @ApiOkResponse({ type: PullPageDto })
  @ApiGoneResponse({ description: 'The database was restored. Download again from 0.' })
  pull(@CurrentSession() session: ActiveSession, @Query('since') since: string = FIRST_CURSOR): Promise<string> {
    return this.sync.pullJson(session, since);
  }
}
