CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"code_digest" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"doc_email" text NOT NULL,
	"display_name" text NOT NULL,
	"school_name" text NOT NULL,
	"principal_name" text NOT NULL,
	"province" text NOT NULL,
	"district" text NOT NULL,
	"subjects" jsonb NOT NULL,
	"colleagues" jsonb NOT NULL,
	"language" text NOT NULL,
	"accepts_messages" boolean NOT NULL,
	"is_admin" boolean NOT NULL,
	"suspended" boolean NOT NULL,
	"blocked" uuid[] NOT NULL,
	"checkpoint" text,
	"tally" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "content_items" (
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"item" jsonb NOT NULL,
	"arrival" integer GENERATED ALWAYS AS IDENTITY (sequence name "content_items_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "content_items_key" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "content_revision" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"tag" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installed_starters" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forum_postings" (
	"user_id" uuid NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forum_posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"topic_id" uuid,
	"author_id" uuid,
	"category" text DEFAULT 'general' NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"body" text NOT NULL,
	"words" "tsvector",
	"hidden_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "forum_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "forum_reports_once" UNIQUE("post_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "library_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"title_en" text NOT NULL,
	"description" text NOT NULL,
	"description_en" text NOT NULL,
	"category" text NOT NULL,
	"tags" text[] NOT NULL,
	"tags_en" text[] NOT NULL,
	"extension" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"personalised" boolean NOT NULL,
	"content" "bytea",
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "library_revision" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"tag" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"first_id" uuid,
	"second_id" uuid,
	"first_read" integer DEFAULT 0 NOT NULL,
	"second_read" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_pair" UNIQUE("first_id","second_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_order" UNIQUE("conversation_id","seq")
);
--> statement-breakpoint
CREATE TABLE "outcomes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course" text NOT NULL,
	"position" integer NOT NULL,
	"subject" text NOT NULL,
	"grade" integer NOT NULL,
	"unit" text NOT NULL,
	"topic" text NOT NULL,
	"week" integer,
	"week_end" integer,
	"hours" integer,
	"code" text NOT NULL,
	"text" text NOT NULL,
	"process_components" text NOT NULL,
	"assessment" text NOT NULL,
	"social_emotional" text NOT NULL,
	"values" text NOT NULL,
	"literacy" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"criteria_set_id" uuid,
	"kind" text NOT NULL,
	"criteria_snapshot" jsonb NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"participants" jsonb,
	"measures" text NOT NULL,
	CONSTRAINT "assessments_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "calendar_entries" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"end_date" date,
	CONSTRAINT "calendar_entries_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "classes" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"grade" integer NOT NULL,
	"subject" text NOT NULL,
	"academic_year" text NOT NULL,
	CONSTRAINT "classes_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "course_plans" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"subject" text NOT NULL,
	"grade" integer NOT NULL,
	"weekly_hours" integer,
	"methods" text NOT NULL,
	"materials" text NOT NULL,
	"moves" jsonb NOT NULL,
	CONSTRAINT "course_plans_key" PRIMARY KEY("owner_id","grade","subject")
);
--> statement-breakpoint
CREATE TABLE "own_outcomes" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"subject" text NOT NULL,
	"grade" integer NOT NULL,
	"outcomes" jsonb NOT NULL,
	CONSTRAINT "own_outcomes_key" PRIMARY KEY("owner_id","grade","subject")
);
--> statement-breakpoint
CREATE TABLE "criteria_sets" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"criteria" jsonb NOT NULL,
	CONSTRAINT "criteria_sets_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "duty_lists" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"week_start" date NOT NULL,
	"shift" text NOT NULL,
	"locations" jsonb NOT NULL,
	"entries" jsonb NOT NULL,
	"administrators" jsonb NOT NULL,
	"vice_principal" text NOT NULL,
	CONSTRAINT "duty_lists_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "homework_items" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"title" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "homework_items_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"homework_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "marks_key" PRIMARY KEY("owner_id","homework_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "inspection_ticks" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"academic_year" text NOT NULL,
	"item_id" uuid NOT NULL,
	"done" boolean NOT NULL,
	"not_applicable" boolean NOT NULL,
	CONSTRAINT "inspection_ticks_key" PRIMARY KEY("owner_id","academic_year","item_id")
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"student_id" uuid NOT NULL,
	"date" date NOT NULL,
	"parent_name" text NOT NULL,
	"parent_relation" text NOT NULL,
	"mode" text NOT NULL,
	"topic" text NOT NULL,
	"notes" text NOT NULL,
	"actions" text NOT NULL,
	"follow_up_date" date,
	CONSTRAINT "interviews_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"academic_year" text NOT NULL,
	"day" integer NOT NULL,
	"period" integer NOT NULL,
	"class_id" uuid NOT NULL,
	CONSTRAINT "lessons_key" PRIMARY KEY("owner_id","academic_year","day","period")
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"student_id" uuid NOT NULL,
	"date" date NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	CONSTRAINT "measurements_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "meeting_drafts" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"meeting_type" text NOT NULL,
	"term" text NOT NULL,
	"date" date,
	"time" text NOT NULL,
	"place" text NOT NULL,
	"chair" text NOT NULL,
	"attendees" jsonb,
	"agenda" jsonb,
	CONSTRAINT "meeting_drafts_key" PRIMARY KEY("owner_id","meeting_type","term")
);
--> statement-breakpoint
CREATE TABLE "participation" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"student_id" uuid NOT NULL,
	"date" date NOT NULL,
	"plus" integer NOT NULL,
	"minus" integer NOT NULL,
	CONSTRAINT "participation_key" PRIMARY KEY("owner_id","student_id","date")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"assessment_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"values" jsonb NOT NULL,
	"mark" text,
	"total" integer,
	CONSTRAINT "scores_key" PRIMARY KEY("owner_id","assessment_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "seating_plans" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"class_id" uuid NOT NULL,
	"blocks" integer,
	"rows" integer,
	"desk_size" integer NOT NULL,
	"door_side" text NOT NULL,
	"seats" jsonb NOT NULL,
	"picked" jsonb NOT NULL,
	CONSTRAINT "seating_plans_key" PRIMARY KEY("owner_id","class_id")
);
--> statement-breakpoint
CREATE TABLE "students" (
	"owner_id" uuid NOT NULL,
	"bucket" text NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"class_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"full_name" text NOT NULL,
	"parent_name" text NOT NULL,
	"parent_relation" text NOT NULL,
	"parent_phone" text NOT NULL,
	"notes" text NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "students_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "doc_requests" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"delivery_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"params" jsonb NOT NULL,
	"title" text NOT NULL,
	"to_email" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"error" jsonb,
	"day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"letter" jsonb,
	"contents" text,
	CONSTRAINT "doc_requests_key" PRIMARY KEY("owner_id","id"),
	CONSTRAINT "doc_requests_delivery" UNIQUE("delivery_id")
);
--> statement-breakpoint
CREATE TABLE "runner_pulses" (
	"runner_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"owner_id" uuid NOT NULL,
	"checkpoint" text NOT NULL,
	"launch_id" uuid,
	"seqs" integer[] NOT NULL,
	"last_seq" integer NOT NULL,
	"refusals" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "batches_key" PRIMARY KEY("owner_id","checkpoint")
);
--> statement-breakpoint
CREATE TABLE "buckets" (
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"tag" text NOT NULL,
	CONSTRAINT "buckets_key" PRIMARY KEY("owner_id","name")
);
--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_postings" ADD CONSTRAINT "forum_postings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_topic_id_forum_posts_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."forum_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_posts" ADD CONSTRAINT "forum_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD CONSTRAINT "forum_reports_post_id_forum_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."forum_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forum_reports" ADD CONSTRAINT "forum_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_first_id_users_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_second_id_users_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_class" FOREIGN KEY ("owner_id","class_id") REFERENCES "public"."classes"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_entries" ADD CONSTRAINT "calendar_entries_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_plans" ADD CONSTRAINT "course_plans_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_outcomes" ADD CONSTRAINT "own_outcomes_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "criteria_sets" ADD CONSTRAINT "criteria_sets_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duty_lists" ADD CONSTRAINT "duty_lists_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework_items" ADD CONSTRAINT "homework_items_class" FOREIGN KEY ("owner_id","class_id") REFERENCES "public"."classes"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_homework" FOREIGN KEY ("owner_id","homework_id") REFERENCES "public"."homework_items"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_student" FOREIGN KEY ("owner_id","student_id") REFERENCES "public"."students"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_ticks" ADD CONSTRAINT "inspection_ticks_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_student" FOREIGN KEY ("owner_id","student_id") REFERENCES "public"."students"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_class" FOREIGN KEY ("owner_id","class_id") REFERENCES "public"."classes"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_student" FOREIGN KEY ("owner_id","student_id") REFERENCES "public"."students"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meeting_drafts" ADD CONSTRAINT "meeting_drafts_owner" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participation" ADD CONSTRAINT "participation_student" FOREIGN KEY ("owner_id","student_id") REFERENCES "public"."students"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_assessment" FOREIGN KEY ("owner_id","assessment_id") REFERENCES "public"."assessments"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_student" FOREIGN KEY ("owner_id","student_id") REFERENCES "public"."students"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seating_plans" ADD CONSTRAINT "seating_plans_class" FOREIGN KEY ("owner_id","class_id") REFERENCES "public"."classes"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_class" FOREIGN KEY ("owner_id","class_id") REFERENCES "public"."classes"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doc_requests" ADD CONSTRAINT "doc_requests_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buckets" ADD CONSTRAINT "buckets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "forum_postings_user" ON "forum_postings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "forum_topics_by_time" ON "forum_posts" USING btree ("created_at","id") WHERE topic_id is null;--> statement-breakpoint
CREATE INDEX "forum_topics_by_category" ON "forum_posts" USING btree ("category","created_at","id") WHERE topic_id is null;--> statement-breakpoint
CREATE INDEX "forum_replies_by_time" ON "forum_posts" USING btree ("topic_id","created_at","id") WHERE topic_id is not null;--> statement-breakpoint
CREATE INDEX "forum_posts_hidden" ON "forum_posts" USING btree ("created_at","id") WHERE hidden_reason is not null;--> statement-breakpoint
CREATE INDEX "forum_posts_author" ON "forum_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "forum_posts_words" ON "forum_posts" USING gin ("words") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "forum_reports_queue" ON "forum_reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "forum_reports_reporter" ON "forum_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "conversations_second" ON "conversations" USING btree ("second_id");--> statement-breakpoint
CREATE INDEX "messages_sender" ON "messages" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "outcomes_course" ON "outcomes" USING btree ("course","position");--> statement-breakpoint
CREATE INDEX "assessments_bucket" ON "assessments" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "assessments_by_class" ON "assessments" USING btree ("class_id","owner_id");--> statement-breakpoint
CREATE INDEX "calendar_entries_bucket" ON "calendar_entries" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "classes_bucket" ON "classes" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "course_plans_bucket" ON "course_plans" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "own_outcomes_bucket" ON "own_outcomes" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "criteria_sets_bucket" ON "criteria_sets" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "duty_lists_bucket" ON "duty_lists" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "homework_items_bucket" ON "homework_items" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "homework_items_by_class" ON "homework_items" USING btree ("class_id","owner_id");--> statement-breakpoint
CREATE INDEX "marks_bucket" ON "marks" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "marks_by_student" ON "marks" USING btree ("student_id","owner_id");--> statement-breakpoint
CREATE INDEX "inspection_ticks_bucket" ON "inspection_ticks" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "interviews_bucket" ON "interviews" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "interviews_by_student" ON "interviews" USING btree ("student_id","owner_id");--> statement-breakpoint
CREATE INDEX "lessons_bucket" ON "lessons" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "lessons_by_class" ON "lessons" USING btree ("class_id","owner_id");--> statement-breakpoint
CREATE INDEX "measurements_bucket" ON "measurements" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "measurements_by_student" ON "measurements" USING btree ("student_id","owner_id");--> statement-breakpoint
CREATE INDEX "meeting_drafts_bucket" ON "meeting_drafts" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "participation_bucket" ON "participation" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "scores_bucket" ON "scores" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "scores_by_student" ON "scores" USING btree ("student_id","owner_id");--> statement-breakpoint
CREATE INDEX "seating_plans_bucket" ON "seating_plans" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "students_bucket" ON "students" USING btree ("bucket","owner_id");--> statement-breakpoint
CREATE INDEX "students_by_class" ON "students" USING btree ("class_id","owner_id");--> statement-breakpoint
CREATE INDEX "doc_requests_history" ON "doc_requests" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "doc_requests_day" ON "doc_requests" USING btree ("day","owner_id");--> statement-breakpoint
CREATE INDEX "batches_launch" ON "batches" USING btree ("launch_id","last_seq");