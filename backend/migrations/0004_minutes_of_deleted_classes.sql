-- A class now takes its minutes with it. This deletes those left behind, and makes phones drop them too.
WITH gone AS (
  DELETE FROM "meeting_drafts" draft
  WHERE "circle" ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' AND NOT EXISTS (
    SELECT FROM "classes" WHERE "owner_id" = draft."owner_id" AND "id"::text = draft."circle")
  RETURNING "owner_id", "bucket")
UPDATE "buckets" SET "tag" = left(gen_random_uuid()::text, 8)
WHERE ("owner_id", "name") IN (SELECT * FROM gone);
