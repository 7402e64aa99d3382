import type { Coordinates } from '@dropby/feed-schema';
import type { Pool, QueryConfig } from 'pg';
import type { FuzzyMatch, Locality, LocalityIndex } from '../geocode/geocode.types';
import { groupBy } from '../groupBy';

export interface FuzzyNameQuery {
  nameKey: string;
  maxEditDistance: number;
  /** The name lengths that are possible within `maxEditDistance`. */
  lengths: number[];
  /** A candidate must start with `prefix` or end with `suffix`, which lets an index find it. */
  prefix: string;
  suffix: string;
  /** Spellings with two adjacent letters swapped, which count as one edit. */
  transpositions: string[];
}

/** The postal codes of a large city extend this far from its centre. */
const SAME_TOWN_DEGREES = 0.5;
const MAX_CODE_POINT = '\u{10FFFF}';

const SHARED_COLUMNS = `name, country_code AS "countryCode", region_code AS "regionCode",
  region_name AS "regionName", subregion_name AS "subregionName"`;

const SELECT_NAMES = 'SELECT name_key, town_id, is_primary FROM town_names';

const SELECT_TOWNS = `
  SELECT name_key AS key, ${SHARED_COLUMNS}, id AS "townId", population,
    is_district AS "isDistrict", is_primary AS "isPrimaryName", NULL AS "postalCode", lat, lng`;

const POSTAL_CODE_COLUMNS = `${SHARED_COLUMNS}, NULL::integer AS "townId", 0 AS population,
  false AS "isDistrict", true AS "isPrimaryName"`;

async function selectIndex(
  pool: Pool,
  statement: QueryConfig,
  keys: string[],
  countryCode: string | null,
): Promise<LocalityIndex> {
  if (keys.length === 0) {
    return new Map();
  }
  const parameters = [[...new Set(keys)], countryCode];
  const { rows } = await pool.query<Locality & { key: string }>(statement, parameters);
  return groupBy(rows, (row) => row.key);
}

/** Includes place names from postal code files that the gazetteer lacks. */
export function selectTownsByName(
  pool: Pool,
  nameKeys: string[],
  countryCode: string | null,
): Promise<LocalityIndex> {
  const text = `
    WITH names AS (${SELECT_NAMES} WHERE name_key = ANY($1))
    ${SELECT_TOWNS} FROM names JOIN towns ON id = town_id
    WHERE $2::text IS NULL OR country_code = $2
    UNION ALL
    SELECT name_key, ${POSTAL_CODE_COLUMNS}, NULL, lat, lng
    FROM postal_codes
    WHERE name_key = ANY($1) AND ($2::text IS NULL OR country_code = $2) AND NOT EXISTS (
      SELECT FROM town_names JOIN towns ON id = town_id
      WHERE name_key = postal_codes.name_key
        AND point(lng, lat) <-> point(postal_codes.lng, postal_codes.lat) < ${SAME_TOWN_DEGREES}
    )
    ORDER BY population DESC, lat, lng`;
  return selectIndex(pool, { name: 'selectTownsByName', text }, nameKeys, countryCode);
}

export function selectPostalCodes(
  pool: Pool,
  postalCodeKeys: string[],
  countryCode: string | null,
): Promise<LocalityIndex> {
  const text = `
    SELECT postal_code_key AS key, ${POSTAL_CODE_COLUMNS}, postal_code AS "postalCode", lat, lng
    FROM postal_codes
    WHERE postal_code_key = ANY($1) AND ($2::text IS NULL OR country_code = $2)
    ORDER BY country_code, name_key`;
  return selectIndex(pool, { name: 'selectPostalCodes', text }, postalCodeKeys, countryCode);
}

/** A range, because a generic plan cannot use an index for `LIKE` or `^@` with a parameter. */
function createPrefixCondition(expression: string, prefix: string): string {
  return `${expression} BETWEEN ${prefix} AND ${prefix} || '${MAX_CODE_POINT}'`;
}

/** Returns towns with a name that starts with `nameKey` or is a near spelling of it. */
export async function selectTownsByFuzzyName(
  pool: Pool,
  query: FuzzyNameQuery,
): Promise<FuzzyMatch[]> {
  const selectNames = `${SELECT_NAMES} WHERE allows_fuzzy_match`;
  const isNearSpelling = `length(name_key) = ANY($6)
    AND levenshtein_less_equal(name_key, $1, $2) <= $2`;
  const { rows } = await pool.query({
    name: 'selectTownsByFuzzyName',
    text: `
      WITH names AS (
        ${selectNames} AND ${createPrefixCondition('name_key', '$1')}
        UNION ${selectNames} AND name_key = ANY($5)
        UNION ${selectNames} AND ${isNearSpelling} AND ${createPrefixCondition('name_key', '$3')}
        UNION ${selectNames} AND ${isNearSpelling}
          AND ${createPrefixCondition('reverse(name_key)', 'reverse($4)')}
      )
      ${SELECT_TOWNS}, CASE
        WHEN name_key ^@ $1 OR name_key = ANY($5) THEN (name_key <> $1)::integer
        ELSE levenshtein(name_key, $1)
      END AS "editDistance"
      FROM names JOIN towns ON id = town_id ORDER BY id`,
    values: [
      query.nameKey,
      query.maxEditDistance,
      query.prefix,
      query.suffix,
      query.transpositions,
      query.lengths,
    ],
  });
  return rows;
}

/** Returns the towns around each position. Distance in degrees only preselects them. */
export async function selectNearbyTowns(
  pool: Pool,
  positions: Coordinates[],
): Promise<(Coordinates & { name: string })[][]> {
  const { rows } = await pool.query(
    `SELECT (
       SELECT coalesce(json_agg(nearby), '[]') FROM (
         SELECT name, lat, lng FROM towns WHERE NOT is_district
         ORDER BY point(lng, lat) <-> point(origin.lng, origin.lat) LIMIT 8
       ) AS nearby
     ) AS towns
     FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS origin (lat, lng, ordinal)
     ORDER BY ordinal`,
    [positions.map((position) => position.lat), positions.map((position) => position.lng)],
  );
  return rows.map((row) => row.towns);
}
