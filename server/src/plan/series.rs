//! Expands a weekly or fortnightly item into dated items that share a `series_id`.

use std::ops::RangeInclusive;

use bookbag_extraction::{Recurrence, expand_series, is_closure};
use chrono::NaiveDate;
use chrono_tz::Tz;
use uuid::Uuid;

use super::draft::record_extracted_values;
use super::duplicate::is_duplicate;
use super::holiday::list_holidays;
use super::schedule::{LocalSchedule, get_schedule, set_schedule};
use crate::entity::household;
use crate::entity::plan_item::Model;

/// The occurrences of `first`, without bank holidays and the closures among `items`.
///
/// If one of them is already in `items` as part of a series, they all join that series.
pub fn expand_draft(
    first: Model,
    recurrence: Recurrence,
    items: &[Model],
    household: &household::Model,
) -> Vec<Model> {
    let time_zone = household.get_time_zone();
    // A series for another year group stays one item, so that it does not fill the review queue.
    let Some(schedule) = get_schedule(&first, time_zone).filter(|_| !first.child_ids.is_empty())
    else {
        return vec![first];
    };
    let mut closures = list_closures(items, &first, time_zone);
    closures.extend(
        list_holidays(household.region, schedule.date)
            .iter()
            .map(|holiday| holiday.date..=holiday.date),
    );

    let mut occurrences: Vec<Model> = expand_series(schedule.date, recurrence, &closures)
        .into_iter()
        .map(|date| {
            let mut occurrence = Model {
                id: Uuid::now_v7(),
                ..first.clone()
            };
            set_schedule(
                &mut occurrence,
                LocalSchedule {
                    date,
                    end_date: None,
                    ..schedule
                },
                time_zone,
            );
            record_extracted_values(&mut occurrence, time_zone);
            occurrence
        })
        .collect();
    let series_id = items
        .iter()
        .filter(|item| {
            occurrences
                .iter()
                .any(|occurrence| is_duplicate(item, occurrence))
        })
        .find_map(|item| item.series_id)
        .unwrap_or_else(Uuid::now_v7);
    for occurrence in &mut occurrences {
        occurrence.series_id = Some(series_id);
    }
    occurrences
}

fn list_closures(items: &[Model], draft: &Model, time_zone: Tz) -> Vec<RangeInclusive<NaiveDate>> {
    items
        .iter()
        .filter(|item| item.is_open() && item.confirmed_at.is_some())
        .filter(|item| {
            draft.child_ids.iter().all(|id| item.child_ids.contains(id)) && is_closure(&item.title)
        })
        .filter_map(|item| get_schedule(item, time_zone))
        .map(|schedule| schedule.date..=schedule.get_last_date())
        .collect()
}
