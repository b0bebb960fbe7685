CREATE TABLE photos (
  company_id uuid NOT NULL,
  id uuid NOT NULL, -- derived from the post's id and the photo's, so no post can claim another's
  post_id uuid NOT NULL,
  thumbnail bytea NOT NULL,
  full_size bytea NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, post_id) REFERENCES competitor_news ON DELETE CASCADE
);
CREATE INDEX ON photos (company_id, post_id);
