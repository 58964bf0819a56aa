//! When a feed is fetched, and how the result is reported.

use axum::Router;
use axum::response::Redirect;
use axum::routing::get;
use serde_json::{Value, json};
use tokio::net::TcpListener;

use super::host::FeedHost;
use super::{CAROL_SERVICE, NON_UNIFORM_DAY, Scenario};
use crate::support::{TestApp, build_new_household};

/// Saves the URL that `build_url` makes for a host's port, and returns the school once fetched.
async fn fetch_once(build_url: impl Fn(u16) -> String, allowed_networks: &[&str]) -> Value {
    let host = FeedHost::start(&[NON_UNIFORM_DAY]).await;
    let scenario = Scenario::save_url(build_url(host.address.port()), host, allowed_networks).await;
    scenario.app.run_jobs().await;
    scenario.get_school().await
}

#[tokio::test]
async fn saved_url_is_pending_until_its_dates_are_counted() {
    let host = FeedHost::start(&[NON_UNIFORM_DAY, CAROL_SERVICE]).await;
    let scenario = Scenario::save_url(host.get_url(), host, &["127.0.0.1/32"]).await;
    assert_eq!(scenario.get_school().await["isFeedPending"], true);

    scenario.app.run_jobs().await;

    let school = scenario.get_school().await;
    assert_eq!(
        json!([
            school["isFeedPending"],
            school["feedStatus"],
            school["feedEventCount"],
            school["feedLastFetchedAt"]
        ]),
        json!([false, "ok", 2, "2026-10-19T12:00:00Z"])
    );
}

#[tokio::test]
async fn webcal_url_is_fetched() {
    let school = fetch_once(
        |port| format!("webcal://127.0.0.1:{port}/calendar.ics"),
        &["127.0.0.1/32"],
    )
    .await;
    assert_eq!(school["feedEventCount"], 1);
}

#[tokio::test]
async fn redirect_is_followed() {
    let school = fetch_once(
        |port| format!("http://localhost:{port}/moved"),
        &["127.0.0.1/32"],
    )
    .await;
    assert_eq!(school["feedEventCount"], 1);
}

#[tokio::test]
async fn redirect_loop_is_unreachable() {
    let school = fetch_once(
        |port| format!("http://127.0.0.1:{port}/loop"),
        &["127.0.0.1/32"],
    )
    .await;
    assert_eq!(school["feedError"], "unreachable");
}

#[tokio::test]
async fn loopback_host_is_refused_by_default() {
    for host in ["127.0.0.1", "localhost"] {
        let school = fetch_once(|port| format!("http://{host}:{port}/calendar.ics"), &[]).await;
        assert_eq!(school["feedError"], "address_refused", "{host}");
    }
}

#[tokio::test]
async fn redirect_outside_the_allowed_networks_is_refused() {
    let host = FeedHost::start(&[NON_UNIFORM_DAY]).await;
    let listener = TcpListener::bind("[::1]:0").await.unwrap();
    let url = format!("http://{}/", listener.local_addr().unwrap());
    let router = Router::new().route("/", get(Redirect::temporary(&host.get_url())));
    tokio::spawn(axum::serve(listener, router).into_future());
    let scenario = Scenario::save_url(url, host, &["::1/128"]).await;

    scenario.app.run_jobs().await;

    assert_eq!(scenario.get_school().await["feedError"], "address_refused");
    assert!(scenario.host.list_response_statuses().is_empty());
}

#[tokio::test]
async fn url_with_another_scheme_is_invalid_input() {
    let app = TestApp::start().await;
    let mut household = build_new_household();
    household["schools"][0]["calendarFeedUrl"] = "ftp://school.example/calendar.ics".into();

    let response = app
        .sign_in("sam@example.com")
        .await
        .post("/households", household)
        .await;

    response.assert_error(422, "invalid_input");
}

#[tokio::test]
async fn each_failure_names_its_cause_and_cancels_nothing() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    let oversized_body = "x".repeat(10 * 1024 * 1024 + 1);
    for (status, body, expected_error) in [
        (404, "", "not_found"),
        (503, "", "unreachable"),
        (200, "<html>Please sign in</html>", "not_a_calendar"),
        (200, oversized_body.as_str(), "too_large"),
    ] {
        scenario.host.set_response(status, body);
        scenario.advance_days(1).await;

        assert_eq!(scenario.get_school().await["feedError"], expected_error);
        assert_eq!(scenario.list_values("state").await, json!(["confirmed"]));
    }
}

#[tokio::test]
async fn third_failure_in_a_row_sets_the_error_status_until_a_success() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    scenario.host.set_response(500, "");
    for expected_status in ["ok", "ok", "error"] {
        scenario.advance_days(1).await;
        assert_eq!(scenario.get_school().await["feedStatus"], expected_status);
    }

    scenario.publish(&[NON_UNIFORM_DAY]).await;

    let school = scenario.get_school().await;
    assert_eq!(
        json!([school["feedStatus"], school["feedError"]]),
        json!(["ok", null])
    );
}

#[tokio::test]
async fn feed_is_fetched_once_a_day_with_a_conditional_request() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;

    for day_count in [0, 1, 0, 1] {
        scenario.advance_days(day_count).await;
    }

    assert_eq!(scenario.host.list_response_statuses(), [200, 304, 304]);
}

#[tokio::test]
async fn unchanged_feed_is_read_again_after_a_week_to_extend_its_series() {
    let scenario =
        Scenario::start(&["UID:a|SUMMARY:Assembly|DTSTART:20261023|RRULE:FREQ=WEEKLY"]).await;
    let item_count = scenario.app.count_rows("plan_item").await;

    scenario.advance_days(7).await;

    assert_eq!(scenario.app.count_rows("plan_item").await, item_count + 1);
}

#[tokio::test]
async fn read_only_household_fetches_nothing() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    scenario.set_subscription_end("2026-10-19T13:00:00Z").await;

    scenario.publish(&[CAROL_SERVICE]).await;

    assert_eq!(scenario.host.list_response_statuses(), [200]);
}

#[tokio::test]
async fn refresh_fetches_at_once() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    scenario.host.set_events(&[NON_UNIFORM_DAY, CAROL_SERVICE]);
    let path = scenario.get_school_path().await + "/feed-refresh";

    let school = scenario.owner.post(&path, json!({})).await.expect_success();
    scenario.app.run_jobs().await;

    assert_eq!(school["isFeedPending"], true);
    assert_eq!(scenario.get_school().await["feedEventCount"], 2);
}

#[tokio::test]
async fn another_household_cannot_refresh_the_feed() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    let stranger = scenario.app.create_owner("kim@example.com").await;
    let path = scenario.get_school_path().await + "/feed-refresh";

    stranger
        .post(&path, json!({}))
        .await
        .assert_error(404, "not_found");
}
