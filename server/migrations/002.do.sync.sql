-- Stamps are milliseconds since 1970. Every write locks its company's clock and advances it, so
-- stamps are in commit order and a pull can never pass over a row that commits late.
CREATE TABLE clocks (
  company_id uuid NOT NULL,
  id uuid NOT NULL CHECK (id = company_id),
  stamp bigint NOT NULL,
  setup_stamp bigint NOT NULL, -- of the last write to a set-up record
  PRIMARY KEY (company_id, id)
);

-- A phone that holds a stamp missing from this list has seen writes that a restore undid.
CREATE TABLE issued_stamps (
  company_id uuid NOT NULL,
  id bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- What pulls read: each record as JSON, ready to send, filed under its audiences. An entry without
-- a body tells those audiences that the record was deleted or has left them.
CREATE TABLE feed_entries (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  stamp bigint NOT NULL,
  type text NOT NULL,
  record_id uuid NOT NULL,
  audience text COLLATE "C" NOT NULL,
  other_audience text COLLATE "C",
  dated_on date,
  body text,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON feed_entries (company_id, stamp);
CREATE INDEX ON feed_entries (company_id, audience, stamp);
CREATE INDEX ON feed_entries (company_id, other_audience, stamp) WHERE other_audience IS NOT NULL;

-- The outcome of each change, so that a resent one has no second effect.
CREATE TABLE receipts (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  record_id uuid NOT NULL,
  status integer NOT NULL,
  error json,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- Where a device's own id leads when its record already existed under the same natural key.
CREATE TABLE id_redirects (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- Kept so that offline work which still points at a deleted record can bring it back.
CREATE TABLE deleted_records (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  type text NOT NULL,
  record json NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
