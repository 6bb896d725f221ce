-- The caller, as set for the transaction by runAsAccount. Outside such a transaction every function
-- here returns NULL or an empty list, so no policy matches.
--
-- Policies wrap each call in (SELECT ...), which runs it once per query instead of once per row.
-- The SECURITY DEFINER functions use plpgsql because it caches their plans.

CREATE FUNCTION get_account_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('tamis.account_id', true), '')::uuid;

CREATE FUNCTION get_org_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('tamis.org_id', true), '')::uuid;

CREATE FUNCTION get_role() RETURNS text LANGUAGE sql STABLE
  RETURN nullif(current_setting('tamis.role', true), '');

-- The caller's organisation if the caller has one of the roles, otherwise NULL.
CREATE FUNCTION get_administered_org_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN CASE WHEN get_role() = 'admin' THEN get_org_id() END;

CREATE FUNCTION get_managed_org_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN CASE WHEN get_role() IN ('admin', 'section_head') THEN get_org_id() END;

CREATE FUNCTION get_coaching_org_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN CASE WHEN get_role() IN ('admin', 'section_head', 'coach') THEN get_org_id() END;

-- The caller's children.
CREATE FUNCTION get_linked_player_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(SELECT player_id FROM family_links WHERE account_id = get_account_id());
END $$;

-- Players whose share with the caller's organisation was revoked, if the caller is staff.
CREATE FUNCTION get_revoked_player_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF get_role() = 'family' THEN
    RETURN '{}';
  END IF;
  RETURN ARRAY(
    SELECT player_id FROM player_organisations WHERE org_id = get_org_id() AND revoked_at IS NOT NULL
  );
END $$;

-- Players whose teacher the caller is.
CREATE FUNCTION get_taught_player_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  caller_id uuid := get_account_id();
BEGIN
  IF get_coaching_org_id() IS NULL THEN
    RETURN '{}';
  END IF;
  RETURN ARRAY(
    SELECT player_id FROM player_teachers
    WHERE account_id = caller_id AND player_id <> ALL ((SELECT get_revoked_player_ids())::uuid[])
  );
END $$;

-- The sharing groups that the caller belongs to.
CREATE FUNCTION get_group_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN ARRAY(SELECT group_id FROM group_members WHERE account_id = get_account_id());
END $$;

-- The memberships that still give access: the group is not archived, and its organisation follows the player.
-- The request role has no grant on this view.
CREATE VIEW active_group_members WITH (security_invoker = true) AS
  SELECT group_id, account_id, role_label, player_id
  FROM group_members
  JOIN sharing_groups ON sharing_groups.id = group_id
  -- Not a join on revoked_at IS NULL: without statistics, the planner takes that as rare and starts from it.
  WHERE archived_at IS NULL AND NOT EXISTS (
    SELECT FROM player_organisations
    WHERE player_id = sharing_groups.player_id AND org_id = sharing_groups.org_id AND revoked_at IS NOT NULL
  );

-- Players of the caller's active sharing groups.
CREATE FUNCTION get_group_player_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF get_role() = 'family' THEN
    RETURN '{}';
  END IF;
  RETURN ARRAY(SELECT player_id FROM active_group_members WHERE account_id = get_account_id());
END $$;

-- Players whose full record a coach or a specialist reads. Managers need no assignment.
CREATE FUNCTION get_assigned_player_ids() RETURNS uuid[] LANGUAGE sql STABLE
  RETURN get_taught_player_ids() || get_group_player_ids();

-- The caller's relations to a player, which decide what the caller writes about that player:
-- guardian: the player is the caller's child;
-- coach: the caller is a manager of an organisation that follows the player, or an assigned coach;
-- specialist: the caller is a specialist in one of the player's sharing groups.
CREATE FUNCTION get_player_relations(target_player_id uuid) RETURNS text[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  relations text[] := '{}';
BEGIN
  IF target_player_id = ANY (get_linked_player_ids()) THEN
    relations := array_append(relations, 'guardian');
  END IF;
  -- By player only: with a condition on org_id, outdated statistics make it scan the organisation's players.
  IF get_managed_org_id() = ANY (
    ARRAY(SELECT org_id FROM player_organisations WHERE player_id = target_player_id AND revoked_at IS NULL)
  ) THEN
    relations := array_append(relations, 'coach');
  ELSIF get_role() IN ('coach', 'specialist') AND target_player_id = ANY (get_assigned_player_ids()) THEN
    relations := array_append(relations, get_role());
  END IF;
  RETURN relations;
END $$;

-- Whether the caller's organisation may read what record_org_id recorded about a player. Both must
-- follow the player now, and they must be the same organisation or one must be the player's own:
-- a committee and a league never read each other's records.
CREATE FUNCTION can_organisation_read(record_player_id uuid, record_org_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  reader_org_id uuid := get_org_id();
BEGIN
  RETURN EXISTS (
    SELECT FROM player_organisations
    -- The player's own organisation always follows the player, so the row of the other party decides.
    WHERE player_id = record_player_id AND revoked_at IS NULL AND CASE org_id
      WHEN reader_org_id THEN record_org_id IN (org_id, home_org_id)
      WHEN record_org_id THEN reader_org_id = home_org_id
    END
  );
END $$;

-- The committee and league above the caller's organisation.
CREATE FUNCTION get_ancestor_org_ids() RETURNS uuid[]
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT array_remove(ARRAY[own.parent_id, parent.parent_id], NULL)
    FROM organisations AS own
    LEFT JOIN organisations AS parent ON parent.id = own.parent_id
    WHERE own.id = get_org_id()
  );
END $$;

-- Whether another organisation follows, or followed, one of the caller's children or, for staff, is the other
-- party of an active share of their organisation. A list of them would have hundreds of clubs for a league.
CREATE FUNCTION is_related_organisation(other_org_id uuid) RETURNS boolean
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  party_ids uuid[] := ARRAY[get_org_id(), other_org_id];
BEGIN
  IF get_role() <> 'family' AND EXISTS (
    SELECT FROM player_organisations
    WHERE home_org_id = ANY (party_ids) AND org_id = ANY (party_ids) AND org_id <> home_org_id AND revoked_at IS NULL
  ) THEN
    RETURN true;
  END IF;
  RETURN other_org_id = ANY (ARRAY(
    SELECT org_id FROM player_organisations WHERE player_id = ANY ((SELECT get_linked_player_ids())::uuid[])
  ));
END $$;

-- The guardians to notify about players. A substitute coach notifies a family without being
-- allowed to read family_links.
CREATE FUNCTION list_guardians(player_ids uuid[]) RETURNS TABLE (player_id uuid, account_id uuid, is_active boolean)
  LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT link.player_id, link.account_id, guardian.status = 'active'
    FROM family_links AS link
    JOIN accounts AS guardian ON guardian.id = link.account_id AND guardian.is_reachable
    WHERE link.player_id = ANY (player_ids)
      AND (
        link.org_id = (SELECT get_coaching_org_id())
        OR (get_coaching_org_id() IS NOT NULL AND can_organisation_read(link.player_id, link.org_id))
        OR link.player_id = ANY ((SELECT get_linked_player_ids() || get_group_player_ids())::uuid[])
      );
END $$;
