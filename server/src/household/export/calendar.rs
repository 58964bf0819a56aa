//! The plan as an iCalendar document. calcard escapes and folds the text.

use calcard::common::PartialDateTime;
use calcard::icalendar::{
    ICalendar, ICalendarComponent, ICalendarComponentType, ICalendarParameter,
    ICalendarProperty as Property, ICalendarValueType,
};
use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use chrono_tz::Tz;

use crate::entity::plan_item::{self, ItemState, ItemType};
use crate::entity::{child, household};
use crate::error::ApiResult;
use crate::household::store::{list_all_items, list_children};
use crate::plan::schedule::get_schedule;
use crate::state::App;

/// Holds what the phone's calendar does: the dated items that are confirmed or done.
pub async fn export_calendar(app: &App, household: &household::Model) -> ApiResult<String> {
    let children = list_children(&app.database, household.id).await?;
    let items = list_all_items(&app.database, household.id).await?;
    let events: Vec<_> = items
        .iter()
        .filter(|item| item.deleted_at.is_none() && item.proposal_kind.is_none())
        .filter(|item| matches!(item.get_state(), ItemState::Confirmed | ItemState::Done))
        .filter_map(|item| build_event(item, &children, household.get_time_zone()))
        .collect();

    let mut root = ICalendarComponent::new(ICalendarComponentType::VCalendar);
    root.add_property(Property::Version, "2.0".to_owned());
    root.add_property(Property::Prodid, "-//Bookbag//Plan//EN".to_owned());
    root.add_property(Property::Name, household.name.clone());
    // Each event's index in `components`, after the root.
    root.component_ids = (1..).take(events.len()).collect();
    let components = std::iter::once(root).chain(events).collect();
    Ok(ICalendar { components }.to_string())
}

fn build_event(
    item: &plan_item::Model,
    children: &[child::Model],
    time_zone: Tz,
) -> Option<ICalendarComponent> {
    let schedule = get_schedule(item, time_zone)?;
    let mut event = ICalendarComponent::new(ICalendarComponentType::VEvent);
    event.add_uid(&item.id.to_string());
    event.add_dtstamp(to_utc_value(item.updated_at));
    if item.all_day {
        add_date(&mut event, Property::Dtstart, schedule.date);
        add_date(
            &mut event,
            Property::Dtend,
            schedule.get_last_date() + Days::new(1),
        );
    } else {
        let start_at = item.get_scheduled_at()?;
        event.add_property(Property::Dtstart, to_utc_value(start_at));
        if let Some(end_at) = item.end_at.filter(|&end_at| end_at > start_at) {
            event.add_property(Property::Dtend, to_utc_value(end_at));
        }
    }
    event.add_property(Property::Summary, format_summary(item, children));
    if let Some(location) = &item.location {
        event.add_property(Property::Location, location.clone());
    }
    if let Some(notes) = &item.notes {
        event.add_property(Property::Description, notes.clone());
    }
    Some(event)
}

/// For example "Due: Trip payment (Amy, Leo)".
fn format_summary(item: &plan_item::Model, children: &[child::Model]) -> String {
    let prefix = match (item.has_open_proposal, item.item_type) {
        (true, _) => "Please check: ",
        (false, ItemType::Event) => "",
        (false, ItemType::Deadline | ItemType::Todo) => "Due: ",
    };
    let names: Vec<&str> = children
        .iter()
        .filter(|child| item.child_ids.contains(&child.id))
        .map(|child| child.first_name.as_str())
        .collect();
    if names.is_empty() {
        format!("{prefix}{}", item.title)
    } else {
        format!("{prefix}{} ({})", item.title, names.join(", "))
    }
}

fn to_utc_value(instant: DateTime<Utc>) -> PartialDateTime {
    PartialDateTime::from_utc_timestamp(instant.timestamp())
}

fn add_date(event: &mut ICalendarComponent, property: Property, date: NaiveDate) {
    let timestamp = date.and_time(NaiveTime::MIN).and_utc().timestamp();
    event.add_property_with_params(
        property,
        [ICalendarParameter::value(ICalendarValueType::Date)],
        PartialDateTime::from_date_timestamp(timestamp),
    );
}
