ALTER TABLE "meeting_drafts" ADD COLUMN "academic_year" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "meeting_drafts" ADD COLUMN "circle" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "meeting_drafts" DROP CONSTRAINT "meeting_drafts_key";
--> statement-breakpoint
ALTER TABLE "meeting_drafts" ADD CONSTRAINT "meeting_drafts_key" PRIMARY KEY("owner_id","meeting_type","term","academic_year","circle");