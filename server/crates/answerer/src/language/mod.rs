//! Words, phrases and their meanings, driven by the tables in `data/`.

mod cue;
mod dates;
mod phrase_table;
mod season;
mod spelling;
mod vocabulary;
mod word_list;
mod words;

pub use cue::{Cue, Cues};
pub use dates::find_dates_except_names;
pub use season::{get_season_terms, is_season};
pub use spelling::{LetterWords, is_table_word};
pub use vocabulary::{
    Terms, TextTerms, WordClass, classify_word, find_concepts, is_activity, is_generic,
    is_named_object, is_occasion, is_preparation, is_session, list_names, name_numbered_noun,
};
pub use word_list::WordList;
pub use words::{Word, collapse_whitespace, list_word_texts, split_words, stem_word};
