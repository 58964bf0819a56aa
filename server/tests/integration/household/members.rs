//! Removing members, leaving, and handing over ownership.

use bookbag_server::entity::member::Role;
use serde_json::{Value, json};

use super::{add_deadline, start_with_owner};
use crate::support::{Client, Response, TestApp, build_new_household, collect_field};

const EMAIL: &str = "alex@example.com";

async fn start_with_adult() -> (TestApp, Client, Client) {
    let (app, owner) = start_with_owner().await;
    let adult = app.add_member(&owner, EMAIL, Role::Adult).await;
    (app, owner, adult)
}

async fn get_member_id(member: &Client) -> Value {
    member.get_household().await["memberId"].clone()
}

async fn remove_member(caller: &Client, member: &Client) -> Response {
    let member_id = get_member_id(member).await;
    caller
        .delete(&format!("/members/{}", member_id.as_str().unwrap()))
        .await
}

#[tokio::test]
async fn removed_member_loses_the_api_at_once() {
    let (_app, owner, adult) = start_with_adult().await;
    remove_member(&owner, &adult).await.expect_success();
    adult.get("/plan").await.assert_error(403, "no_household");
}

#[tokio::test]
async fn removed_members_socket_is_closed() {
    let (app, owner, adult) = start_with_adult().await;
    let mut socket = app.open_socket(adult.sign_access_token()).await;
    assert_eq!(socket.receive_message().await["type"], "ready");
    remove_member(&owner, &adult).await.expect_success();
    assert_eq!(socket.wait_for_close_code().await, 4403);
}

#[tokio::test]
async fn removed_member_cannot_forward() {
    let (app, owner, adult) = start_with_adult().await;
    remove_member(&owner, &adult).await.expect_success();
    app.forward_letter(
        EMAIL,
        &owner.get_inbound_address().await,
        "Trip on 13 November",
    )
    .await;
    assert_eq!(app.count_rows("source").await, 0);
}

#[tokio::test]
async fn removed_member_loses_their_reminders() {
    let (app, owner, adult) = start_with_adult().await;
    add_deadline(&owner).await;
    assert_eq!(app.count_rows("reminder").await, 4);
    remove_member(&owner, &adult).await.expect_success();
    assert_eq!(app.count_rows("reminder").await, 2);
}

#[tokio::test]
async fn removed_members_item_stays_with_no_assignee() {
    let (_app, owner, adult) = start_with_adult().await;
    let item = add_deadline(&adult).await;
    adult
        .edit_item(&item, json!({ "assigneeId": get_member_id(&adult).await }))
        .await
        .expect_success();
    remove_member(&owner, &adult).await.expect_success();
    assert_eq!(
        collect_field(&owner.list_items().await.into(), "assigneeId"),
        [json!(null)]
    );
}

#[tokio::test]
async fn adult_cannot_remove_a_member() {
    let (_app, owner, adult) = start_with_adult().await;
    remove_member(&adult, &owner)
        .await
        .assert_error(403, "owner_required");
}

#[tokio::test]
async fn member_who_leaves_can_start_another_household() {
    let (_app, _owner, adult) = start_with_adult().await;
    adult.delete("/household/membership").await.expect_success();
    adult
        .post("/households", build_new_household())
        .await
        .expect_success();
}

#[tokio::test]
async fn owner_cannot_leave_or_remove_themselves() {
    let (_app, owner, _adult) = start_with_adult().await;
    for response in [
        owner.delete("/household/membership").await,
        remove_member(&owner, &owner).await,
    ] {
        response.assert_error(409, "ownership_transfer_required");
    }
}

#[tokio::test]
async fn former_owner_becomes_an_adult() {
    let (_app, owner, adult) = start_with_adult().await;
    let household = owner
        .post(
            "/household/owner",
            json!({ "memberId": get_member_id(&adult).await }),
        )
        .await
        .expect_success();
    assert_eq!(household["ownerId"], json!(adult.get_user_id()));
    assert_eq!(
        collect_field(&household["members"], "role"),
        ["adult", "owner"]
    );
}

#[tokio::test]
async fn household_keeps_an_owner_when_the_successor_leaves_concurrently() {
    let (app, owner, adult) = start_with_adult().await;
    let body = json!({ "memberId": get_member_id(&adult).await });
    let (transfer, departure) = tokio::join!(
        owner.post("/household/owner", body),
        adult.delete("/household/membership")
    );
    let statuses = (transfer.status, departure.status);
    assert!(matches!(statuses, (200, 409) | (404, 204)), "{statuses:?}");
    assert_eq!(app.count_rows("member WHERE role = 'owner'").await, 1);
}

#[tokio::test]
async fn new_display_name_reaches_the_other_members() {
    let (app, owner, adult) = start_with_adult().await;
    let mut socket = app.open_socket(owner.sign_access_token()).await;
    assert_eq!(socket.receive_message().await["type"], "ready");
    adult
        .patch("/household/membership", json!({ "displayName": "Granny" }))
        .await
        .expect_success();
    assert!(
        socket.receive_message().await["topics"]
            .as_array()
            .unwrap()
            .contains(&json!("household"))
    );
    assert_eq!(
        collect_field(&owner.get_household().await["members"], "displayName"),
        ["Sam", "Granny"]
    );
}

#[tokio::test]
async fn new_default_offsets_reschedule_only_that_members_reminders() {
    let (app, owner, adult) = start_with_adult().await;
    add_deadline(&owner).await;
    adult
        .patch(
            "/household/membership",
            json!({ "reminderOffsetDays": [7] }),
        )
        .await
        .expect_success();
    assert_eq!(app.count_rows("reminder").await, 3);
    assert_eq!(
        app.count_rows("reminder WHERE fire_at = '2026-11-06T18:00:00Z'")
            .await,
        1
    );
}
