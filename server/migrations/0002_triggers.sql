-- The ledger is the truth, so what has succeeded stays as it is. Only the person can be detached.
CREATE FUNCTION public.guard_ledger() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE'
    OR (NEW.status, NEW.type, NEW.amount_minor, NEW.order_id)
      IS DISTINCT FROM (OLD.status, OLD.type, OLD.amount_minor, OLD.order_id)
    OR (NEW.profile_id IS NOT NULL AND NEW.profile_id IS DISTINCT FROM OLD.profile_id)
  THEN
    RAISE check_violation USING MESSAGE = 'A succeeded transaction cannot be changed or deleted',
      HINT = 'Record an adjustment instead.';
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER guard_ledger BEFORE UPDATE OR DELETE ON public.wallet_transactions
FOR EACH ROW WHEN (OLD.status = 'succeeded') EXECUTE FUNCTION public.guard_ledger();
--> statement-breakpoint

-- Deleting a profile takes its wallet along, which must not make money vanish.
CREATE FUNCTION public.guard_wallet() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = 'A wallet that holds money cannot be deleted',
    HINT = 'Record a withdrawal first.';
END
$$;
--> statement-breakpoint
CREATE TRIGGER guard_wallet BEFORE DELETE ON public.wallets
FOR EACH ROW WHEN (OLD.balance_minor > 0) EXECUTE FUNCTION public.guard_wallet();
--> statement-breakpoint

-- Of a wall time that happens twice, the server means the first, and PostgreSQL the second.
CREATE FUNCTION public.first_instant(zone text, wall timestamp) RETURNS timestamptz
LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN timezone(zone, by_old_offset) = wall THEN by_old_offset ELSE timezone(zone, wall) END
  FROM (SELECT timezone(zone, wall - interval '1 day') + interval '24 hours') AS guess (by_old_offset)
$$;
--> statement-breakpoint

-- The server works out the night itself. This is for rows written by plain SQL, so that the
-- one-booking-a-night index and the reports hold for those too.
CREATE FUNCTION public.venue_night(venue_id uuid, moment timestamptz) RETURNS date
LANGUAGE sql STABLE AS $$
  SELECT today - (EXISTS (
    SELECT FROM public.hours_pairs(coalesce(
      special_hours -> to_char(today - 1, 'YYYY-MM-DD'),
      opening_hours -> to_char(today - 1, 'dy')
    )) AS pair
    WHERE (pair ->> 1)::time <= (pair ->> 0)::time
      AND moment < public.first_instant(time_zone, today + (pair ->> 1)::time)
  ))::int
  FROM public.venues, date(timezone(time_zone, moment)) AS today
  WHERE id = venue_id
$$;
--> statement-breakpoint

-- The argument names the column that holds the row's time.
CREATE FUNCTION public.fill_night() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.night := public.venue_night(NEW.venue_id, (to_jsonb(NEW) ->> TG_ARGV[0])::timestamptz);
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER fill_night BEFORE INSERT ON public.orders
FOR EACH ROW WHEN (NEW.night IS NULL) EXECUTE FUNCTION public.fill_night('created_at');
--> statement-breakpoint
CREATE TRIGGER refill_night BEFORE UPDATE OF created_at ON public.orders
FOR EACH ROW WHEN (NEW.created_at <> OLD.created_at AND NEW.night = OLD.night)
EXECUTE FUNCTION public.fill_night('created_at');
--> statement-breakpoint
CREATE TRIGGER fill_night BEFORE INSERT ON public.reservations
FOR EACH ROW WHEN (NEW.night IS NULL) EXECUTE FUNCTION public.fill_night('starts_at');
--> statement-breakpoint
CREATE TRIGGER refill_night BEFORE UPDATE OF starts_at ON public.reservations
FOR EACH ROW WHEN (NEW.starts_at <> OLD.starts_at AND NEW.night = OLD.night)
EXECUTE FUNCTION public.fill_night('starts_at');
--> statement-breakpoint

