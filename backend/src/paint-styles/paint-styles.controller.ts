import { Body, Controller, Get, Header, HttpCode, Inject, Post, Res } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiOkResponse,
  ApiOperation,
  ApiTooManyRequestsResponse,
  ApiUnprocessableEntityResponse,
} from '@nestjs/swagger';
import type { PreviewRequest, PreviewResponse, RepaintQuota } from '@paintjar/core';
import type { Response } from 'express';
import { CurrentSession } from '../auth/session.guard';
import type { ActiveSession } from '../auth/sessions.service';
import { PreviewRequestDto, PreviewRequestPipe } from './dto/preview-request.dto';
import { PreviewResponseDto } from './dto/preview-response.dto';
import { RepaintQuotaDto } from './dto/repaint-quota.dto';
import { PaintStylesService } from './paint-styles.service';
import { createRequestSignal, PAINT_TIMEOUT } from './paint-timeout';

@Controller('paint-styles')
@ApiBearerAuth()
export class PaintStylesController {
  constructor(
    private readonly paintStyles: PaintStylesService,
    @Inject(PAINT_TIMEOUT) private readonly timeoutMs: number,
  ) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: "Paint a preview of a Questline's scene" })
  @ApiBody({ type: PreviewRequestDto })
  @ApiOkResponse({ type: PreviewResponseDto })
  @ApiUnprocessableEntityResponse({ description: 'The description is not child-safe, or has no known word.' })
  @ApiTooManyRequestsResponse({ description: 'The family has no repaints left this month.' })
  createPreview(
    @CurrentSession() { userId }: ActiveSession,
    @Body(PreviewRequestPipe) request: PreviewRequest,
    @Res({ passthrough: true }) response: Response,
  ): Promise<PreviewResponse> {
    return this.paintStyles.createPreview(userId, request, createRequestSignal(response, this.timeoutMs));
  }

  @Get('quota')
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Read how many repaints the family has left this month' })
  @ApiOkResponse({ type: RepaintQuotaDto })
  getQuota(@CurrentSession() { userId }: ActiveSession): Promise<RepaintQuota> {
    return this.paintStyles.getQuota(userId);
  }
}
