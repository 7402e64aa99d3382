-- Up Migration

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Every *_key column holds text normalized by src/geocode/searchKeys.ts or streets.ts.

CREATE TABLE towns (
  id integer PRIMARY KEY, -- GeoNames id
  name text NOT NULL,
  country_code text NOT NULL,
  region_code text NOT NULL,
  region_name text NOT NULL,
  subregion_name text NOT NULL,
  population integer NOT NULL,
  is_district boolean NOT NULL, -- a section of a larger town
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX towns_country ON towns (country_code);
CREATE INDEX towns_position ON towns USING gist (point(lng, lat)) WHERE NOT is_district;

-- Replaced together with towns, by country. A foreign key would be checked for each loaded name.
CREATE TABLE town_names (
  name_key text COLLATE "C" NOT NULL,
  town_id integer NOT NULL,
  country_code text NOT NULL,
  is_primary boolean NOT NULL,
  allows_fuzzy_match boolean NOT NULL,
  PRIMARY KEY (name_key, town_id)
);
CREATE INDEX town_names_country ON town_names (country_code);
-- The included columns let the search for near spellings use index-only scans.
CREATE INDEX town_names_prefix ON town_names (length(name_key), name_key)
  INCLUDE (town_id, is_primary) WHERE allows_fuzzy_match;
CREATE INDEX town_names_suffix ON town_names (length(name_key), reverse(name_key))
  INCLUDE (name_key, town_id, is_primary) WHERE allows_fuzzy_match;

CREATE TABLE postal_codes (
  postal_code_key text COLLATE "C" NOT NULL,
  postal_code text NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  name text NOT NULL,
  country_code text NOT NULL,
  region_code text NOT NULL,
  region_name text NOT NULL,
  subregion_name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (postal_code_key, country_code, name_key)
);
CREATE INDEX postal_codes_country ON postal_codes (country_code);
CREATE INDEX postal_codes_name ON postal_codes (name_key);

-- town_key and postal_code_key are empty when the file has no value for them.
CREATE TABLE addresses (
  street_key text COLLATE "C" NOT NULL,
  street text NOT NULL,
  house_number_key text COLLATE "C" NOT NULL,
  house_number text NOT NULL,
  town_key text COLLATE "C" NOT NULL,
  postal_code_key text COLLATE "C" NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (street_key, lat, lng, house_number_key)
);

-- Street search falls back to the addresses of the events around a town.
CREATE INDEX events_position ON events (lat, lng) WHERE NOT is_location_approximate;
