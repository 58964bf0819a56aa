//! Writes the titles of items from the letter's own words.

mod event;
mod name;
mod phrase;
mod request;
mod row;
mod school_calendar;

pub use event::{EventName, find_topic, name_event};
pub use name::{Name, render_text};
pub use phrase::{find_event_phrase, find_noun_phrases, is_distinctive, is_verb};
pub use request::{Request, read_request};
