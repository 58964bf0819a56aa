//! Writes the titles of items from the letter's own words.

mod context;
mod event;
mod heading;
mod introduction;
mod name;
mod phrase;
mod request;
mod row;
mod school_calendar;

pub use context::{find_topic, read_candidate};
pub use event::{EventName, name_event};
pub use name::{Name, render_text};
pub use phrase::{
    CLEAR_SCORE, Phrase, find_event_phrase, find_governor, find_noun_phrases, is_bracketed,
    is_distinctive, is_verb,
};
pub use request::{
    PLAIN_OBJECT, Request, is_action, is_decisive, is_enrolment, read_request, takes_topic,
};
pub use school_calendar::{find_term_name, name_term_day};
