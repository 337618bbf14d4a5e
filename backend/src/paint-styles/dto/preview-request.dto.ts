import type { PipeTransform } from '@nestjs/common';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { fields, LIMITS, SCENE_IDS, type PreviewRequest } from '@paintjar/core';
import { z } from 'zod';
import { ApiError, isApiErrorCode } from '../../common/api-error';

export class PreviewRequestDto {
  @ApiProperty({ format: 'uuid' })
  questlineId!: string;

  @ApiPropertyOptional({
    minLength: LIMITS.descriptionMinLength,
    maxLength: LIMITS.descriptionLength,
    example: 'Starry night with fireworks',
  })
  description?: string;

  @ApiPropertyOptional({ description: "In place of `description`: a preset or one of the family's styles." })
  styleId?: string;

  @ApiPropertyOptional({ enum: SCENE_IDS, description: "Defaults to the Questline's scene." })
  sceneId?: string;
}

const requestSchema = z.strictObject({
  questlineId: fields.id,
  description: fields.description.optional(),
  styleId: fields.styleId.optional(),
  sceneId: fields.sceneId.optional(),
});

/** Validates with the field schemas that the app's form uses. */
export class PreviewRequestPipe implements PipeTransform<unknown, PreviewRequest> {
  transform(body: unknown): PreviewRequest {
    const { data, error } = requestSchema.safeParse(body);
    if (error) throw new ApiError(error.issues.map(({ message }) => message).find(isApiErrorCode) ?? 'invalidRequest');

    const { description, styleId, ...target } = data;
    if (description && !styleId) return { ...target, description };
    if (styleId && !description) return { ...target, styleId };
    throw new ApiError('invalidRequest');
  }
}
