-- Every write of a rider's data locks this row first, so change numbers are in commit order.
CREATE TABLE sync_counters (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  change_count bigint NOT NULL
);

-- The latest edit of each record. The row outlives its record, as a tombstone.
CREATE TABLE sync_records (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  edited_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (owner_id, record_type, record_id),
  UNIQUE (owner_id, change_number)
);

CREATE TABLE received_edits (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  PRIMARY KEY (owner_id, edit_id)
);
