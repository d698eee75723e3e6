ALTER TABLE "blocks" ALTER COLUMN "place" SET DATA TYPE text COLLATE "C";--> statement-breakpoint
ALTER TABLE "submissions" ADD COLUMN "resend_key" text;--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_resend_key_index" ON "submissions" USING btree ("resend_key") WHERE "submissions"."resend_key" is not null;