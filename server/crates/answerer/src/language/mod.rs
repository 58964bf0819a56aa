//! Words, phrases and their meanings, driven by the tables in `data/`.

mod cue;
mod dates;
mod phrase_table;
mod season;
mod spelling;
mod vocabulary;
mod words;

pub use cue::{Cue, Cues};
pub use dates::find_dates_except_names;
pub use season::{is_season, list_season_terms};
pub use spelling::{correct_word, is_table_word};
pub use vocabulary::{
    Terms, WordClass, classify_word, find_concepts, is_activity, is_occasion, is_preparation,
    list_broader_terms, list_names, list_terms,
};
pub use words::{Word, collapse_whitespace, split_words, stem_word};
