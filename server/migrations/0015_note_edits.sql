ALTER TABLE roadbook_notes ADD COLUMN adjustment json;

-- The rider's edits that have no row in a version's roadbook, kept for the next conversion:
-- deleted generated notes, and edited or inserted notes that do not lie on the version's line.
CREATE TABLE hidden_note_edits (
  route_id uuid NOT NULL,
  version integer NOT NULL,
  note_id uuid NOT NULL,
  note jsonb NOT NULL,
  -- The turn at the note, on the line on which the edit was made.
  line_turn jsonb,
  is_deletion boolean NOT NULL,
  -- False when `note` is a note of this version.
  is_detached boolean NOT NULL,
  CHECK (is_deletion OR is_detached),
  PRIMARY KEY (route_id, version, note_id),
  FOREIGN KEY (route_id, version) REFERENCES route_versions ON DELETE CASCADE
);
