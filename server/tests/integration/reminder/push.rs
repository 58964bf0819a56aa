//! Delivery through a push gateway.

use std::sync::Arc;

use bookbag_server::entity::member::Role;
use bookbag_server::reminder::deliver_due_reminders;
use chrono::TimeDelta;
use serde_json::{Value, json};

use super::gateway::Gateway;
use super::{THURSDAY, TUESDAY_EVENING, WEDNESDAY_EVENING, add_deadline};
use crate::support::{Client, TestApp};

/// An owner whose iPhone has the token "sam-phone".
struct Scenario {
    app: TestApp,
    owner: Client,
    gateway: Arc<Gateway>,
}

impl Scenario {
    async fn start() -> Self {
        let (gateway, url) = Gateway::start().await;
        let app = TestApp::start_with(|config| config.push_gateway_url = Some(url)).await;
        let owner = app.create_owner("sam@example.com").await;
        register_device(&owner, "sam-phone", "ios").await;
        Self {
            app,
            owner,
            gateway,
        }
    }

    /// The value of `field` in each notification that the gateway accepts at `now`.
    async fn deliver_at(&self, now: &str, field: &str) -> Value {
        self.app.clock.set(now);
        deliver_due_reminders(&self.app.state).await.unwrap();
        self.gateway
            .take_accepted()
            .iter()
            .map(|notification| notification[field].clone())
            .collect()
    }
}

async fn register_device(client: &Client, token: &str, platform: &str) {
    client
        .post("/devices", json!({ "token": token, "platform": platform }))
        .await
        .expect_success();
}

#[tokio::test]
async fn acceptance_6_every_member_gets_a_push_two_days_before_at_18_00() {
    let scenario = Scenario::start().await;
    let helper = scenario
        .app
        .add_member(&scenario.owner, "alex@example.com", Role::Helper)
        .await;
    register_device(&helper, "alex-phone", "android").await;
    add_deadline(&scenario.owner, THURSDAY).await;

    assert_eq!(
        scenario.deliver_at("2026-10-20T16:59:59Z", "tokens").await,
        json!([])
    );
    assert_eq!(
        scenario.deliver_at(TUESDAY_EVENING, "tokens").await,
        json!([["alex-phone"], ["sam-phone"]])
    );
    assert_eq!(
        scenario.deliver_at("2026-10-20T17:00:01Z", "tokens").await,
        json!([])
    );
}

#[tokio::test]
async fn push_opens_its_item_and_has_a_topic_on_ios_only() {
    let scenario = Scenario::start().await;
    register_device(&scenario.owner, "sam-tablet", "android").await;
    let item = add_deadline(&scenario.owner, THURSDAY).await;
    scenario.app.clock.set(TUESDAY_EVENING);

    deliver_due_reminders(&scenario.app.state).await.unwrap();

    let [phone, tablet] = &scenario.gateway.take_accepted()[..] else {
        panic!("expected two pushes")
    };
    assert_eq!(
        phone["data"],
        json!({ "itemId": item["id"], "date": "2026-10-22" })
    );
    assert_eq!(
        json!([phone["platform"], phone["topic"]]),
        json!([1, scenario.app.state.config.push_apns_topic])
    );
    assert_eq!(
        json!([tablet["platform"], tablet["topic"]]),
        json!([2, null])
    );
}

#[tokio::test]
async fn push_repeated_after_a_lost_answer_keeps_its_collapse_id() {
    for (platform, pointer) in [
        ("ios", "/collapse_id"),
        ("android", "/android/notification/tag"),
    ] {
        let scenario = Scenario::start().await;
        register_device(&scenario.owner, "sam-phone", platform).await;
        add_deadline(&scenario.owner, THURSDAY).await;
        scenario.gateway.lose_next_answer();
        scenario.app.clock.set(TUESDAY_EVENING);
        deliver_due_reminders(&scenario.app.state)
            .await
            .unwrap_err();

        scenario.app.clock.advance(TimeDelta::minutes(1));
        deliver_due_reminders(&scenario.app.state).await.unwrap();

        let [first, repeat] = &scenario.gateway.take_accepted()[..] else {
            panic!("expected two pushes on {platform}")
        };
        assert_eq!(
            first.pointer(pointer).unwrap(),
            repeat.pointer(pointer).unwrap()
        );
    }
}

