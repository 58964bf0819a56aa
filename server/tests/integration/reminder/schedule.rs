//! When reminders fire, as the schedule for local notifications shows it.

use bookbag_server::entity::member::Role;
use bookbag_server::reminder::purge_old_reminders;
use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use super::{THURSDAY, TUESDAY_EVENING, WEDNESDAY_EVENING, add_deadline};
use crate::support::{Client, TestApp};

async fn start_household() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    (app, owner)
}

/// The value of `field` in each of the member's notifications.
async fn list_values(client: &Client, field: &str) -> Value {
    let schedule = client.get("/reminders").await.expect_success();
    schedule["notifications"]
        .as_array()
        .unwrap()
        .iter()
        .map(|notification| notification[field].clone())
        .collect()
}

async fn set_item_offsets(client: &Client, item: &Value, days: Value) {
    client
        .edit_item(item, json!({ "reminderOffsetDays": days }))
        .await
        .expect_success();
}

#[tokio::test]
async fn acceptance_6_every_member_schedules_a_local_notification_two_days_before_at_18_00() {
    let (app, owner) = start_household().await;
    let helper = app
        .add_member(&owner, "alex@example.com", Role::Helper)
        .await;

    let item = add_deadline(&owner, THURSDAY).await;

    let build_notification = |fire_at, body| json!({ "fireAt": fire_at, "title": "School reminder", "body": body, "itemIds": [item["id"]], "date": "2026-10-22" });
    let notifications = [
        build_notification(TUESDAY_EVENING, "Thursday: return consent form (Amy)"),
        build_notification(WEDNESDAY_EVENING, "Tomorrow: return consent form (Amy)"),
    ];
    for member in [owner, helper] {
        let schedule = member.get("/reminders").await.expect_success();
        assert_eq!(
            schedule,
            json!({ "delivery": "local", "notifications": notifications })
        );
    }
}

#[tokio::test]
async fn reminders_stay_at_18_00_when_the_clocks_go_back() {
    let (_app, owner) = start_household().await;
    add_deadline(&owner, "2026-10-26T23:59:00Z").await;
    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!(["2026-10-24T17:00:00Z", "2026-10-25T18:00:00Z"])
    );
}

#[tokio::test]
async fn reminders_stay_at_18_00_when_the_clocks_go_forward() {
    let (_app, owner) = start_household().await;
    add_deadline(&owner, "2027-03-29T22:59:00Z").await;
    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!(["2027-03-27T18:00:00Z", "2027-03-28T17:00:00Z"])
    );
}

#[tokio::test]
async fn no_reminder_is_stored_for_a_time_already_past() {
    let (app, owner) = start_household().await;
    app.clock.set("2026-10-20T17:00:01Z");

    add_deadline(&owner, THURSDAY).await;

    assert_eq!(app.count_rows("reminder").await, 1);
}

#[tokio::test]
async fn offset_of_zero_fires_at_07_00_on_the_day_of_an_all_day_event() {
    let (_app, owner) = start_household().await;
    let event = json!({ "type": "event", "title": "Non-uniform day", "startAt": "2026-10-22T23:00:00Z", "endAt": "2026-10-23T23:00:00Z" });
    let item = owner.add_item(event).await;

    set_item_offsets(&owner, &item, json!([0])).await;

    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!(["2026-10-23T06:00:00Z"])
    );
    assert_eq!(
        list_values(&owner, "body").await,
        json!(["Today: Amy's non-uniform day"])
    );
}

#[tokio::test]
async fn offset_of_zero_does_not_fire_after_an_earlier_start() {
    let (_app, owner) = start_household().await;
    let item = owner.add_item(json!({ "type": "event", "title": "Coach", "allDay": false, "startAt": "2026-10-22T05:00:00Z" })).await;

    set_item_offsets(&owner, &item, json!([1, 0])).await;

    assert_eq!(
        list_values(&owner, "body").await,
        json!(["Tomorrow: Amy's Coach at 6am"])
    );
}

#[tokio::test]
async fn offsets_on_an_item_apply_to_that_member_only() {
    let (app, owner) = start_household().await;
    let adult = app
        .add_member(&owner, "alex@example.com", Role::Adult)
        .await;
    let item = add_deadline(&owner, THURSDAY).await;

    set_item_offsets(&adult, &item, json!([3])).await;

    assert_eq!(
        list_values(&adult, "fireAt").await,
        json!(["2026-10-19T17:00:00Z"])
    );
    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!([TUESDAY_EVENING, WEDNESDAY_EVENING])
    );
}

