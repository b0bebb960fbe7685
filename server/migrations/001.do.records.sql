-- One table per synced type: the plural of its name, with a column per field, both in snake case.
-- Foreign keys are checked at commit, so a batch can be written in any order.

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

CREATE TABLE companies (
  company_id uuid NOT NULL UNIQUE,
  id uuid NOT NULL CHECK (id = company_id),
  name text NOT NULL,
  time_zone text NOT NULL,
  working_days integer[] NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE territories (
  company_id uuid NOT NULL REFERENCES companies (company_id) INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  retired boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE users (
  company_id uuid NOT NULL REFERENCES companies (company_id) INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  email text NOT NULL UNIQUE INITIALLY DEFERRED,
  role text NOT NULL CHECK (role IN ('rep', 'manager', 'admin')),
  manager_id uuid,
  territory_id uuid CHECK (role <> 'rep' OR territory_id IS NOT NULL),
  active boolean NOT NULL,
  deactivated_at timestamptz,
  invitation text NOT NULL CHECK (invitation IN ('pending', 'sent', 'failed', 'accepted')),
  history jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, manager_id) REFERENCES users (company_id, id) INITIALLY DEFERRED,
  FOREIGN KEY (company_id, territory_id) REFERENCES territories INITIALLY DEFERRED
);

CREATE TABLE products (
  company_id uuid NOT NULL REFERENCES companies (company_id) INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  line text NOT NULL,
  is_competitor boolean NOT NULL,
  competitor_name text,
  retired boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE cycles (
  company_id uuid NOT NULL REFERENCES companies (company_id) INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  start date NOT NULL,
  "end" date NOT NULL CHECK ("end" >= start),
  required_freq jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id)
);

CREATE TABLE physicians (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  territory_id uuid NOT NULL,
  owner_rep_id uuid,
  name text NOT NULL,
  specialty text NOT NULL,
  class text NOT NULL CHECK (class IN ('A', 'B', 'C')),
  clinic text NOT NULL,
  area text,
  phone text,
  lat latitude,
  lng longitude CHECK ((lat IS NULL) = (lng IS NULL)),
  archived boolean NOT NULL,
  external_id text,
  history jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, territory_id) REFERENCES territories INITIALLY DEFERRED,
  FOREIGN KEY (company_id, owner_rep_id) REFERENCES users INITIALLY DEFERRED
);
CREATE INDEX ON physicians (company_id, territory_id);
CREATE INDEX ON physicians (company_id, owner_rep_id);

CREATE TABLE pharmacies (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  territory_id uuid NOT NULL,
  owner_rep_id uuid,
  name text NOT NULL,
  area text,
  phone text,
  archived boolean NOT NULL,
  external_id text,
  history jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, territory_id) REFERENCES territories INITIALLY DEFERRED,
  FOREIGN KEY (company_id, owner_rep_id) REFERENCES users INITIALLY DEFERRED
);
CREATE INDEX ON pharmacies (company_id, owner_rep_id);

CREATE TABLE handovers (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  from_rep_id uuid NOT NULL,
  to_rep_id uuid NOT NULL CHECK (to_rep_id <> from_rep_id),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, from_rep_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, to_rep_id) REFERENCES users INITIALLY DEFERRED
);

CREATE TABLE cycle_plans (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  cycle_id uuid NOT NULL,
  rep_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'approved', 'returned')),
  manager_note text,
  days_off jsonb NOT NULL,
  start_lat latitude,
  start_lng longitude,
  history jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, cycle_id, rep_id),
  FOREIGN KEY (company_id, cycle_id) REFERENCES cycles INITIALLY DEFERRED,
  FOREIGN KEY (company_id, rep_id) REFERENCES users INITIALLY DEFERRED
);

CREATE TABLE visits (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  plan_id uuid,
  rep_id uuid NOT NULL,
  former_rep_ids uuid[] NOT NULL,
  territory_id uuid NOT NULL,
  physician_id uuid NOT NULL,
  physician_name text NOT NULL,
  planned_date date NOT NULL,
  day date NOT NULL, -- of the check-in in the company's time zone, and until then the planned date
  position integer NOT NULL,
  state text NOT NULL CHECK (state IN ('new', 'pending', 'submitted')),
  attempts jsonb NOT NULL,
  check_in_at timestamptz CHECK ((state = 'new') = (check_in_at IS NULL)),
  check_in_lat latitude,
  check_in_lng longitude,
  check_in_accuracy_m double precision,
  check_in_mocked boolean NOT NULL,
  pin_lat latitude,
  pin_lng longitude,
  distance_m double precision,
  submitted_at timestamptz CHECK ((state = 'submitted') = (submitted_at IS NOT NULL)),
  duration_min integer CHECK (duration_min >= 0),
  next_steps text,
  flag text NOT NULL CHECK (flag IN ('none', 'far', 'duplicate', 'tooShort')),
  flag_reasons text[] NOT NULL,
  flag_note text,
  flag_review text CHECK (flag_review IN ('open', 'accepted', 'rejected')),
  review_note text,
  reviewed_by uuid,
  reviewed_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, plan_id) REFERENCES cycle_plans INITIALLY DEFERRED,
  FOREIGN KEY (company_id, rep_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, physician_id) REFERENCES physicians INITIALLY DEFERRED
);
CREATE INDEX ON visits (company_id, physician_id, day);
CREATE INDEX ON visits (company_id, rep_id, day);

