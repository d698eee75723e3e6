CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_no_overlap"
  EXCLUDE USING gist ("page_id" WITH =, tstzrange("slot_start", "slot_end") WITH &&)
  WHERE ("status" <> 'cancelled');
