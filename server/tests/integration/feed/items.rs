//! How a feed's events become items, and how a refetch updates them.

use bookbag_server::feed::fetch_feed;
use serde_json::json;

use super::{CAROL_SERVICE, NON_UNIFORM_DAY, Scenario};

const LETTER: &str = "Non-uniform day: Friday 13 November.";

#[tokio::test]
async fn event_becomes_a_confirmed_item_that_quotes_the_feed() {
    let scenario = Scenario::start(&[
        NON_UNIFORM_DAY,
        &format!("{CAROL_SERVICE}|DURATION:PT90M|LOCATION:St Anne's"),
    ])
    .await;

    let item = scenario.find_item("Carol service").await;

    assert_eq!(
        json!([
            item["state"],
            item["externalUid"],
            item["startAt"],
            item["endAt"],
            item["schoolId"]
        ]),
        json!([
            "confirmed",
            "carols",
            "2026-12-15T14:00:00Z",
            "2026-12-15T15:30:00Z",
            scenario.get_school().await["id"]
        ])
    );
    assert_eq!(
        item["evidence"]["text"],
        "Carol service: Tuesday 15 December 2026, 2pm to 3:30pm, at St Anne's."
    );
    assert_eq!(
        scenario
            .app
            .count_rows("source WHERE kind = 'feed' AND status = 'done'")
            .await,
        1
    );
}

#[tokio::test]
async fn event_goes_to_the_children_of_its_year_group() {
    let scenario = Scenario::start(&[
        "SUMMARY:Year 3 trip|DTSTART:20261102",
        "SUMMARY:Swimming gala|CATEGORIES:Year 4|DTSTART:20261103",
        "SUMMARY:Fair|DESCRIPTION:Year 6 are running all of the stalls|DTSTART:20261104",
    ])
    .await;

    let children = &scenario.owner.get_household().await["children"];
    let (amy, leo) = (&children[0]["id"], &children[1]["id"]);
    assert_eq!(
        scenario.list_values("childIds").await,
        json!([[amy], [leo], [amy, leo]])
    );
}

#[tokio::test]
async fn event_for_another_year_group_is_in_the_source_and_not_in_the_plan() {
    let scenario = Scenario::start(&[
        "SUMMARY:Year 6 residential|DTSTART:20261102",
        "SUMMARY:Bikeability|DESCRIPTION:Year 5 only|DTSTART:20261103",
    ])
    .await;

    assert_eq!(scenario.list_values("title").await, json!([]));
    assert_eq!(
        scenario
            .app
            .count_rows("source WHERE body_text LIKE 'Year 6 residential: Monday 2 November%'")
            .await,
        1
    );
}

#[tokio::test]
async fn change_of_year_group_swaps_the_items() {
    let scenario = Scenario::start(&[
        "SUMMARY:Year 3 trip|DTSTART:20261102",
        "SUMMARY:Year 5 trip|DTSTART:20261103",
    ])
    .await;
    let mut amy = scenario.owner.get_household().await["children"][0].clone();
    amy["yearGroup"] = "Year 5".into();

    let path = format!("/children/{}", amy["id"].as_str().unwrap());
    scenario.owner.put(&path, amy).await.expect_success();
    scenario.app.run_jobs().await;

    assert_eq!(scenario.list_values("title").await, json!(["Year 5 trip"]));
}

#[tokio::test]
async fn instances_of_a_rule_share_a_series() {
    let scenario =
        Scenario::start(&["UID:a|SUMMARY:Choir|DTSTART:20261020T153000|RRULE:FREQ=WEEKLY;COUNT=2"])
            .await;

    let series_ids = scenario.list_values("seriesId").await;

    assert!(series_ids[0].is_string() && series_ids[0] == series_ids[1]);
    assert_eq!(
        scenario.list_values("startAt").await,
        json!(["2026-10-20T14:30:00Z", "2026-10-27T15:30:00Z"])
    );
}

#[tokio::test]
async fn renamed_and_moved_event_updates_its_item() {
    let scenario = Scenario::start(&[CAROL_SERVICE]).await;
    let original_ids = scenario.list_values("id").await;

    scenario
        .publish(&["UID:carols|SUMMARY:Christmas concert|DTSTART:20261216T100000"])
        .await;

    assert_eq!(scenario.list_values("id").await, original_ids);
    assert_eq!(
        scenario.find_item("Christmas concert").await["startAt"],
        "2026-12-16T10:00:00Z"
    );
}