-- Any write to a menu, by us or by hand, gives it a new version, which is what servers cache by.
-- Once a statement rather than once a row, so that a large import stays quick.
CREATE FUNCTION public.renew_menu_version() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  venue_ids uuid[];
BEGIN
  IF TG_TABLE_NAME = 'menu_categories' THEN
    venue_ids := ARRAY(SELECT venue_id FROM touched);
  ELSE
    venue_ids := ARRAY(
      SELECT venue_id FROM public.menu_categories WHERE id IN (SELECT category_id FROM touched)
    );
  END IF;
  INSERT INTO public.menu_states (venue_id)
  SELECT id FROM public.venues WHERE id = ANY (venue_ids) ORDER BY id
  ON CONFLICT (venue_id) DO UPDATE SET version = gen_random_uuid();
  RETURN NULL;
END
$$;
--> statement-breakpoint
DO $$
DECLARE
  menu_table text;
  event record;
BEGIN
  FOREACH menu_table IN ARRAY ARRAY['menu_categories', 'menu_items'] LOOP
    -- An update is watched from both sides, since a row can move from one venue to another.
    FOR event IN
      SELECT * FROM (VALUES ('insert', 'new'), ('update', 'new'), ('update', 'old'), ('delete', 'old')) AS e (verb, side)
    LOOP
      EXECUTE format(
        'CREATE TRIGGER renew_version_on_%1$s_%2$s AFTER %1$s ON public.%3$I REFERENCING %2$s TABLE AS touched
         FOR EACH STATEMENT EXECUTE FUNCTION public.renew_menu_version()',
        event.verb, event.side, menu_table
      );
    END LOOP;
  END LOOP;
END
$$;
--> statement-breakpoint

CREATE FUNCTION public.announce_menu_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('bluehour_announcements', format('[{"topics":["menu"],"menuVenueId":"%s"}]', NEW.venue_id));
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER announce_menu_change AFTER INSERT OR UPDATE ON public.menu_states
FOR EACH ROW EXECUTE FUNCTION public.announce_menu_change();
--> statement-breakpoint

-- A typo is looked up among the distinct words, which are far fewer than the names that hold them.
CREATE FUNCTION public.count_venue_words() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  gained text[];
  lost text[];
BEGIN
  IF TG_OP <> 'DELETE' THEN gained := ARRAY(SELECT search_name FROM new_rows WHERE active); END IF;
  IF TG_OP <> 'INSERT' THEN lost := ARRAY(SELECT search_name FROM old_rows WHERE active); END IF;
  INSERT INTO public.venue_words (word, uses)
  SELECT word, sum(change)
  FROM (SELECT unnest(gained), 1 UNION ALL SELECT unnest(lost), -1) AS names (name, change),
    public.words_of(name) AS word
  GROUP BY word HAVING sum(change) <> 0 ORDER BY word
  ON CONFLICT (word) DO UPDATE SET uses = venue_words.uses + excluded.uses;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER count_words_on_insert AFTER INSERT ON public.venues
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.count_venue_words();
--> statement-breakpoint
CREATE TRIGGER count_words_on_update AFTER UPDATE ON public.venues
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION public.count_venue_words();
--> statement-breakpoint
CREATE TRIGGER count_words_on_delete AFTER DELETE ON public.venues
REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION public.count_venue_words();
--> statement-breakpoint

-- TRUNCATE fires none of the triggers above.
CREATE FUNCTION public.follow_truncate() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'menu_items' THEN
    UPDATE public.menu_states SET version = gen_random_uuid();
  ELSIF TG_TABLE_NAME = 'venues' THEN
    DELETE FROM public.venue_words;
  ELSIF EXISTS (SELECT FROM public.wallets WHERE balance_minor > 0) OR EXISTS (SELECT FROM public.orders) THEN
    RAISE check_violation USING MESSAGE = 'The ledger cannot be emptied while balances or orders remain';
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER follow_truncate AFTER TRUNCATE ON public.menu_items
FOR EACH STATEMENT EXECUTE FUNCTION public.follow_truncate();
--> statement-breakpoint
CREATE TRIGGER follow_truncate AFTER TRUNCATE ON public.venues
FOR EACH STATEMENT EXECUTE FUNCTION public.follow_truncate();
--> statement-breakpoint
CREATE TRIGGER follow_truncate AFTER TRUNCATE ON public.wallet_transactions
FOR EACH STATEMENT EXECUTE FUNCTION public.follow_truncate();
