import type { Day } from '../calendar/days';
import type { SceneId } from './catalogue';

/** The body of `POST /paint-styles`. */
export type PreviewRequest = {
  questlineId: string;
  /** Defaults to the Questline's scene. A client that caches the image by scene sets it, since the scene can change. */
  sceneId?: SceneId;
} & ({ description: string } | { styleId: string });

export interface PreviewResponse {
  style: { id: string; name: string; recipe: object };
  /** The words of the description that the recipe uses. */
  understood: string[];
  previewPath: string;
  repaintsLeft: number;
}

export interface RepaintQuota {
  repaintsLeft: number;
  /** The first day of the next month in the family's time zone. */
  resetsOn: Day;
}

export interface UploadResponse {
  imageRemotePath: string;
}
