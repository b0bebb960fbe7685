-- How far each running import has come, so that any server process can report it.
CREATE TABLE import_runs (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  done integer NOT NULL,
  total integer NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
