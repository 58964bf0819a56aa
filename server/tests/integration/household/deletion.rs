//! Deleting a household, and erasing its data.

use bookbag_server::entity::member::Role;
use bookbag_server::file_store::{delete_unused_objects, upload_staged_files};
use bookbag_server::household::deletion::erase_deleted_households;
use serde_json::json;

use super::{accept_invite, add_deadline, send_invite, start_with_owner};
use crate::support::populated::{PopulatedHousehold, TestWorld, build_upload};
use crate::support::{Response, TestApp, assert_reply};

/// The tables that hold users and the server's own state. A new table must be emptied by the
/// erasure and filled by the test below, or else be added here.
const TABLES_WITHOUT_HOUSEHOLD_DATA: [&str; 13] = [
    "apalis._sqlx_migrations",
    "apalis.workers",
    "public.app_user",
    "public.apple_token",
    "public.deleted_file",
    "public.device",
    "public.email_code",
    "public.rate_limit",
    "public.refresh_token",
    "public.seaql_migrations",
    "public.session",
    "public.user_email",
    "public.user_identity",
];

/// Runs what the server runs in the background.
async fn run_erasure(app: &TestApp) {
    erase_deleted_households(&app.state).await.unwrap();
    app.run_jobs().await;
    delete_unused_objects(&app.state).await.unwrap();
}

async fn list_household_tables(app: &TestApp) -> Vec<String> {
    let mut tables = app.list_tables().await;
    tables.retain(|table| !TABLES_WITHOUT_HOUSEHOLD_DATA.contains(&table.as_str()));
    tables
}

#[tokio::test]
async fn deletion_ends_every_members_access_at_once() {
    let (app, owner) = start_with_owner().await;
    let adult = app
        .add_member(&owner, "alex@example.com", Role::Adult)
        .await;
    let mut socket = app.open_socket(adult.sign_access_token()).await;
    assert_eq!(socket.receive_message().await["type"], "ready");
    owner.delete("/household").await.expect_success();
    adult.get("/plan").await.assert_error(403, "no_household");
    assert_eq!(socket.wait_for_close_code().await, 4403);
}

#[tokio::test]
async fn deletion_stops_inbound_mail_at_once() {
    let (app, owner) = start_with_owner().await;
    let address = owner.get_inbound_address().await;
    owner.delete("/household").await.expect_success();
    assert_reply(
        &app.forward_letter("sam@example.com", &address, "Trip on 13 November")
            .await,
        "550",
    );
}

#[tokio::test]
async fn deletion_cancels_reminders_and_invites_at_once() {
    let (app, owner) = start_with_owner().await;
    add_deadline(&owner).await;
    let invite = send_invite(&owner, "alex@example.com")
        .await
        .expect_success();
    owner.delete("/household").await.expect_success();
    assert_eq!(app.count_rows("reminder").await, 0);
    accept_invite(&app.sign_in("alex@example.com").await, &invite)
        .await
        .assert_error(400, "invalid_invite");
}

#[tokio::test]
async fn erasure_leaves_nothing_in_any_table_the_job_queue_or_the_object_store() {
    let world = TestWorld::start().await;
    let app = &world.app;
    let household = world.create_household().await;
    let PopulatedHousehold {
        owner, id, item_id, ..
    } = &household;
    app.subscribe_household(owner).await;
    let child =
        json!({ "firstName": "Zara", "colour": "#1f6f6b", "schoolId": household.school_id });
    owner.post("/children", child).await.expect_success();
    app.run_jobs().await;
    owner
        .edit_item(&json!({ "id": item_id }), json!({ "notes": "Blue form" }))
        .await
        .expect_success();
    owner
        .post("/ask", json!({ "text": "When is Amy's trip?" }))
        .await
        .expect_success();
    upload_staged_files(&app.state).await.unwrap();
    // This second upload is still staged, and its job still queued, when the household is deleted.
    let request = owner.build_request(reqwest::Method::POST, "/sources");
    Response::receive(request.multipart(build_upload()))
        .await
        .expect_success();
    for table in list_household_tables(app).await {
        assert_ne!(
            app.count_rows(&table).await,
            0,
            "the test does not fill {table}"
        );
    }
    assert_eq!(app.count_stored_objects(), 1);

    owner.delete("/household").await.expect_success();
    run_erasure(app).await;

    for table in list_household_tables(app).await {
        assert_eq!(app.count_rows(&table).await, 0, "{table} was not erased");
    }
    for text in [
        id,
        &household.source_id,
        &household.file_id,
        "Taylors",
        "Oakfield",
        "Year 3",
    ] {
        assert_eq!(app.list_tables_containing(text).await, [""; 0], "{text}");
    }
    assert_eq!(app.count_stored_objects(), 0);
}

#[tokio::test]
async fn erasure_leaves_other_households_unchanged() {
    let world = TestWorld::start().await;
    let (deleted, other) = (
        world.create_household().await,
        world.create_household().await,
    );
    upload_staged_files(&world.app.state).await.unwrap();
    let expected = other.owner.get("/household/export").await.expect_success();
    deleted.owner.delete("/household").await.expect_success();
    run_erasure(&world.app).await;
    assert_eq!(other.owner.get("/household/export").await.body, expected);
    assert_eq!(world.app.count_stored_objects(), 1);
}
