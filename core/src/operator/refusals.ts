export const operatorRefusals = {
    nobody_named: 404,
    provider_retired: 409,
    provider_has_clients: 409,
    licence_in_use: 409,
    not_licensed: 409,
    intake_not_submitted: 409,
    already_assigned: 409,
    not_assigned: 409,
    care_changed: 409,
    charge_unsettled: 409,
    no_copay_for_self_pay: 409,
    on_call_unreachable: 422,
} as const;
