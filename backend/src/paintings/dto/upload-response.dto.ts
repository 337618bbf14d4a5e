import { ApiProperty } from '@nestjs/swagger';
import type { UploadResponse } from '@paintjar/core';

export class UploadResponseDto implements UploadResponse {
  @ApiProperty({ example: '/paintings/6f1c1f5a-6f0e-5a43-9d0b-0b0e7a523f10' })
  imageRemotePath!: string;
}
