import { Body, Controller, Get, Header, HttpCode, Param, Post, StreamableFile } from '@nestjs/common';
import { ApiBearerAuth, ApiBody, ApiConsumes, ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { fields, type UploadResponse } from '@paintjar/core';
import { CurrentSession } from '../auth/session.guard';
import type { ActiveSession } from '../auth/sessions.service';
import { ApiError } from '../common/api-error';
import { UploadResponseDto } from './dto/upload-response.dto';
import { getImagePath, ImagesService } from './images.service';
import { validateImage } from './validate-image';

const CONTENT_TYPES = ['image/webp', 'image/png', 'image/jpeg'];
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

@Controller('paintings')
@ApiBearerAuth()
export class PaintingsController {
  constructor(private readonly images: ImagesService) {}

  @Post()
  @HttpCode(200)
  @ApiOperation({ summary: 'Store an image for the family' })
  @ApiConsumes(...CONTENT_TYPES)
  @ApiBody({ schema: BINARY_SCHEMA })
  @ApiOkResponse({ type: UploadResponseDto })
  async uploadImage(@CurrentSession() { userId }: ActiveSession, @Body() body: unknown): Promise<UploadResponse> {
    const imageId = await this.images.saveUpload(userId, await validateImage(body));
    return { imageRemotePath: getImagePath(imageId) };
  }

  @Get(':id')
  // The app keeps its own copy, which sign-out erases. An HTTP cache would outlive it.
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: "Fetch one of the family's uploads or previews" })
  @ApiProduces(...CONTENT_TYPES)
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  async getImage(@CurrentSession() { userId }: ActiveSession, @Param('id') id: string): Promise<StreamableFile> {
    const image = fields.id.safeParse(id).success ? await this.images.findImage(userId, id) : undefined;
    if (!image) throw new ApiError('notFound');
    return new StreamableFile(image.bytes, { type: image.contentType });
  }
}
