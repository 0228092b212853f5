-- All three extensions are trusted: the database's owner needs no superuser to add them.
CREATE EXTENSION IF NOT EXISTS cube WITH SCHEMA public;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
--> statement-breakpoint

-- Names are schema-qualified throughout, because a dump is restored with an empty search path.

-- Text as search sees it: no case, no accents, no apostrophes or full stops.
CREATE FUNCTION public.search_text(text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT translate(lower(public.unaccent('public.unaccent'::regdictionary, normalize($1))), '-.''’`´', ' ')
$$;
--> statement-breakpoint

CREATE FUNCTION public.words_of(text) RETURNS SETOF text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE ROWS 3 AS $$
  SELECT word FROM regexp_split_to_table($1, '[[:space:][:punct:]]+') AS word WHERE word <> ''
$$;
--> statement-breakpoint

CREATE FUNCTION public.sphere_point(lat float8, lng float8) RETURNS public.cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT public.cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])
$$;
--> statement-breakpoint

-- The pattern keeps out abbreviations and POSIX rules, which PostgreSQL would accept.
CREATE FUNCTION public.is_time_zone(name text) RETURNS boolean
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
BEGIN
  RETURN name ~ '^(UTC|[A-Z][A-Za-z]+(/[A-Z][A-Za-z_-]+)+|Etc/GMT(\+(\d|1[0-2])|-(\d|1[0-4])))$'
    AND timezone(name, timestamp '2000-01-01') IS NOT NULL;
EXCEPTION WHEN invalid_parameter_value THEN
  RETURN false;
END
$$;
--> statement-breakpoint

-- A day holds one [open, close] pair, or a list of them.
CREATE FUNCTION public.hours_pairs(day jsonb) RETURNS SETOF jsonb
LANGUAGE sql IMMUTABLE AS $$
  SELECT jsonb_array_elements(
    CASE WHEN jsonb_typeof(day -> 0) = 'array' OR day = '[]' THEN day ELSE jsonb_build_array(day) END
  )
$$;
--> statement-breakpoint

CREATE FUNCTION public.are_hours(hours jsonb, key_pattern text) RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT AS $$
  SELECT CASE WHEN jsonb_typeof(hours) <> 'object' THEN false ELSE NOT EXISTS (
    SELECT FROM jsonb_each(hours) AS day
    WHERE day.key !~ key_pattern OR EXISTS (
      SELECT FROM public.hours_pairs(day.value) AS pair
      WHERE pair::text !~ '^\["(([01]\d|2[0-3]):[0-5]\d|24:00)", "(([01]\d|2[0-3]):[0-5]\d|24:00)"\]$'
    )
  ) END
$$;
--> statement-breakpoint

-- A list of objects, each with a name of its own.
CREATE FUNCTION public.is_named_list(list jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN jsonb_typeof(list) = 'array' THEN jsonb_array_length(list) = (
    SELECT count(DISTINCT entry ->> 'name') FROM jsonb_array_elements(list) AS entry
    WHERE jsonb_typeof(entry -> 'name') = 'string' AND char_length(entry ->> 'name') BETWEEN 1 AND 200
  ) ELSE false END
$$;
--> statement-breakpoint

CREATE FUNCTION public.are_option_groups(groups jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT AS $$
  SELECT CASE WHEN groups = '[]' THEN true WHEN NOT public.is_named_list(groups) THEN false ELSE NOT EXISTS (
    SELECT FROM jsonb_array_elements(groups) AS "group"
    WHERE CASE WHEN public.is_named_list("group" -> 'options') THEN
      ("group" -> 'min')::text ~ '^\d{1,3}$' AND ("group" -> 'max')::text ~ '^[1-9]\d{0,2}$'
      AND "group" -> 'min' <= "group" -> 'max'
      AND "group" -> 'min' <= to_jsonb(jsonb_array_length("group" -> 'options'))
      AND NOT EXISTS (
        SELECT FROM jsonb_array_elements("group" -> 'options') AS option
        WHERE ((option -> 'priceMinor')::text ~ '^\d{1,9}$') IS NOT TRUE
      )
    END IS NOT TRUE
  ) END
$$;
--> statement-breakpoint

-- For codes that people read and type: no 0, O, 1, I, L, 2, Z, 5, S, 8, B, U or V.
CREATE FUNCTION public.random_code(length integer) RETURNS text
LANGUAGE sql VOLATILE AS $$
  SELECT string_agg(
    substr('ACDEFGHJKMNPQRTWXY34679', 1 + ('x' || left(gen_random_uuid()::text, 7))::bit(28)::int % 23, 1), ''
  ) FROM generate_series(1, length)
$$;
--> statement-breakpoint

CREATE SEQUENCE public.order_references;
--> statement-breakpoint

-- "K482": short enough to call across a bar. Neighbours differ in both letter and number, and
-- one comes round again only after 17,100 orders. There is no T, which would read as a table.
CREATE FUNCTION public.next_order_reference() RETURNS text
LANGUAGE plpgsql VOLATILE AS $$
DECLARE
  n bigint := nextval('public.order_references');
BEGIN
  RETURN substr('ACDEFGHJKLMNPRSVWXY', 1 + (n % 19)::int, 1) || (100 + n * 37 % 900);
END
$$;
