import { z } from 'zod';
import { createPageSchema, pageLimitSchema } from '../../common/pagination';
import { idSchema, timestampSchema } from '../../common/schemas';

export const offlinePackInputSchema = z
  .object({ routeId: idSchema.meta({ description: 'An own route, or that of a joined trip.' }) })
  .meta({ id: 'OfflinePackInput' });

export const offlinePackEstimateSchema = z
  .object({
    routeVersion: z.int(),
    coverage: z
      .enum(['full', 'partial', 'none'])
      .meta({ description: 'How much of the route has map data. `none` cannot be downloaded.' }),
    tileCount: z.int(),
    estimatedSizeBytes: z.int(),
  })
  .meta({ id: 'OfflinePackEstimate' });
export type OfflinePackEstimate = z.infer<typeof offlinePackEstimateSchema>;

export const offlinePackSchema = z
  .object({
    id: idSchema,
    routeId: idSchema,
    routeVersion: z.int().meta({ description: 'The route version that the pack was made for.' }),
    routeOutline: z.string().meta({ description: 'The `outline` that the route had then.' }),
    isOutdated: z.boolean().meta({ description: "The route's version or line has changed since." }),
    bufferM: z.int(),
    status: z
      .enum(['queued', 'downloading', 'ready', 'error'])
      .meta({ description: 'It is `downloading` while the server renders the tiles.' }),
    tileCount: z.int(),
    readyTileCount: z.int(),
    sizeBytes: z.int().meta({ description: 'The size of the tiles that are ready.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OfflinePack' });
export type OfflinePack = z.infer<typeof offlinePackSchema>;

export const offlinePackPageSchema = createPageSchema('OfflinePackPage', offlinePackSchema);

const manifestEntrySchema = z
  .object({ index: z.int(), z: z.int(), x: z.int(), y: z.int(), sizeBytes: z.int() })
  .meta({ id: 'OfflinePackManifestEntry' });
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export const offlinePackManifestSchema = z
  .object({ minZoom: z.int(), maxZoom: z.int(), tiles: z.array(manifestEntrySchema) })
  .meta({ id: 'OfflinePackManifest' });
export type OfflinePackManifest = z.infer<typeof offlinePackManifestSchema>;

export const tileBatchQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional()
    .meta({ description: 'The index of the last tile that the client has.' }),
  limit: pageLimitSchema,
});
export type TileBatchQuery = z.infer<typeof tileBatchQuerySchema>;

const packTileSchema = z
  .object({ ...manifestEntrySchema.shape, pngBase64: z.string() })
  .meta({ id: 'OfflinePackTile' });
export type PackTile = z.infer<typeof packTileSchema>;

export const tileBatchSchema = createPageSchema('OfflinePackTilePage', packTileSchema);
