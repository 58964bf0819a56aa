//! Subscription states, signed transactions and the operator's grant.

use std::process::Command;

use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::signing::TestStore;
use crate::support::{
    Client, Response, TestApp, assert_reply, build_new_household, collect_field, merge_fields,
};

const DAY_SECONDS: i64 = 86_400;

/// A household on the first day of its trial, 19 October 2026.
struct Scenario {
    app: TestApp,
    store: TestStore,
    owner: Client,
}

impl Scenario {
    async fn start() -> Self {
        let store = TestStore::generate();
        let app = TestApp::start_with(|config| store.configure(config)).await;
        let owner = app.create_owner("sam@example.com").await;
        Self { app, store, owner }
    }

    /// `overrides` apply to a monthly subscription that starts now.
    async fn build_claims(&self, overrides: Value) -> Value {
        let claims = json!({
            "originalTransactionId": "1000001", "householdId": self.owner.get_household().await["id"],
            "plan": "monthly", "iat": self.get_timestamp(0), "expiresAt": self.get_timestamp(30),
        });
        merge_fields(claims, overrides)
    }

    fn get_timestamp(&self, days_from_now: i64) -> i64 {
        self.app.state.now().timestamp() + days_from_now * DAY_SECONDS
    }

    async fn submit_claims(&self, client: &Client, claims: &Value) -> Response {
        let body = json!({ "signedTransaction": self.store.sign_transaction(claims) });
        client.post("/billing/transactions", body).await
    }

    async fn purchase(&self, overrides: Value) -> Response {
        self.submit_claims(&self.owner, &self.build_claims(overrides).await)
            .await
    }

    async fn get_state(&self) -> Value {
        self.owner.get_household().await["subscriptionState"].clone()
    }

    async fn get_state_after(&self, duration: TimeDelta) -> Value {
        self.app.clock.advance(duration);
        self.get_state().await
    }

    async fn forward_after_expiry(&self, letters: &[&str]) {
        self.app.clock.advance(TimeDelta::days(7));
        let address = self.owner.get_inbound_address().await;
        for text in letters {
            self.app.clock.advance(TimeDelta::minutes(1));
            assert_reply(
                &self
                    .app
                    .forward_letter("sam@example.com", &address, text)
                    .await,
                "250",
            );
        }
    }
}

#[tokio::test]
async fn acceptance_10_ended_trial_makes_the_plan_read_only() {
    let scenario = Scenario::start().await;
    let item = scenario.owner.add_item(json!({})).await;
    assert_eq!(
        scenario.get_state_after(TimeDelta::days(7)).await,
        "expired"
    );
    scenario
        .owner
        .edit_item(&item, json!({ "isDone": true }))
        .await
        .assert_error(402, "subscription_required");
    assert_eq!(scenario.owner.list_items().await, [item]);
}

#[tokio::test]
async fn trial_lasts_to_its_last_second() {
    let scenario = Scenario::start().await;
    let duration = TimeDelta::days(7) - TimeDelta::seconds(1);
    assert_eq!(scenario.get_state_after(duration).await, "trial");
}

#[tokio::test]
async fn purchase_makes_the_household_active_until_its_expiry() {
    let scenario = Scenario::start().await;
    let household = scenario.purchase(json!({})).await.expect_success();
    assert_eq!(household["subscriptionState"], "active");
    assert_eq!(household["subscriptionPlan"], "monthly");
    assert_eq!(
        scenario.get_state_after(TimeDelta::days(30)).await,
        "expired"
    );
}

#[tokio::test]
async fn billing_issue_gives_three_writable_days_of_grace() {
    let scenario = Scenario::start().await;
    scenario.app.clock.advance(TimeDelta::days(30));
    let now = scenario.get_timestamp(0);
    scenario
        .purchase(json!({ "expiresAt": now, "billingIssueAt": now }))
        .await
        .expect_success();
    assert_eq!(
        scenario.get_state_after(TimeDelta::hours(71)).await,
        "grace"
    );
    scenario.owner.add_item(json!({})).await;
    assert_eq!(
        scenario.get_state_after(TimeDelta::hours(1)).await,
        "expired"
    );
}

