-- What the schema builder cannot express.

CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- No one is in two places. Claims of one appointment may overlap each other, so that it can move by a quarter hour.
ALTER TABLE "time_claims" ADD CONSTRAINT "provider_is_free" EXCLUDE USING gist (
    "provider_id" WITH =, tstzrange("start_at", "end_at") WITH &&, "appointment_id" WITH <>
);
--> statement-breakpoint
ALTER TABLE "time_claims" ADD CONSTRAINT "client_is_free" EXCLUDE USING gist (
    "client_id" WITH =, tstzrange("start_at", "end_at") WITH &&, "appointment_id" WITH <>
);
--> statement-breakpoint
CREATE FUNCTION "refuse_audit_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'The audit log is append-only.';
END
$$;
--> statement-breakpoint
CREATE TRIGGER "audit_log_is_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "audit_log"
    FOR EACH STATEMENT EXECUTE FUNCTION "refuse_audit_change"();
--> statement-breakpoint
ALTER TABLE "rate_limits" SET UNLOGGED;