#[tokio::test]
async fn new_default_offsets_reschedule_existing_items() {
    let (_app, owner) = start_household().await;
    add_deadline(&owner, "2026-11-20T23:59:00Z").await;

    owner
        .patch(
            "/household/membership",
            json!({ "reminderOffsetDays": [14] }),
        )
        .await
        .expect_success();

    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!(["2026-11-06T18:00:00Z"])
    );
}

#[tokio::test]
async fn new_time_zone_moves_the_reminders() {
    let (_app, owner) = start_household().await;
    add_deadline(&owner, THURSDAY).await;

    owner
        .patch("/household", json!({ "timeZone": "Europe/Paris" }))
        .await
        .expect_success();

    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!(["2026-10-20T16:00:00Z", "2026-10-21T16:00:00Z"])
    );
}

#[tokio::test]
async fn member_who_joins_is_reminded_of_existing_items() {
    let (app, owner) = start_household().await;
    add_deadline(&owner, THURSDAY).await;
    let invite = owner
        .post(
            "/invites",
            json!({ "email": "alex@example.com", "role": "adult" }),
        )
        .await
        .expect_success();
    let adult = app.sign_in("alex@example.com").await;

    adult
        .post(
            "/invites/accept",
            json!({ "code": invite["code"], "displayName": "Alex" }),
        )
        .await
        .expect_success();

    assert_eq!(
        list_values(&adult, "fireAt").await,
        json!([TUESDAY_EVENING, WEDNESDAY_EVENING])
    );
}

#[tokio::test]
async fn new_date_moves_the_reminders() {
    let (_app, owner) = start_household().await;
    let item = add_deadline(&owner, THURSDAY).await;

    let schedule =
        json!({ "startAt": null, "endAt": null, "allDay": true, "dueAt": "2026-11-20T23:59:00Z" });
    owner.edit_item(&item, schedule).await.expect_success();

    assert_eq!(
        list_values(&owner, "fireAt").await,
        json!(["2026-11-18T18:00:00Z", "2026-11-19T18:00:00Z"])
    );
}

#[tokio::test]
async fn tick_or_deletion_clears_the_reminders_until_it_is_undone() {
    let (app, owner) = start_household().await;
    let item = add_deadline(&owner, THURSDAY).await;
    for (field, value, expected_count) in [
        ("isDone", true, 0),
        ("isDone", false, 2),
        ("isDeleted", true, 0),
        ("isDeleted", false, 2),
    ] {
        app.clock.advance(TimeDelta::seconds(1));

        owner
            .edit_item(&item, json!({ field: value }))
            .await
            .expect_success();

        assert_eq!(
            app.count_rows("reminder").await,
            expected_count,
            "{field}: {value}"
        );
    }
}

#[tokio::test]
async fn unreviewed_item_for_a_child_says_please_check() {
    let (_app, owner) = start_household().await;
    let item = add_deadline(&owner, THURSDAY).await;

    owner
        .edit_item(&item, json!({ "isConfirmed": false }))
        .await
        .expect_success();

    assert_eq!(
        list_values(&owner, "body").await[1],
        "Tomorrow: return consent form (Amy, Please check)"
    );
}

#[tokio::test]
async fn unreviewed_item_for_no_child_has_no_reminder() {
    let (app, owner) = start_household().await;
    let item = add_deadline(&owner, THURSDAY).await;

    owner
        .edit_item(&item, json!({ "isConfirmed": false, "childIds": [] }))
        .await
        .expect_success();

    assert_eq!(app.count_rows("reminder").await, 0);
}

#[tokio::test]
async fn schedule_holds_the_next_64_notifications() {
    let (_app, owner) = start_household().await;
    let first_due_at: DateTime<Utc> = "2026-11-15T23:59:00Z".parse().unwrap();
    for index in 0..5 {
        let item = add_deadline(
            &owner,
            &(first_due_at + TimeDelta::days(14 * index)).to_rfc3339(),
        )
        .await;
        set_item_offsets(&owner, &item, (1..=14).collect()).await;
    }

    let fire_times = list_values(&owner, "fireAt").await;

    assert_eq!(fire_times.as_array().unwrap().len(), 64);
    assert_eq!(fire_times[0], "2026-11-01T18:00:00Z");
}

#[tokio::test]
async fn old_reminders_are_purged() {
    let (app, owner) = start_household().await;
    add_deadline(&owner, THURSDAY).await;
    add_deadline(&owner, "2026-11-20T23:59:00Z").await;
    app.clock.set("2026-11-19T12:00:00Z");

    purge_old_reminders(&app.state).await.unwrap();

    assert_eq!(app.count_rows("reminder").await, 2);
}