#[tokio::test]
async fn transaction_signed_by_another_key_is_refused() {
    let scenario = Scenario::start().await;
    let token = TestStore::generate().sign_transaction(&scenario.build_claims(json!({})).await);
    scenario
        .owner
        .post(
            "/billing/transactions",
            json!({ "signedTransaction": token }),
        )
        .await
        .assert_error(400, "invalid_transaction");
    assert_eq!(scenario.get_state().await, "trial");
}

#[tokio::test]
async fn transaction_with_an_invalid_claim_is_refused() {
    let scenario = Scenario::start().await;
    for claims in [
        json!({ "plan": "weekly" }),
        json!({ "originalTransactionId": "\0" }),
        json!({ "expiresAt": null }),
        json!({ "billingIssueAt": 8_000_000_000_000_i64 }),
    ] {
        scenario
            .purchase(claims)
            .await
            .assert_error(400, "invalid_transaction");
    }
}

#[tokio::test]
async fn purchases_are_unavailable_without_a_public_key() {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    owner
        .post(
            "/billing/transactions",
            json!({ "signedTransaction": "a.b.c" }),
        )
        .await
        .assert_error(503, "billing_unavailable");
}

#[tokio::test]
async fn transaction_bought_for_another_household_is_refused() {
    let scenario = Scenario::start().await;
    let other_owner = scenario.app.create_owner("jo@example.com").await;
    let claims = scenario.build_claims(json!({})).await;
    scenario
        .submit_claims(&other_owner, &claims)
        .await
        .assert_error(409, "transaction_in_use");
}

