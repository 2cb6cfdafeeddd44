-- The same constraints, with the appointment's id inside an expression. Given the bare column, the planner searched
-- these indexes for an appointment's claims, in place of the primary key, and read half of one each time.

ALTER TABLE "time_claims"
    DROP CONSTRAINT "provider_is_free",
    DROP CONSTRAINT "client_is_free",
    ADD CONSTRAINT "provider_is_free" EXCLUDE USING gist (
        "provider_id" WITH =, tstzrange("start_at", "end_at") WITH &&, uuid_send("appointment_id") WITH <>
    ),
    ADD CONSTRAINT "client_is_free" EXCLUDE USING gist (
        "client_id" WITH =, tstzrange("start_at", "end_at") WITH &&, uuid_send("appointment_id") WITH <>
    );
