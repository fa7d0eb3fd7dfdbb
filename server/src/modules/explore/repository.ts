import type { Queryable } from '../../common/database/database';
import { createPage, type Page } from '../../common/pagination';
import { SHARE_COLUMNS, SHARE_JOINS } from '../shares/repository';
import type { Share } from '../shares/schemas';
import type { ExploreItem, ExploreQuery } from './schemas';

/** The number of shares that a filtered search reads in sort order before it changes strategy. */
const MAX_SCANNED_ROW_COUNT = 1000;
const LONGITUDE_OFFSETS_DEG = [-360, 0, 360];
/** Matches the terms that the trigram index can find. The others use the index of characters. */
const TRIGRAM_TERM_PATTERN = /[\p{L}\p{N}]{3}|^[a-z\d]+$/iu;

/** `sortKey` is null for a share without a position in the order by distance. */
type ShareRow = Share & { sortKey: number | null };

/** Adds a query parameter and returns its placeholder. */
type BindValue = (value: unknown) => string;

interface SearchSql {
  /** Selects the viewer's shares after the cursor, with `sort_key`. */
  candidates: string;
  /** The conditions that have an index of their own. */
  filters: string[];
  rowLimit: string;
  values: unknown[];
}

function buildOrderSql(
  { lat, lon, cursor }: ExploreQuery,
  bindValue: BindValue
): { sortKey: string; afterCursor: string } {
  const [lastKey, lastId] = cursor?.split('_') ?? [];
  if (lat === undefined) {
    const sortKey = '-sequence_number';
    return { sortKey, afterCursor: cursor ? `${sortKey} > ${bindValue(lastKey)}` : 'true' };
  }
  const sortKey = `position <-> ST_MakePoint(${bindValue(lon)}, ${bindValue(lat)})::geography`;
  const afterCursor = cursor
    ? `(coalesce(${sortKey}, 'Infinity'), id) > (${bindValue(lastKey)}, ${bindValue(lastId)})`
    : 'true';
  return { sortKey, afterCursor };
}

function buildTermSql(term: string, bindValue: BindValue): string {
  const placeholder = bindValue(term);
  const patternCondition = `search_text LIKE build_search_pattern(${placeholder})`;
  if (TRIGRAM_TERM_PATTERN.test(term)) return patternCondition;

  const characters = `string_to_array(normalize_search_text(${placeholder}), NULL)`;
  return `${patternCondition} AND string_to_array(search_text, NULL) @> ${characters}`;
}

function buildFilterSql(query: ExploreQuery, bindValue: BindValue): string[] {
  const { q, scope, groupId, south, west, north, east } = query;
  const terms = q ? q.split(/\s+/) : [];
  const filters = terms.map((term) => buildTermSql(term, bindValue));
  if (groupId) filters.push(`group_id = ${bindValue(groupId)}`);
  if (scope === 'my_groups') {
    filters.push('group_id = ANY (ARRAY(SELECT group_id FROM group_members WHERE user_id = $1))');
  }
  if (west !== undefined && east !== undefined) {
    const boxConditions = LONGITUDE_OFFSETS_DEG.map((offsetDeg) => {
      const box = `(${west + offsetDeg},${south}),(${east + offsetDeg},${north})`;
      return `point(lon, lat) <@ ${bindValue(box)}::box`;
    });
    filters.push(`(${boxConditions.join(' OR ')})`);
  }
  return filters;
}

function buildSearchSql(viewerId: string, query: ExploreQuery): SearchSql {
  const values: unknown[] = [viewerId];
  const bindValue: BindValue = (value) => `$${values.push(value)}`;
  const { sortKey, afterCursor } = buildOrderSql(query, bindValue);
  const kindCondition = query.kind ? `kind = ${bindValue(query.kind)}` : 'true';
  return {
    candidates: `SELECT *, ${sortKey} AS sort_key FROM list_visible_shares($1)
                 WHERE visibility <> 'private' AND ${kindCondition} AND ${afterCursor}`,
    filters: buildFilterSql(query, bindValue),
    rowLimit: bindValue(query.limit + 1),
    values,
  };
}

/** The distance index cannot order by `id` too, so rows with the last key are all fetched. */
function buildOrderedScanSql(relation: string, rowLimit: string | number): string {
  return `${relation} ORDER BY sort_key FETCH FIRST (${rowLimit}) ROWS WITH TIES`;
}

async function queryPageRows(
  database: Queryable,
  { rowLimit, values }: SearchSql,
  matches: string
): Promise<ShareRow[]> {
  const { rows } = await database.query<ShareRow>(
    `WITH matches AS MATERIALIZED (SELECT id, sort_key FROM (${matches}) AS match)
     SELECT ${SHARE_COLUMNS}, sort_key AS "sortKey"
     FROM (SELECT * FROM matches ORDER BY sort_key, id LIMIT ${rowLimit}) AS page
     JOIN shares AS share USING (id) ${SHARE_JOINS}
     ORDER BY sort_key, share.id`,
    values
  );
  return rows;
}

/**
 * A filter that many shares match is fastest on a scan in sort order, and a selective one on its
 * own index. The planner cannot tell them apart, since words cluster by region, and its wrong
 * choice reads the whole table. So a bounded scan runs first, and the filters' indexes after it.
 */
async function queryRows(database: Queryable, sql: SearchSql, limit: number): Promise<ShareRow[]> {
  const { candidates, filters, rowLimit } = sql;
  if (filters.length === 0) {
    return queryPageRows(database, sql, buildOrderedScanSql(candidates, rowLimit));
  }
  const filter = filters.join(' AND ');
  const firstCandidates = buildOrderedScanSql(candidates, MAX_SCANNED_ROW_COUNT);
  const firstMatches = `SELECT * FROM (${firstCandidates}) AS candidate WHERE ${filter}`;
  const rows = await queryPageRows(database, sql, buildOrderedScanSql(firstMatches, rowLimit));
  if (rows.length > limit) return rows;
  return queryPageRows(database, sql, `${candidates} AND ${filter}`);
}

export async function searchShares(
  database: Queryable,
  viewerId: string,
  query: ExploreQuery
): Promise<Page<ExploreItem>> {
  const rows = await queryRows(database, buildSearchSql(viewerId, query), query.limit);
  const page = createPage(rows, query.limit, ({ sortKey, id }) => `${sortKey ?? Infinity}_${id}`);
  const items = page.items.map(({ sortKey, ...share }) => ({
    ...share,
    distanceAwayM: query.lat === undefined ? null : sortKey,
  }));
  return { ...page, items };
}
