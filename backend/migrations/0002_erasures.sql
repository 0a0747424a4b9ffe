CREATE TABLE "erasures" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE INDEX "batches_age" ON "batches" USING btree ("created_at");