#[tokio::test]
async fn later_reminder_of_an_item_has_another_collapse_id() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;

    let first = scenario.deliver_at(TUESDAY_EVENING, "collapse_id").await;
    let second = scenario.deliver_at(WEDNESDAY_EVENING, "collapse_id").await;

    assert_ne!(first[0].as_str().unwrap(), second[0].as_str().unwrap());
}

#[tokio::test]
async fn users_text_stays_text_in_a_push() {
    let scenario = Scenario::start().await;
    let title = r#"<b>£5</b> %s {0} \n ", "topic": "other"#;
    scenario
        .owner
        .add_item(json!({ "type": "deadline", "title": title, "dueAt": THURSDAY }))
        .await;

    let messages = scenario.deliver_at(TUESDAY_EVENING, "message").await;

    assert!(messages[0].as_str().unwrap().contains(title), "{messages}");
}

#[tokio::test]
async fn items_due_at_one_time_are_one_push_that_opens_the_first_day() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;
    add_deadline(&scenario.owner, "2026-10-21T22:59:00Z").await;

    assert_eq!(
        scenario.deliver_at(TUESDAY_EVENING, "data").await,
        json!([{ "date": "2026-10-21" }])
    );
}

#[tokio::test]
async fn app_schedules_nothing_when_the_server_pushes() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;

    let schedule = scenario.owner.get("/reminders").await.expect_success();

    assert_eq!(schedule, json!({ "delivery": "push", "notifications": [] }));
}

#[tokio::test]
async fn reminders_delayed_by_an_outage_are_sent_once_in_the_words_of_that_day() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;
    scenario.gateway.set_down(true);
    scenario.app.clock.set(TUESDAY_EVENING);
    assert!(deliver_due_reminders(&scenario.app.state).await.is_err());

    scenario.gateway.set_down(false);

    let messages = scenario.deliver_at("2026-10-22T08:00:00Z", "message").await;
    assert_eq!(messages, json!(["Today: return consent form (Amy)"]));
}

#[tokio::test]
async fn delayed_reminder_of_a_past_item_is_dropped() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;

    assert_eq!(
        scenario.deliver_at("2026-10-22T23:00:00Z", "tokens").await,
        json!([])
    );
    assert_eq!(scenario.app.count_rows("reminder WHERE NOT sent").await, 0);
}

#[tokio::test]
async fn delayed_reminder_survives_an_edit_of_its_item() {
    let scenario = Scenario::start().await;
    let item = add_deadline(&scenario.owner, THURSDAY).await;
    scenario.app.clock.set("2026-10-20T18:00:00Z");

    scenario
        .owner
        .edit_item(&item, json!({ "title": "Return slip" }))
        .await
        .expect_success();

    assert_eq!(
        scenario.deliver_at("2026-10-20T19:00:00Z", "message").await,
        json!(["Thursday: return slip (Amy)"])
    );
}

#[tokio::test]
async fn failed_push_is_retried_later_for_its_device_only() {
    let scenario = Scenario::start().await;
    register_device(&scenario.owner, "sam-tablet", "ios").await;
    add_deadline(&scenario.owner, THURSDAY).await;
    scenario
        .gateway
        .fail_once("sam-tablet", "ServiceUnavailable");

    assert_eq!(
        scenario.deliver_at(TUESDAY_EVENING, "tokens").await,
        json!([["sam-phone"]])
    );
    assert_eq!(
        scenario.deliver_at("2026-10-20T17:00:05Z", "tokens").await,
        json!([["sam-tablet"]])
    );
}

#[tokio::test]
async fn dead_tokens_are_dropped() {
    let scenario = Scenario::start().await;
    register_device(&scenario.owner, "old-iphone", "ios").await;
    register_device(&scenario.owner, "old-android", "android").await;
    add_deadline(&scenario.owner, THURSDAY).await;
    scenario.gateway.fail_once("old-iphone", "Unregistered");
    scenario
        .gateway
        .fail_once("old-android", "Requested entity was not found.");

    scenario.deliver_at(TUESDAY_EVENING, "tokens").await;

    assert_eq!(
        scenario.deliver_at(WEDNESDAY_EVENING, "tokens").await,
        json!([["sam-phone"]])
    );
}

