CREATE EXTENSION IF NOT EXISTS unaccent;

ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT EXECUTE ON FUNCTIONS TO :request_role;

-- Lower case without accents or apostrophes: "Éloïse N'Diaye-Roy" becomes "eloise ndiaye roy".
-- Non-breaking spaces, which pasted French text often has, separate words too.
CREATE FUNCTION to_search_text(source_text text) RETURNS text
  LANGUAGE sql IMMUTABLE
  RETURN translate(lower(public.unaccent('public.unaccent', source_text)), U&'-\00A0\202F''', '   ');

-- One LIKE pattern per word of search_text, with the LIKE metacharacters escaped.
CREATE FUNCTION to_search_patterns(search_text text) RETURNS text[]
  LANGUAGE sql IMMUTABLE
  RETURN ARRAY(
    SELECT '%' || regexp_replace(word, '[%_\\]', '\\\&', 'g') || '%'
    FROM regexp_split_to_table(to_search_text(search_text), '\s+') AS word
  );

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('club', 'committee', 'league')),
  parent_id uuid REFERENCES organisations,
  time_zone text NOT NULL DEFAULT 'Europe/Paris'
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  display_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (to_search_text(display_name)) STORED,
  role text NOT NULL CHECK (role IN ('family', 'coach', 'section_head', 'specialist', 'admin')),
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'active', 'suspended')),
  locale text NOT NULL CHECK (locale IN ('fr', 'en')),
  invited_at timestamptz(3) NOT NULL DEFAULT now(),
  activated_at timestamptz(3),
  -- Whether an absence or a cancellation reaches it. Until activation, that is by e-mail.
  is_reachable boolean NOT NULL GENERATED ALWAYS AS (status <> 'suspended' AND invited_at IS NOT NULL) STORED,
  UNIQUE (id, org_id),
  CHECK (status <> 'active' OR activated_at IS NOT NULL),
  CHECK (status <> 'invited' OR activated_at IS NULL)
);
CREATE INDEX ON accounts (org_id, search_name, id);
CREATE INDEX ON accounts (org_id, role);

-- A separate table, because a policy cannot hide a column: only the holder and admins read an address.
CREATE TABLE account_emails (
  account_id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  email text NOT NULL CHECK (email = lower(btrim(email))),
  is_email_confirmed boolean NOT NULL DEFAULT false,
  UNIQUE (email, org_id),
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);

CREATE TABLE account_passwords (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  password_hash text NOT NULL
);

CREATE TABLE access_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  account_id uuid NOT NULL,
  org_id uuid NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  is_revoked boolean NOT NULL DEFAULT false,
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON access_tokens (account_id);

-- Tokens of mailed links. The primary key makes a new link void the previous one.
CREATE TABLE link_tokens (
  account_id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('activation', 'password_reset')),
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz(3) NOT NULL,
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  account_id uuid NOT NULL,
  org_id uuid NOT NULL,
  access_token_id uuid NOT NULL REFERENCES access_tokens ON DELETE CASCADE,
  registered_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (account_id, org_id) REFERENCES accounts (id, org_id) ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (account_id);
CREATE INDEX ON device_tokens (access_token_id);
