//! Weekly series.

use bookbag_extraction::{ExtractedItem, Recurrence};

use super::fixture::Fixture;

fn build_series(plan: &Fixture, first_date: &str, last_date: &str) -> ExtractedItem {
    let recurrence = Some(Recurrence {
        interval_weeks: 1,
        last_date: last_date.parse().ok(),
    });
    ExtractedItem {
        recurrence,
        ..plan.build_event("PE", first_date)
    }
}

async fn list_series_dates(plan: &Fixture) -> Vec<String> {
    let items = plan.owner.list_items().await;
    let occurrences = items.iter().filter(|item| !item["seriesId"].is_null());
    occurrences
        .map(|item| item["startAt"].as_str().unwrap()[5..10].to_owned())
        .collect()
}

#[tokio::test]
async fn series_skips_a_known_closure() {
    let plan = Fixture::start().await;
    plan.merge_letter([plan.build_event("INSET day", "2026-11-10")])
        .await;
    plan.merge_letter([build_series(&plan, "2026-11-03", "2026-11-17")])
        .await;
    assert_eq!(list_series_dates(&plan).await, ["11-03", "11-17"]);
}

#[tokio::test]
async fn series_skips_a_bank_holiday() {
    let plan = Fixture::start().await;
    plan.merge_letter([build_series(&plan, "2026-12-18", "2027-01-08")])
        .await;
    assert_eq!(list_series_dates(&plan).await, ["12-18", "01-08"]);
}

#[tokio::test]
async fn later_letter_extends_the_same_series() {
    let plan = Fixture::start().await;
    plan.merge_letter([build_series(&plan, "2026-11-03", "2026-11-10")])
        .await;
    plan.merge_letter([build_series(&plan, "2026-11-10", "2026-11-17")])
        .await;
    let series_ids = plan.list_values("seriesId").await;
    assert_eq!(series_ids, vec![series_ids[0].clone(); 3]);
}
