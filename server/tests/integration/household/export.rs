//! The JSON and iCalendar exports.

use bookbag_calendar_feed::{DateWindow, Occurrence, parse_feed};
use serde_json::json;

use super::{add_deadline, start_with_owner};
use crate::support::populated::{PopulatedHousehold, TestWorld};
use crate::support::{Client, collect_field};

async fn download_calendar(member: &Client) -> String {
    let body = member.get("/household/export.ics").await.expect_success();
    body.as_str().unwrap().to_owned()
}

async fn read_occurrences(member: &Client) -> Vec<Occurrence> {
    let window = DateWindow::starting_on("2026-10-01".parse().unwrap());
    let calendar = download_calendar(member).await;
    parse_feed(calendar.as_bytes(), chrono_tz::Europe::London, window)
        .unwrap()
        .occurrences
}

#[tokio::test]
async fn json_holds_the_household_and_the_full_text_of_its_letters() {
    let (app, owner) = start_with_owner().await;
    let text = "Year 3 trip on Friday 13 November.\n\"Bring\" a coat \\ hat.";
    app.add_letter(&owner, text).await;
    let export = owner.get("/household/export").await.expect_success();
    assert_eq!(export["household"], owner.get_household().await);
    assert_eq!(export["items"], json!(owner.list_items().await));
    assert_eq!(collect_field(&export["sources"], "bodyText"), [text]);
}

#[tokio::test]
async fn json_holds_deleted_items() {
    let (_app, owner) = start_with_owner().await;
    owner
        .edit_item(&add_deadline(&owner).await, json!({ "isDeleted": true }))
        .await
        .expect_success();
    let export = owner.get("/household/export").await.expect_success();
    assert_eq!(collect_field(&export["items"], "isDeleted"), [true]);
}

#[tokio::test]
async fn json_holds_only_the_callers_own_questions() {
    let world = TestWorld::start().await;
    let PopulatedHousehold { owner, helper, .. } = world.create_household().await;
    owner
        .post("/ask", json!({ "text": "When is the trip?" }))
        .await
        .expect_success();
    helper
        .post("/ask", json!({ "text": "When is half term?" }))
        .await
        .expect_success();
    let export = helper.get("/household/export").await.expect_success();
    assert_eq!(
        collect_field(&export["questions"], "text"),
        ["When is half term?"]
    );
}

#[tokio::test]
async fn calendar_has_an_all_day_event_on_its_dates_in_summer_time() {
    let (_app, owner) = start_with_owner().await;
    owner.add_item(json!({ "type": "event", "startAt": "2026-10-20T23:00:00Z", "endAt": "2026-10-22T23:00:00Z" })).await;
    let calendar = download_calendar(&owner).await;
    assert!(
        calendar.contains("DTSTART;VALUE=DATE:20261021\r\nDTEND;VALUE=DATE:20261023\r\n"),
        "{calendar}"
    );
}

#[tokio::test]
async fn calendar_has_a_timed_event_in_utc() {
    let (_app, owner) = start_with_owner().await;
    owner.add_item(json!({
        "type": "event", "allDay": false, "startAt": "2026-10-21T08:00:00Z", "endAt": "2026-10-21T09:30:00Z",
    })).await;
    let calendar = download_calendar(&owner).await;
    assert!(
        calendar.contains("DTSTART:20261021T080000Z\r\nDTEND:20261021T093000Z\r\n"),
        "{calendar}"
    );
}

#[tokio::test]
async fn calendar_has_a_deadline_on_its_day() {
    let (_app, owner) = start_with_owner().await;
    add_deadline(&owner).await;
    let occurrence = read_occurrences(&owner).await.remove(0);
    assert_eq!(occurrence.title, "Due: Return consent form (Amy)");
    assert_eq!(occurrence.date.to_string(), "2026-11-13");
}

#[tokio::test]
async fn calendar_leaves_out_undated_deleted_and_unconfirmed_items() {
    let (_app, owner) = start_with_owner().await;
    owner.add_item(json!({})).await;
    for fields in [
        json!({ "isDeleted": true }),
        json!({ "isConfirmed": false }),
    ] {
        owner
            .edit_item(&add_deadline(&owner).await, fields)
            .await
            .expect_success();
    }
    assert!(!download_calendar(&owner).await.contains("VEVENT"));
}

#[tokio::test]
async fn users_text_stays_text_in_the_calendar() {
    let (_app, owner) = start_with_owner().await;
    let title = format!("Kit; hat, C:\\new {}", "é".repeat(90));
    let notes = "Line one\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Line four";
    owner.add_item(json!({
        "type": "event", "title": title, "notes": notes, "childIds": [], "startAt": "2026-11-12T00:00:00Z",
    })).await;
    let occurrences = read_occurrences(&owner).await;
    assert_eq!(occurrences.len(), 1);
    assert_eq!(occurrences[0].title, title);
    assert_eq!(occurrences[0].notes.as_deref(), Some(notes));
    assert!(
        download_calendar(&owner)
            .await
            .split("\r\n")
            .all(|line| line.len() <= 75)
    );
}
