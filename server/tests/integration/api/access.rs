//! Who may call each operation.

use std::collections::BTreeSet;

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Operation, list_operations};
use crate::support::populated::{PopulatedHousehold, TestWorld, build_upload, generate_email};
use crate::support::{Client, Response, build_new_household};

/// Each request names the ids of one target household.
#[derive(Debug, Clone, Copy)]
enum Caller {
    NoToken,
    OwnerOfAnotherHousehold,
    Helper,
    ExpiredOwner,
    /// Shows that the request is valid, so that a refusal is due to the caller.
    Owner,
}

const CALLERS: [Caller; 5] = [
    Caller::NoToken,
    Caller::OwnerOfAnotherHousehold,
    Caller::Helper,
    Caller::ExpiredOwner,
    Caller::Owner,
];

/// The status for each of `CALLERS`, in order. A request that needs a secret sends a wrong one.
#[rustfmt::skip]
const EXPECTED_STATUSES: &[(&str, [u16; 5])] = &[
    ("GET /livez",                         [200, 200, 200, 200, 200]),
    ("GET /readyz",                        [200, 200, 200, 200, 200]),
    // Not an upgrade request. The socket's own tests cover its token.
    ("GET /live",                          [422, 422, 422, 422, 422]),
    ("GET /auth/providers",                [200, 200, 200, 200, 200]),
    ("POST /auth/email",                   [204, 204, 204, 204, 204]),
    ("POST /auth/verify",                  [400, 400, 400, 400, 400]),
    ("POST /auth/apple",                   [400, 400, 400, 400, 400]),
    ("POST /auth/google",                  [400, 400, 400, 400, 400]),
    ("POST /auth/refresh",                 [401, 401, 401, 401, 401]),
    ("POST /auth/sign-out",                [204, 204, 204, 204, 204]),

    ("GET /me",                            [401, 200, 200, 200, 200]),
    ("DELETE /me",                         [401, 204, 204, 409, 409]),
    ("POST /me/addresses",                 [401, 204, 204, 204, 204]),
    ("POST /me/addresses/verify",          [401, 400, 400, 400, 400]),
    ("POST /me/addresses/remove",          [401, 200, 200, 200, 200]),
    ("POST /devices",                      [401, 204, 204, 204, 204]),

    ("POST /households",                   [401, 409, 409, 409, 409]),
    ("GET /household",                     [401, 200, 200, 200, 200]),
    ("PATCH /household",                   [401, 200, 403, 402, 200]),
    ("DELETE /household",                  [401, 204, 403, 204, 204]),
    ("GET /household/export",              [401, 200, 200, 200, 200]),
    ("GET /household/export.ics",          [401, 200, 200, 200, 200]),
    ("PATCH /household/membership",        [401, 200, 200, 402, 200]),
    ("DELETE /household/membership",       [401, 409, 204, 409, 409]),
    ("POST /household/owner",              [401, 404, 403, 200, 200]),
    ("POST /household/year-rollover",      [401, 200, 200, 402, 200]),
    ("DELETE /members/{id}",               [401, 404, 403, 204, 204]),
    ("POST /invites",                      [401, 201, 403, 402, 201]),
    ("POST /invites/{id}/resend",          [401, 404, 403, 402, 200]),
    ("DELETE /invites/{id}",               [401, 404, 403, 204, 204]),
    ("POST /invites/accept",               [401, 400, 400, 400, 400]),
    ("POST /billing/transactions",         [401, 409, 403, 200, 200]),

    ("POST /children",                     [401, 404, 201, 402, 201]),
    ("PUT /children/{id}",                 [401, 404, 200, 402, 200]),
    ("DELETE /children/{id}",              [401, 404, 204, 402, 204]),
    ("POST /schools",                      [401, 201, 201, 402, 201]),
    ("PUT /schools/{id}",                  [401, 404, 200, 402, 200]),
    ("DELETE /schools/{id}",               [401, 404, 204, 402, 204]),
    ("POST /schools/{id}/feed-refresh",    [401, 404, 200, 402, 200]),

    ("GET /plan",                          [401, 200, 200, 200, 200]),
    ("POST /items",                        [401, 404, 200, 402, 200]),
    ("GET /items/{id}",                    [401, 404, 200, 200, 200]),
    ("PATCH /items/{id}",                  [401, 404, 200, 402, 200]),
    ("GET /reminders",                     [401, 200, 200, 200, 200]),

    ("GET /sources",                       [401, 200, 200, 200, 200]),
    ("POST /sources",                      [401, 201, 201, 402, 201]),
    ("GET /sources/{id}",                  [401, 404, 200, 200, 200]),
    ("DELETE /sources/{id}",               [401, 404, 204, 204, 204]),
    ("POST /sources/{id}/retry",           [401, 404, 200, 402, 200]),
    ("GET /sources/{id}/files/{fileId}",   [401, 404, 200, 200, 200]),

    ("POST /ask",                          [401, 200, 200, 402, 200]),
    ("GET /questions",                     [401, 200, 200, 200, 200]),
];

