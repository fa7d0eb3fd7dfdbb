import { z } from 'zod';
import { definePublicOperation } from '../../src/common/http/operation';
import { defineFileResponse } from '../../src/common/http/responses';
import type { ServerModule } from '../../src/common/serverModule';
import { getMapRevision, getTile, MAP_IMAGE_CONTENT_TYPE } from '../../src/modules/tiles/service';

const MAX_PREVIEW_ZOOM = 17;

const indexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z
  .object({ z: indexSchema.max(MAX_PREVIEW_ZOOM), x: indexSchema, y: indexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'Expected x and y below 2^z');

export const previewTilesModule: ServerModule = {
  name: 'preview-tiles',
  operations: [
    definePublicOperation({
      operationId: 'getPreviewTile',
      method: 'get',
      path: '/dev/tiles/{z}/{x}/{y}',
      summary: 'Get a tile for the map in a browser',
      params: tileParamsSchema,
      response: defineFileResponse([MAP_IMAGE_CONTENT_TYPE]),
      async handleRequest({ database, params }) {
        const { image } = await getTile(database, await getMapRevision(database), params);
        return { content: image, contentType: MAP_IMAGE_CONTENT_TYPE, cacheControl: 'max-age=60' };
      },
    }),
  ],
};
