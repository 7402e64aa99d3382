import type { Coordinates } from '@dropby/feed-schema';
import type { Pool } from 'pg';

export interface AddressQuery extends Coordinates {
  streetKey: string;
  houseNumberKey: string;
  townId: number | null;
  townKey: string;
  postalCodeKey: string | null;
}

export interface Address extends Coordinates {
  street: string;
  /** Null unless it is the requested house number. */
  houseNumber: string | null;
}

/** Returns a bounding box condition around `origin`; 0.1 degrees are about 11 km. */
function createProximityCondition(table: string, degrees: number): string {
  return `${table}.lat BETWEEN origin.lat - ${degrees} AND origin.lat + ${degrees}
    AND abs(${table}.lng - origin.lng) * cosd(origin.lat) <= ${degrees}`;
}

/**
 * Returns, for each query, the addresses of that street in that town: those with its postal code
 * and house number when there are any. An address without a town belongs to the towns near it.
 */
export async function selectAddresses(pool: Pool, queries: AddressQuery[]): Promise<Address[][]> {
  const { rows } = await pool.query<{ addresses: Address[] }>({
    name: 'selectAddresses',
    text: `SELECT (
       SELECT coalesce(json_agg(best ORDER BY lat, lng), '[]') FROM (
         SELECT street, lat, lng,
           CASE WHEN house_number_key = nullif("houseNumberKey", '') THEN house_number END
             AS "houseNumber"
         FROM addresses
         WHERE street_key = "streetKey" AND ${createProximityCondition('addresses', 0.3)} AND (
           town_key = "townKey"
           OR postal_code_key = "postalCodeKey"
           OR (town_key = '' AND ${createProximityCondition('addresses', 0.03)})
           OR (SELECT true FROM town_names WHERE name_key = town_key AND town_id = "townId")
         )
         ORDER BY postal_code_key = "postalCodeKey" DESC,
           house_number_key = nullif("houseNumberKey", '') DESC
         FETCH FIRST ROW WITH TIES
       ) AS best
     ) AS addresses
     FROM json_to_recordset($1) AS origin (
       ordinal integer, "streetKey" text, "houseNumberKey" text, "townId" integer, "townKey" text,
       "postalCodeKey" text, lat float8, lng float8
     )
     ORDER BY ordinal`,
    values: [JSON.stringify(queries.map((query, ordinal) => ({ ...query, ordinal })))],
  });
  return rows.map((row) => row.addresses);
}

/** Returns the exactly located event sites around `origin`. */
export async function selectEventSites(
  pool: Pool,
  origin: Coordinates,
): Promise<(Coordinates & { address: string; town: string })[]> {
  const { rows } = await pool.query({
    name: 'selectEventSites',
    text: `SELECT DISTINCT address, town, events.lat, events.lng
     FROM events, (SELECT $1::float8 AS lat, $2::float8 AS lng) AS origin
     WHERE NOT is_location_approximate AND ${createProximityCondition('events', 0.3)}
     ORDER BY address, town, events.lat, events.lng`,
    values: [origin.lat, origin.lng],
  });
  return rows;
}
