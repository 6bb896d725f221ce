-- A pending request to erase an account or a player. Erasing, declining or withdrawing deletes the row.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  -- A family that leaves asks for both, and the child's request must outlive the guardian's account.
  requester_id uuid REFERENCES accounts ON DELETE SET NULL,
  account_id uuid UNIQUE,
  player_id uuid UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(account_id, player_id) = 1),
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (player_id, org_id) REFERENCES players (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON deletion_requests (org_id, created_at, id);
CREATE INDEX ON deletion_requests (requester_id);

CALL delete_notifications_with('deletion_requests');

ALTER TABLE deletion_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (org_id, requester_id, account_id, player_id), DELETE ON deletion_requests TO :request_role;
CREATE POLICY select_as_admin_holder_or_guardian ON deletion_requests FOR SELECT USING (
  org_id = (SELECT get_administered_org_id())
  OR account_id = (SELECT get_account_id())
  OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
);
CREATE POLICY insert_as_holder_or_guardian ON deletion_requests FOR INSERT WITH CHECK (
  requester_id = (SELECT get_account_id())
  AND (account_id = requester_id OR player_id = ANY ((SELECT get_linked_player_ids())::uuid[]))
);
CREATE POLICY delete_as_admin_or_requester ON deletion_requests FOR DELETE
  USING (org_id = (SELECT get_administered_org_id()) OR requester_id = (SELECT get_account_id()));

-- A former admin loses these notifications with the requests that they open.
CREATE POLICY exclude_former_admins ON notifications AS RESTRICTIVE FOR SELECT USING (
  type NOT IN ('account_deletion_requested', 'player_deletion_requested') OR audience = 'family'
  OR (SELECT get_administered_org_id()) IS NOT NULL
);
