ALTER TABLE "users" ADD COLUMN "sealed_name" "bytea";--> statement-breakpoint
ALTER TABLE "availability" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;