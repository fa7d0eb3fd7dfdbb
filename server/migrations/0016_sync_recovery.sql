-- Change numbers follow the clock, so that they also ascend across the restore of a backup.
ALTER TABLE sync_counters RENAME change_count TO last_change_number;

ALTER TABLE received_edits ADD COLUMN received_at timestamptz NOT NULL DEFAULT now();

CREATE INDEX ON received_edits (received_at);
