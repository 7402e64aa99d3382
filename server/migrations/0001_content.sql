-- Up Migration

-- One row per import source. last_imported_at is the time of its last successful import.
CREATE TABLE sources (
  kind text NOT NULL CHECK (kind IN ('events', 'news', 'info')),
  name text NOT NULL,
  last_imported_at timestamptz NOT NULL,
  PRIMARY KEY (kind, name)
);

-- An import that changes records increments its kind's revision in the same transaction.
-- API instances poll this table to invalidate their cached responses.
CREATE TABLE content_revisions (
  kind text PRIMARY KEY,
  revision bigint NOT NULL DEFAULT 0
);
INSERT INTO content_revisions (kind) VALUES ('events'), ('news'), ('info');

CREATE TABLE events (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL,
  site_name text NOT NULL,
  address text NOT NULL,
  town text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  note text,
  time_zone text,
  booking_url text,
  is_location_approximate boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL
);

CREATE TABLE news_items (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL,
  title text NOT NULL,
  summary text NOT NULL,
  body_html text NOT NULL,
  image_url text,
  published_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE info_articles (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL,
  category text NOT NULL CHECK (category IN ('before', 'day', 'after', 'who')),
  title text NOT NULL,
  body_html text NOT NULL,
  sort_order integer NOT NULL,
  updated_at timestamptz NOT NULL
);
