//! The number of statements that a request runs does not depend on the number of rows.

use chrono::{Days, NaiveDate};
use serde_json::json;

use crate::support::{Client, TestApp, assert_reply};

const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2026, 11, 2).unwrap();

/// A household with `size` letters of one item each, and a newsletter that lists `size` more.
struct Scenario {
    app: TestApp,
    owner: Client,
    newsletter_path: String,
}

impl Scenario {
    async fn start(size: u64) -> Self {
        let app = TestApp::start().await;
        let owner = app.create_owner("sam@example.com").await;
        for line in list_diary_lines("School photographs", size) {
            app.add_letter(&owner, &line).await;
        }
        let newsletter = list_diary_lines("Non-uniform day", size).join("\n");
        let newsletter_path = format!("/sources/{}", app.add_letter(&owner, &newsletter).await);
        assert_eq!(app.count_rows("plan_item").await, 2 * size as i64);
        Self {
            app,
            owner,
            newsletter_path,
        }
    }
}

fn list_diary_lines(title: &str, count: u64) -> Vec<String> {
    (0..count)
        .map(|week| FIRST_DATE + Days::new(7 * week))
        .map(|date| format!("{title}: {}.", date.format("%A %-d %B %Y")))
        .collect()
}

/// `action` receives the scenario and its size.
async fn assert_constant_count(action: impl AsyncFn(&Scenario, u64)) {
    let mut counts = Vec::new();
    for size in [1, 10] {
        let scenario = Scenario::start(size).await;
        counts.push(scenario.app.count_statements(action(&scenario, size)).await);
    }
    assert_eq!(counts[0], counts[1]);
}

#[tokio::test]
async fn reading_routes() {
    assert_constant_count(async |scenario, _| {
        let paths = [
            "/plan",
            "/reminders",
            "/sources",
            &scenario.newsletter_path,
            "/household",
            "/household/export",
            "/household/export.ics",
        ];
        for path in paths {
            assert_eq!(scenario.owner.get(path).await.status, 200, "{path}");
        }
    })
    .await;
}

#[tokio::test]
async fn processing_a_letter() {
    assert_constant_count(async |Scenario { app, owner, .. }, size| {
        app.add_letter(owner, &list_diary_lines("Cake sale", size).join("\n"))
            .await;
    })
    .await;
}

#[tokio::test]
async fn receiving_an_email() {
    assert_constant_count(async |Scenario { app, owner, .. }, size| {
        let address = owner.get_inbound_address().await;
        let letter = list_diary_lines("Cake sale", size).join("\n");
        let reply = app
            .forward_letter("sam@example.com", &address, &letter)
            .await;
        assert_reply(&reply, "250");
    })
    .await;
}

#[tokio::test]
async fn deleting_a_source_with_its_items() {
    assert_constant_count(async |scenario, _| {
        let path = format!("{}?deleteItems=true", scenario.newsletter_path);
        scenario.owner.delete(&path).await.expect_success();
    })
    .await;
}

#[tokio::test]
async fn changing_the_reminder_offsets() {
    assert_constant_count(async |Scenario { owner, .. }, _| {
        let edit = json!({ "reminderOffsetDays": [3] });
        owner
            .patch("/household/membership", edit)
            .await
            .expect_success();
    })
    .await;
}

#[tokio::test]
async fn changing_the_time_zone() {
    assert_constant_count(async |Scenario { owner, .. }, _| {
        let edit = json!({ "timeZone": "Europe/Paris" });
        owner.patch("/household", edit).await.expect_success();
    })
    .await;
}
