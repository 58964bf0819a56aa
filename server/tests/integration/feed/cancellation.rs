//! What an event's absence from a feed does to its item.

use serde_json::json;

use super::host::FeedHost;
use super::{CAROL_SERVICE, NON_UNIFORM_DAY, Scenario};

async fn save_feed_url(scenario: &Scenario, url: Option<String>) {
    let school = json!({ "name": "Oakfield Primary School", "calendarFeedUrl": url });
    scenario
        .owner
        .put(&scenario.get_school_path().await, school)
        .await
        .expect_success();
    scenario.app.run_jobs().await;
}

#[tokio::test]
async fn acceptance_12_dropped_event_is_cancelled_and_its_reminders_are_cleared() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    assert_eq!(scenario.app.count_rows("reminder").await, 2);

    scenario.publish(&[CAROL_SERVICE]).await;

    assert_eq!(
        scenario.list_values("state").await,
        json!(["cancelled", "confirmed"])
    );
    assert_eq!(scenario.app.count_rows("reminder").await, 0);
}

#[tokio::test]
async fn event_that_returns_is_restored_with_its_reminders() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    scenario.publish(&[CAROL_SERVICE]).await;

    scenario.publish(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;

    assert_eq!(
        scenario.list_values("state").await,
        json!(["confirmed", "confirmed"])
    );
    assert_eq!(scenario.app.count_rows("reminder").await, 2);
}

#[tokio::test]
async fn cancelled_status_cancels_the_item() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;

    scenario
        .publish(&[&format!("{NON_UNIFORM_DAY}|STATUS:CANCELLED")])
        .await;

    assert_eq!(scenario.list_values("state").await, json!(["cancelled"]));
}

#[tokio::test]
async fn malformed_event_is_not_cancelled_although_a_removed_one_is() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;

    scenario
        .publish(&["UID:non-uniform|SUMMARY:Non-uniform day|DTSTART:TBC"])
        .await;

    assert_eq!(
        scenario.list_values("state").await,
        json!(["confirmed", "cancelled"])
    );
}

#[tokio::test]
async fn truncated_feed_cancels_nothing() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    let body = format!("BEGIN:VCALENDAR|BEGIN:VEVENT|{NON_UNIFORM_DAY}|END:VEVENT|BEGIN:VEV");
    scenario.host.set_response(200, &body.replace('|', "\n"));

    scenario.advance_days(1).await;

    assert_eq!(
        scenario.list_values("state").await,
        json!(["confirmed", "confirmed"])
    );
}

#[tokio::test]
async fn event_that_leaves_the_feed_once_it_has_started_is_not_cancelled() {
    let scenario = Scenario::start(&[
        "UID:a|SUMMARY:Assembly|DTSTART:20261020T090000",
        CAROL_SERVICE,
    ])
    .await;

    scenario.publish(&[CAROL_SERVICE]).await;

    assert_eq!(
        scenario.list_values("state").await,
        json!(["confirmed", "confirmed"])
    );
}

#[tokio::test]
async fn event_that_a_member_has_moved_is_not_cancelled_with_its_old_date() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    let schedule = json!({ "startAt": "2026-11-20T00:00:00Z", "endAt": "2026-11-21T00:00:00Z", "allDay": true });
    scenario
        .owner
        .edit_item(&scenario.find_item("Non-uniform day").await, schedule)
        .await
        .expect_success();

    scenario.publish(&[CAROL_SERVICE]).await;

    assert_eq!(
        scenario.find_item("Non-uniform day").await["state"],
        "confirmed"
    );
}

#[tokio::test]
async fn empty_feed_is_a_failure_until_the_third_fetch() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    for (expected_error, expected_state) in [
        (Some("empty"), "confirmed"),
        (Some("empty"), "confirmed"),
        (None, "cancelled"),
    ] {
        scenario.publish(&[]).await;

        assert_eq!(
            scenario.get_school().await["feedError"].as_str(),
            expected_error
        );
        assert_eq!(scenario.list_values("state").await, json!([expected_state]));
    }
}

#[tokio::test]
async fn new_url_keeps_shared_events_and_removes_the_rest_without_cancelling() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    let item = scenario.find_item("Carol service").await;
    let new_host =
        FeedHost::start(&["UID:non-uniform|SUMMARY:Carol service|DTSTART:20261215T140000"]).await;

    save_feed_url(&scenario, Some(new_host.get_url())).await;

    assert_eq!(scenario.list_values("id").await, json!([item["id"]]));
}

#[tokio::test]
async fn new_url_that_fails_removes_nothing() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;

    save_feed_url(&scenario, Some(scenario.host.get_url() + "-typo")).await;

    assert_eq!(scenario.list_values("state").await, json!(["confirmed"]));
}

#[tokio::test]
async fn removed_url_leaves_only_the_items_that_a_member_edited() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    let item = scenario.find_item("Carol service").await;
    scenario
        .owner
        .edit_item(&item, json!({ "notes": "Granny is coming" }))
        .await
        .expect_success();

    save_feed_url(&scenario, None).await;

    assert_eq!(
        scenario.list_values("title").await,
        json!(["Carol service"])
    );
    assert_eq!(scenario.app.count_rows("source").await, 0);
}