CREATE TABLE visit_products (
  company_id uuid NOT NULL,
  id uuid GENERATED ALWAYS AS (md5(visit_id::text || product_id::text)::uuid) STORED,
  visit_id uuid NOT NULL,
  position integer NOT NULL,
  product_id uuid NOT NULL,
  minutes integer NOT NULL CHECK (minutes >= 0),
  samples integer NOT NULL CHECK (samples >= 0),
  PRIMARY KEY (company_id, visit_id, position),
  FOREIGN KEY (company_id, visit_id) REFERENCES visits ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products INITIALLY DEFERRED
);

CREATE TABLE visit_feedback (
  company_id uuid NOT NULL,
  id uuid GENERATED ALWAYS AS (md5(visit_id::text || product_id::text)::uuid) STORED,
  visit_id uuid NOT NULL,
  position integer NOT NULL,
  product_id uuid NOT NULL,
  rating integer CHECK (rating BETWEEN 1 AND 5), -- null only while the visit is a draft
  comment text,
  PRIMARY KEY (company_id, visit_id, position),
  FOREIGN KEY (company_id, visit_id) REFERENCES visits ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products INITIALLY DEFERRED
);

CREATE TABLE order_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('order', 'request')),
  type text NOT NULL,
  rep_id uuid NOT NULL,
  territory_id uuid NOT NULL,
  physician_id uuid,
  pharmacy_id uuid CHECK (physician_id IS NULL OR pharmacy_id IS NULL),
  customer_name text,
  visit_id uuid, -- no foreign key: an order outlives a visit that was not met and then removed
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'approved', 'rejected', 'delivered')),
  history jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  day date NOT NULL, -- of created_at in the company's time zone
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, rep_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, territory_id) REFERENCES territories INITIALLY DEFERRED,
  FOREIGN KEY (company_id, physician_id) REFERENCES physicians INITIALLY DEFERRED,
  FOREIGN KEY (company_id, pharmacy_id) REFERENCES pharmacies INITIALLY DEFERRED
);
CREATE INDEX ON order_requests (company_id, physician_id);
CREATE INDEX ON order_requests (company_id, pharmacy_id);
CREATE INDEX ON order_requests (company_id, rep_id, day);

CREATE TABLE order_request_lines (
  company_id uuid NOT NULL,
  order_request_id uuid NOT NULL,
  position integer NOT NULL,
  product_id uuid NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  PRIMARY KEY (company_id, order_request_id, position),
  FOREIGN KEY (company_id, order_request_id) REFERENCES order_requests ON DELETE CASCADE,
  FOREIGN KEY (company_id, product_id) REFERENCES products INITIALLY DEFERRED
);

CREATE TABLE targets (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  rep_id uuid NOT NULL,
  product_id uuid NOT NULL,
  cycle_id uuid NOT NULL,
  visit_target integer NOT NULL CHECK (visit_target >= 0),
  unit_target integer NOT NULL CHECK (unit_target >= 0),
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, cycle_id, rep_id, product_id),
  FOREIGN KEY (company_id, rep_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, product_id) REFERENCES products INITIALLY DEFERRED,
  FOREIGN KEY (company_id, cycle_id) REFERENCES cycles INITIALLY DEFERRED
);

CREATE TABLE market_share_entries (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  territory_id uuid NOT NULL,
  physician_id uuid NOT NULL,
  product_id uuid NOT NULL,
  cycle_id uuid NOT NULL,
  own_rx integer NOT NULL CHECK (own_rx >= 0),
  category_rx integer NOT NULL CHECK (category_rx >= own_rx),
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, physician_id, cycle_id, product_id),
  FOREIGN KEY (company_id, physician_id) REFERENCES physicians INITIALLY DEFERRED,
  FOREIGN KEY (company_id, product_id) REFERENCES products INITIALLY DEFERRED,
  FOREIGN KEY (company_id, cycle_id) REFERENCES cycles INITIALLY DEFERRED
);
CREATE INDEX ON market_share_entries (company_id, cycle_id, territory_id);

CREATE TABLE competitor_news (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  author_id uuid NOT NULL,
  competitor_name text,
  competitor_product_id uuid,
  category text NOT NULL CHECK (category IN ('price', 'launch', 'promotion', 'other')),
  text text NOT NULL,
  photos uuid[] NOT NULL CHECK (cardinality(photos) <= 3),
  uploaded_photos uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, author_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, competitor_product_id) REFERENCES products INITIALLY DEFERRED
);
CREATE INDEX ON competitor_news (company_id, created_at);

CREATE TABLE threads (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  manager_id uuid CHECK ((manager_id IS NULL) = (first_user_id IS NOT NULL)),
  first_user_id uuid,
  second_user_id uuid CHECK (first_user_id < second_user_id),
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, manager_id),
  UNIQUE (company_id, first_user_id, second_user_id),
  FOREIGN KEY (company_id, manager_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, first_user_id) REFERENCES users INITIALLY DEFERRED,
  FOREIGN KEY (company_id, second_user_id) REFERENCES users INITIALLY DEFERRED
);

CREATE TABLE messages (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  thread_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  recipient_id uuid,
  manager_id uuid,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  delivered boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads INITIALLY DEFERRED,
  FOREIGN KEY (company_id, sender_id) REFERENCES users INITIALLY DEFERRED
);
CREATE INDEX ON messages (company_id, thread_id, sent_at);

CREATE TABLE thread_reads (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  thread_id uuid NOT NULL,
  user_id uuid NOT NULL,
  read_up_to timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_times json,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, thread_id, user_id),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads INITIALLY DEFERRED,
  FOREIGN KEY (company_id, user_id) REFERENCES users INITIALLY DEFERRED
);