#[tokio::test]
async fn every_operation_answers_each_caller_as_stated() {
    let operations = list_operations();
    let stated_names: BTreeSet<&str> = EXPECTED_STATUSES.iter().map(|(name, _)| *name).collect();
    let names: BTreeSet<&str> = operations
        .iter()
        .map(|operation| &*operation.name)
        .collect();
    let difference: Vec<_> = names.symmetric_difference(&stated_names).collect();
    assert!(
        difference.is_empty(),
        "EXPECTED_STATUSES and openapi.json differ in {difference:?}"
    );

    let world = TestWorld::start().await;
    let mut mismatches = Vec::new();
    for (caller_index, caller) in CALLERS.into_iter().enumerate() {
        let mut target = create_target(&world, caller).await;
        for (name, statuses) in EXPECTED_STATUSES {
            let operation = operations
                .iter()
                .find(|operation| operation.name == *name)
                .unwrap();
            let response = call_operation(&world, operation, caller, &target).await;
            if response.status != statuses[caller_index] {
                mismatches.push(format!("{name} as {caller:?}: {response:?}"));
            }
            let is_member = !matches!(caller, Caller::NoToken | Caller::OwnerOfAnotherHousehold);
            if is_member && operation.method != Method::GET && response.status < 300 {
                target = create_target(&world, caller).await;
            }
        }
    }
    assert!(mismatches.is_empty(), "{mismatches:#?}");
}

async fn create_target(world: &TestWorld, caller: Caller) -> PopulatedHousehold {
    let target = world.create_household().await;
    if let Caller::ExpiredOwner = caller {
        world.app.clock.advance(TimeDelta::days(7));
    }
    target
}

async fn call_operation(
    world: &TestWorld,
    operation: &Operation,
    caller: Caller,
    target: &PopulatedHousehold,
) -> Response {
    let outsider = match caller {
        Caller::Helper => return send_request(world, operation, &target.helper, target).await,
        Caller::ExpiredOwner | Caller::Owner => {
            return send_request(world, operation, &target.owner, target).await;
        }
        Caller::NoToken => world.app.build_client(),
        Caller::OwnerOfAnotherHousehold => {
            world.app.clock.advance(TimeDelta::minutes(10));
            world.app.create_owner(&generate_email()).await
        }
    };
    let export = target.owner.get("/household/export").await.body;
    let response = send_request(world, operation, &outsider, target).await;
    let (name, body) = (&operation.name, response.body.to_string());
    for id in [
        &target.id,
        &target.item_id,
        &target.source_id,
        &target.child_id,
    ] {
        assert!(
            !body.contains(id),
            "{name} as {caller:?} reveals the target: {body}"
        );
    }
    let export_after = target.owner.get("/household/export").await.body;
    assert_eq!(
        export_after, export,
        "{name} as {caller:?} changes the target"
    );
    response
}

async fn send_request(
    world: &TestWorld,
    operation: &Operation,
    client: &Client,
    target: &PopulatedHousehold,
) -> Response {
    let request = client.build_request(operation.method.clone(), &target.fill_path(operation.path));
    let request = match &*operation.name {
        "POST /sources" => request.multipart(build_upload()),
        _ if operation.definition["requestBody"].is_null() => request,
        name => request.json(&build_body(world, name, target)),
    };
    Response::receive(request).await
}

fn build_body(world: &TestWorld, operation_name: &str, target: &PopulatedHousehold) -> Value {
    let now = world.app.state.now();
    match operation_name {
        "POST /auth/email" | "POST /me/addresses" | "POST /me/addresses/remove" => {
            json!({ "email": generate_email() })
        }
        "POST /auth/verify" | "POST /me/addresses/verify" => {
            json!({ "email": generate_email(), "code": "000000" })
        }
        "POST /auth/apple" | "POST /auth/google" => json!({ "identityToken": "a.b.c" }),
        "POST /auth/refresh" | "POST /auth/sign-out" => json!({ "refreshToken": "unknown" }),
        "POST /devices" => json!({ "token": "phone", "platform": "ios" }),
        "POST /households" => build_new_household(),
        "PATCH /household" | "POST /schools" | "PUT /schools/{id}" => json!({ "name": "Hillside" }),
        "PATCH /household/membership" => json!({ "displayName": "Jo" }),
        "POST /household/owner" => json!({ "memberId": target.member_id }),
        "POST /household/year-rollover" => json!({ "accept": true }),
        "POST /invites" => json!({ "email": generate_email(), "role": "adult" }),
        "POST /invites/accept" => json!({ "code": "AAAAAA", "displayName": "Jo" }),
        "POST /billing/transactions" => {
            let claims = json!({
                "originalTransactionId": target.id, "householdId": target.id, "plan": "yearly",
                "iat": now.timestamp(), "expiresAt": (now + TimeDelta::days(365)).timestamp(),
            });
            json!({ "signedTransaction": world.store.sign_transaction(&claims) })
        }
        "POST /children" | "PUT /children/{id}" => {
            json!({ "firstName": "Zara", "colour": "#1f6f6b", "schoolId": target.school_id })
        }
        "POST /items" => json!({
            "id": Uuid::now_v7(), "sourceId": target.source_id, "type": "todo", "title": "Pay", "allDay": true, "childIds": [],
        }),
        "PATCH /items/{id}" => {
            json!({ "editId": Uuid::now_v7(), "updatedAt": now, "isDone": true })
        }
        "POST /ask" => json!({ "text": "When is the trip?" }),
        _ => panic!("build_body has no body for {operation_name}"),
    }
}
