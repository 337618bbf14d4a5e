import { ApiProperty } from '@nestjs/swagger';
import type { PreviewResponse } from '@paintjar/core';

class PaintStyleDto {
  @ApiProperty()
  id!: string;

  @ApiProperty({ example: 'Stars and fireworks at night' })
  name!: string;

  @ApiProperty({ description: "The painter's parameters. Opaque to clients." })
  recipe!: object;
}

export class PreviewResponseDto implements PreviewResponse {
  @ApiProperty()
  style!: PaintStyleDto;

  @ApiProperty({ description: 'The words of the description that the recipe uses.' })
  understood!: string[];

  @ApiProperty({ description: 'Expires after one day.' })
  previewPath!: string;

  @ApiProperty()
  repaintsLeft!: number;
}
