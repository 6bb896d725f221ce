-- An imported account has the status 'invited' and no invited_at until an admin sends its invitation.
ALTER TABLE accounts
  ALTER COLUMN invited_at DROP NOT NULL,
  ADD CHECK (invited_at IS NOT NULL OR activated_at IS NULL);

-- An import reads the organisation's family links, and those that an admin removed.
CREATE INDEX ON family_links (org_id);
CREATE INDEX ON audit_entries (org_id) WHERE action = 'guardian_unlinked';

-- The player form looks for a duplicate among the players born on one day.
CREATE INDEX ON player_profiles (birth_date);