#[tokio::test]
async fn refetch_keeps_edits_and_ticks_and_updates_the_other_fields() {
    let scenario = Scenario::start(&[CAROL_SERVICE]).await;
    let edit = json!({ "title": "Amy's solo", "isDone": true });
    scenario
        .owner
        .edit_item(&scenario.find_item("Carol service").await, edit)
        .await
        .expect_success();

    scenario
        .publish(&["UID:carols|SUMMARY:Carols|DTSTART:20261215T150000"])
        .await;

    let item = scenario.find_item("Amy's solo").await;
    assert_eq!(
        json!([item["state"], item["startAt"]]),
        json!(["done", "2026-12-15T15:00:00Z"])
    );
}

#[tokio::test]
async fn deleted_item_does_not_come_back() {
    let scenario = Scenario::start(&[CAROL_SERVICE]).await;
    let item = scenario.find_item("Carol service").await;
    scenario
        .owner
        .edit_item(&item, json!({ "isDeleted": true }))
        .await
        .expect_success();

    scenario.publish(&[CAROL_SERVICE, NON_UNIFORM_DAY]).await;

    assert_eq!(
        scenario.list_values("title").await,
        json!(["Non-uniform day"])
    );
}

#[tokio::test]
async fn regenerated_uids_keep_each_item_on_its_event() {
    let scenario = Scenario::start(&[
        "UID:1|SUMMARY:Fair|DTSTART:20261105",
        "UID:2|SUMMARY:Play|DTSTART:20261106",
    ])
    .await;
    let original_ids = scenario.list_values("id").await;

    scenario
        .publish(&[
            "UID:2|SUMMARY:Fair|DTSTART:20261105",
            "UID:3|SUMMARY:Play|DTSTART:20261106",
        ])
        .await;

    assert_eq!(scenario.list_values("id").await, original_ids);
    assert_eq!(
        scenario.list_values("state").await,
        json!(["confirmed", "confirmed"])
    );
}

#[tokio::test]
async fn letter_about_a_feed_event_adds_no_item() {
    let scenario = Scenario::start(&[NON_UNIFORM_DAY]).await;
    let original_ids = scenario.list_values("id").await;

    scenario.app.add_letter(&scenario.owner, LETTER).await;

    assert_eq!(scenario.list_values("id").await, original_ids);
}

#[tokio::test]
async fn feed_event_that_a_letter_announced_adds_no_item() {
    let scenario = Scenario::start(&[]).await;
    scenario.app.add_letter(&scenario.owner, LETTER).await;

    scenario.publish(&[NON_UNIFORM_DAY]).await;

    assert_eq!(
        scenario.list_values("externalUid").await,
        json!(["non-uniform"])
    );
    assert_eq!(scenario.app.count_rows("plan_item_source").await, 2);
}

#[tokio::test]
async fn refetch_keeps_the_time_that_a_letter_added() {
    let scenario = Scenario::start(&["UID:a|SUMMARY:Carol service|DTSTART:20261215"]).await;
    scenario
        .app
        .add_letter(
            &scenario.owner,
            "Carol service: Tuesday 15 December at 2pm.",
        )
        .await;

    scenario
        .publish(&["UID:a|SUMMARY:Carol service|DTSTART:20261215|LOCATION:Hall"])
        .await;

    assert_eq!(
        scenario.list_values("startAt").await,
        json!(["2026-12-15T14:00:00Z"])
    );
}

async fn count_import_statements(event_count: usize) -> usize {
    let scenario = Scenario::start(&[]).await;
    let events: Vec<String> = (0..event_count)
        .map(|index| {
            format!(
                "UID:{index}|SUMMARY:Non-uniform day {index}|DTSTART:202611{:02}",
                index % 28 + 1
            )
        })
        .collect();
    scenario
        .host
        .set_events(&events.iter().map(String::as_str).collect::<Vec<_>>());
    let school_id = scenario.get_school().await["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();

    let import = async {
        fetch_feed(&scenario.app.state, school_id, false)
            .await
            .unwrap()
    };
    let statement_count = scenario.app.count_statements(import).await;

    assert_eq!(
        scenario.app.count_rows("plan_item").await,
        event_count as i64
    );
    statement_count
}

#[tokio::test]
async fn five_thousand_events_take_as_many_statements_as_one() {
    let statement_count = count_import_statements(1).await;

    assert_eq!(count_import_statements(5_000).await, statement_count);
}
