-- A comma, a semicolon or a full stop that ends a word is not searched for: "Martin, Léa", "L. Martin".
CREATE OR REPLACE FUNCTION to_search_patterns(search_text text) RETURNS text[]
  LANGUAGE sql IMMUTABLE
  RETURN ARRAY(
    SELECT '%' || regexp_replace(word, '[%_\\]', '\\\&', 'g') || '%'
    FROM regexp_split_to_table(to_search_text(search_text), '\.?[\s,;]+|\.$') AS word
  );
