CREATE TABLE accounts (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  password_hash text NOT NULL,
  last_sync_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE tokens (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL, -- the token's SHA-256
  kind text NOT NULL CHECK (kind IN ('access', 'refresh')),
  user_id uuid NOT NULL,
  session_id uuid NOT NULL,
  signed_in_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON tokens (company_id, user_id);

CREATE TABLE sign_in_codes (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL, -- the SHA-256 of the code and the address that it was mailed to
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users ON DELETE CASCADE
);

-- Counts of wrong guesses and mailed codes. An address without an account is counted like any
-- other, so these rows belong to no company and carry the nil id.
CREATE TABLE throttles (
  company_id uuid NOT NULL,
  id text COLLATE "C" NOT NULL, -- the SHA-256 of what is counted
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
