//! Tests of the crate's public functions.

mod amounts;
mod audience;
mod cancellations;
mod case;
mod changes;
mod corpus;
mod date_forms;
mod dates;
mod details;
mod event_titles;
mod group_context;
mod group_roles;
mod last_days;
mod layout;
mod passing_dates;
mod preparation;
mod properties;
mod request_titles;
mod requests;
mod search;
mod series;
mod support;
mod time_sources;
mod times;
mod todos;
