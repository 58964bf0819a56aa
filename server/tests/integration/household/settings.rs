//! The household's name, time zone and region.

use serde_json::{Value, json};

use super::{add_deadline, start_with_owner};
use crate::support::Client;

/// Five hours behind London in November. Returns the first item.
async fn move_to_new_york(owner: &Client) -> Value {
    owner
        .patch("/household", json!({ "timeZone": "America/New_York" }))
        .await
        .expect_success();
    owner.list_items().await.remove(0)
}

#[tokio::test]
async fn edit_changes_only_the_fields_that_it_names() {
    let (_app, owner) = start_with_owner().await;
    let mut expected = owner.get_household().await;
    assert_eq!(
        owner.patch("/household", json!({})).await.expect_success(),
        expected
    );
    expected["name"] = json!("Taylor family");
    expected["region"] = json!("scotland");
    let edit = json!({ "name": "Taylor family", "region": "scotland" });
    assert_eq!(
        owner.patch("/household", edit).await.expect_success(),
        expected
    );
}

#[tokio::test]
async fn unknown_time_zone_is_refused() {
    let (_app, owner) = start_with_owner().await;
    owner
        .patch("/household", json!({ "timeZone": "Europe/Oakfield" }))
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn time_zone_change_keeps_an_all_day_event_on_its_dates() {
    let (_app, owner) = start_with_owner().await;
    owner.add_item(json!({ "type": "event", "startAt": "2026-11-12T00:00:00Z", "endAt": "2026-11-14T00:00:00Z" })).await;
    let item = move_to_new_york(&owner).await;
    assert_eq!(item["startAt"], "2026-11-12T05:00:00Z");
    assert_eq!(item["endAt"], "2026-11-14T05:00:00Z");
}

#[tokio::test]
async fn time_zone_change_keeps_a_deadline_and_its_reminders_at_their_local_times() {
    let (app, owner) = start_with_owner().await;
    add_deadline(&owner).await;
    assert_eq!(
        move_to_new_york(&owner).await["dueAt"],
        "2026-11-14T04:59:00Z"
    );
    assert_eq!(
        app.count_rows("reminder WHERE fire_at = '2026-11-12T23:00:00Z'")
            .await,
        1
    );
}

#[tokio::test]
async fn time_zone_change_keeps_a_timed_event_at_its_local_time() {
    let (_app, owner) = start_with_owner().await;
    owner.add_item(json!({
        "type": "event", "allDay": false, "startAt": "2026-11-12T09:00:00Z", "endAt": "2026-11-12T10:30:00Z",
    })).await;
    let item = move_to_new_york(&owner).await;
    assert_eq!(item["startAt"], "2026-11-12T14:00:00Z");
    assert_eq!(item["endAt"], "2026-11-12T15:30:00Z");
}
