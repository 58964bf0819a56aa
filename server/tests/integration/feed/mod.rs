//! School calendar feeds, fetched from a loopback server.

mod ask;
mod cancellation;
mod fetching;
mod host;
mod items;

use bookbag_server::auth::find_member;
use bookbag_server::entity::household;
use bookbag_server::feed::queue_due_feeds;
use chrono::TimeDelta;
use sea_orm::{ActiveModelTrait, IntoActiveModel, Set};
use serde_json::{Value, json};

use self::host::FeedHost;
use crate::support::{Client, TestApp, build_new_household};

const NON_UNIFORM_DAY: &str = "UID:non-uniform|SUMMARY:Non-uniform day|DTSTART:20261113";
const CAROL_SERVICE: &str = "UID:carols|SUMMARY:Carol service|DTSTART:20261215T140000";

/// A subscribed household whose school has a feed. The clock starts on 19 October 2026.
struct Scenario {
    app: TestApp,
    owner: Client,
    host: FeedHost,
}

impl Scenario {
    /// The first fetch has run.
    async fn start(events: &[&str]) -> Self {
        let host = FeedHost::start(events).await;
        let scenario = Self::save_url(host.get_url(), host, &["127.0.0.1/32"]).await;
        scenario.app.run_jobs().await;
        scenario
    }

    /// The first fetch is queued.
    async fn save_url(url: String, host: FeedHost, allowed_networks: &[&str]) -> Self {
        let networks = allowed_networks
            .iter()
            .map(|network| network.parse().unwrap())
            .collect();
        let app = TestApp::start_with(|config| config.feed_allowed_networks = networks).await;
        let owner = app.sign_in("sam@example.com").await;
        let mut household = build_new_household();
        household["schools"][0]["calendarFeedUrl"] = url.into();
        owner.post("/households", household).await.expect_success();
        let scenario = Self { app, owner, host };
        scenario.set_subscription_end("2030-01-01T00:00:00Z").await;
        scenario
    }

    async fn set_subscription_end(&self, ends_at: &str) {
        let caller = find_member(&self.app.state, self.owner.get_user_id())
            .await
            .unwrap();
        let household = household::ActiveModel {
            trial_ends_at: Set(caller.household.created_at),
            subscription_ends_at: Set(Some(ends_at.parse().unwrap())),
            ..caller.household.into_active_model()
        };
        household.update(&self.app.state.database).await.unwrap();
    }

    async fn advance_days(&self, day_count: i64) {
        self.app.clock.advance(TimeDelta::days(day_count));
        queue_due_feeds(&self.app.state).await.unwrap();
        self.app.run_jobs().await;
    }

    /// Publishes `events`, and lets the next daily fetch run.
    async fn publish(&self, events: &[&str]) {
        self.host.set_events(events);
        self.advance_days(1).await;
    }

    async fn get_school(&self) -> Value {
        self.owner.get_household().await["schools"][0].clone()
    }

    async fn get_school_path(&self) -> String {
        format!(
            "/schools/{}",
            self.get_school().await["id"].as_str().unwrap()
        )
    }

    async fn find_item(&self, title: &str) -> Value {
        let items = self.owner.list_items().await;
        items
            .into_iter()
            .find(|item| item["title"] == title)
            .expect(title)
    }

    /// The value of `field` in each item of the plan, in order of date.
    async fn list_values(&self, field: &str) -> Value {
        json!(
            self.owner
                .list_items()
                .await
                .iter()
                .map(|item| &item[field])
                .collect::<Vec<_>>()
        )
    }
}