#[tokio::test]
async fn subscription_covers_one_household_under_concurrent_requests() {
    let scenario = Scenario::start().await;
    let other_owner = scenario.app.create_owner("jo@example.com").await;
    let other_claims = scenario
        .build_claims(json!({ "householdId": other_owner.get_household().await["id"] }))
        .await;
    let claims = scenario.build_claims(json!({})).await;
    let (first, second) = tokio::join!(
        scenario.submit_claims(&scenario.owner, &claims),
        scenario.submit_claims(&other_owner, &other_claims),
    );
    let mut statuses = [first.status, second.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn subscription_of_a_deleted_household_can_be_restored_in_a_new_one() {
    let scenario = Scenario::start().await;
    let (owner, claims) = (&scenario.owner, scenario.build_claims(json!({})).await);
    scenario
        .submit_claims(owner, &claims)
        .await
        .expect_success();
    owner.delete("/household").await.expect_success();
    owner
        .post("/households", build_new_household())
        .await
        .expect_success();
    scenario
        .submit_claims(owner, &claims)
        .await
        .expect_success();
    assert_eq!(scenario.get_state().await, "active");
}

#[tokio::test]
async fn older_transaction_does_not_shorten_a_newer_one() {
    let scenario = Scenario::start().await;
    let older_claims = scenario.build_claims(json!({})).await;
    scenario.app.clock.advance(TimeDelta::days(30));
    let renewed = scenario.purchase(json!({})).await.expect_success();
    let replayed = scenario.submit_claims(&scenario.owner, &older_claims).await;
    assert_eq!(replayed.expect_success(), renewed);
}

#[tokio::test]
async fn older_transaction_does_not_undo_a_refund() {
    let scenario = Scenario::start().await;
    let older_claims = scenario.build_claims(json!({})).await;
    scenario
        .submit_claims(&scenario.owner, &older_claims)
        .await
        .expect_success();
    scenario.app.clock.advance(TimeDelta::days(10));
    scenario
        .purchase(json!({ "expiresAt": scenario.get_timestamp(0) }))
        .await
        .expect_success();
    scenario
        .submit_claims(&scenario.owner, &older_claims)
        .await
        .expect_success();
    assert_eq!(scenario.get_state().await, "expired");
}

#[tokio::test]
async fn lapsed_subscription_does_not_shorten_another() {
    let scenario = Scenario::start().await;
    let purchased = scenario.purchase(json!({})).await.expect_success();
    let lapsed = json!({
        "originalTransactionId": "999", "plan": "yearly",
        "iat": scenario.get_timestamp(1), "expiresAt": scenario.get_timestamp(-5),
    });
    assert_eq!(scenario.purchase(lapsed).await.expect_success(), purchased);
}

#[tokio::test]
async fn letters_wait_while_the_household_is_expired() {
    let scenario = Scenario::start().await;
    scenario
        .forward_after_expiry(&[
            "Year 3 trip on 13 November",
            "Year 4 swimming on 20 November",
        ])
        .await;
    assert_eq!(scenario.owner.get_household().await["queuedSourceCount"], 2);
    assert!(scenario.owner.list_items().await.is_empty());
}

#[tokio::test]
async fn queued_letters_are_processed_on_subscription() {
    let scenario = Scenario::start().await;
    scenario
        .forward_after_expiry(&[
            "Year 3 trip on 13 November",
            "Year 4 swimming on 20 November",
        ])
        .await;
    scenario.purchase(json!({})).await.expect_success();
    scenario.app.run_jobs().await;
    assert_eq!(scenario.owner.get_household().await["queuedSourceCount"], 0);
    assert_eq!(scenario.owner.list_items().await.len(), 2);
}

#[tokio::test]
async fn only_the_oldest_queued_letter_starts_even_if_a_second_transaction_arrives() {
    let scenario = Scenario::start().await;
    scenario
        .forward_after_expiry(&["First", "Second", "Third"])
        .await;
    scenario.purchase(json!({})).await.expect_success();
    scenario
        .purchase(json!({ "iat": scenario.get_timestamp(1) }))
        .await
        .expect_success();
    let newest_first = scenario.owner.get("/sources").await.expect_success();
    assert_eq!(
        collect_field(&newest_first["sources"], "status"),
        ["queued", "queued", "processing"]
    );
}

#[tokio::test]
async fn grant_lasts_to_the_end_of_its_last_day_and_releases_queued_letters() {
    let scenario = Scenario::start().await;
    scenario
        .forward_after_expiry(&["Year 3 trip on 13 November"])
        .await;
    scenario
        .app
        .grant_subscription(&scenario.owner, "2027-07-31")
        .await;
    let household = scenario.owner.get_household().await;
    assert_eq!(household["subscriptionEndsAt"], "2027-07-31T23:00:00Z");
    assert_eq!(household["queuedSourceCount"], 0);
}

#[tokio::test]
async fn grant_with_a_past_date_ends_the_earlier_grant() {
    let scenario = Scenario::start().await;
    scenario
        .app
        .grant_subscription(&scenario.owner, "2027-07-31")
        .await;
    scenario
        .app
        .grant_subscription(&scenario.owner, "2026-01-01")
        .await;
    assert_eq!(
        scenario.get_state_after(TimeDelta::days(7)).await,
        "expired"
    );
}

#[tokio::test]
async fn set_subscription_command_needs_only_the_database_url() {
    let scenario = Scenario::start().await;
    let household = scenario.owner.get_household().await;
    let output = Command::new(env!("CARGO_BIN_EXE_bookbag-server"))
        .args(["set-subscription", "--until", "2099-12-31", "--household"])
        .arg(household["inboundAlias"].as_str().unwrap())
        .env("DATABASE_URL", &scenario.app.state.config.database_url)
        .output()
        .unwrap();
    assert!(output.status.success(), "{output:?}");
    assert_eq!(scenario.get_state().await, "active");
}