#[tokio::test]
async fn token_belongs_to_the_user_who_registered_it_last() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;

    register_device(
        &scenario.app.sign_in("kim@example.com").await,
        "sam-phone",
        "ios",
    )
    .await;

    assert_eq!(
        scenario.deliver_at(TUESDAY_EVENING, "tokens").await,
        json!([])
    );
}

#[tokio::test]
async fn user_keeps_their_ten_newest_tokens() {
    let scenario = Scenario::start().await;
    scenario.app.clock.advance(TimeDelta::seconds(1));

    for index in 0..10 {
        register_device(&scenario.owner, &format!("token-{index}"), "ios").await;
    }

    assert_eq!(scenario.app.count_rows("device").await, 10);
    assert_eq!(
        scenario
            .app
            .count_rows("device WHERE token = 'sam-phone'")
            .await,
        0
    );
}

#[tokio::test]
async fn malformed_token_is_invalid_input() {
    let scenario = Scenario::start().await;
    for token in ["", "a/b", "a\0b", &"a".repeat(1_025)] {
        let response = scenario
            .owner
            .post("/devices", json!({ "token": token, "platform": "ios" }))
            .await;
        response.assert_error(422, "invalid_input");
    }
}

#[tokio::test]
async fn edit_does_not_wait_for_a_push_in_flight() {
    let scenario = Scenario::start().await;
    let item = add_deadline(&scenario.owner, THURSDAY).await;
    let pause = scenario.gateway.pause.write().await;

    let (tokens, ()) = tokio::join!(scenario.deliver_at(TUESDAY_EVENING, "tokens"), async {
        scenario.gateway.request_received.notified().await;
        scenario
            .owner
            .edit_item(&item, json!({ "isDone": true }))
            .await
            .expect_success();
        drop(pause);
    });

    assert_eq!(tokens, json!([["sam-phone"]]));
}

#[tokio::test]
async fn batch_that_is_interrupted_before_its_commit_stays_due() {
    let scenario = Scenario::start().await;
    add_deadline(&scenario.owner, THURSDAY).await;
    let _pause = scenario.gateway.pause.write().await;

    tokio::select! {
        _ = scenario.deliver_at(TUESDAY_EVENING, "tokens") => panic!("the gateway is paused"),
        () = scenario.gateway.request_received.notified() => {}
    }

    assert_eq!(
        scenario
            .app
            .count_rows("(SELECT FROM reminder WHERE NOT sent FOR UPDATE) AS due")
            .await,
        2
    );
}

#[tokio::test]
async fn concurrent_senders_push_once_to_each_device() {
    let scenario = Scenario::start().await;
    let sql = "WITH new_user AS (
                   INSERT INTO app_user (id, created_at) SELECT gen_random_uuid(), now() FROM generate_series(1, 450) RETURNING id
               ), new_member AS (
                   INSERT INTO member (id, household_id, user_id, display_name, role, reminder_offset_days, joined_at)
                   SELECT new_user.id, household.id, new_user.id, 'Alex', 'adult', '{2}', now() FROM new_user, household
               )
               INSERT INTO device (token, platform, user_id, session_id, registered_at)
               SELECT new_user.id || suffix, 'ios', new_user.id, session.id, now()
               FROM new_user, session, unnest(ARRAY['-phone', '-tablet']) AS suffix";
    scenario.app.execute_sql(sql).await;
    add_deadline(&scenario.owner, THURSDAY).await;
    add_deadline(&scenario.owner, THURSDAY).await;
    scenario.app.clock.set(TUESDAY_EVENING);

    let state = &scenario.app.state;
    tokio::try_join!(deliver_due_reminders(state), deliver_due_reminders(state)).unwrap();

    let accepted = scenario.gateway.take_accepted();
    assert_eq!(accepted.len(), 901);
    assert!(
        accepted
            .windows(2)
            .all(|pair| pair[0]["tokens"] != pair[1]["tokens"])
    );
    assert!(
        accepted
            .iter()
            .all(|push| push["title"] == "2 school reminders")
    );
}
