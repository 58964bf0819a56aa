//! The closed sets of words in `data/word_lists.txt`.

use std::sync::LazyLock;

use rustc_hash::FxHashMap;
use serde::Deserialize;

use super::phrase_table::{parse_section_name, read_table};

/// A section of `data/word_lists.txt`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum WordList {
    QuestionWord,
    QuestionFiller,
    Connective,
    Determiner,
    SubjectPronoun,
    CircumstancePreposition,
    Honorific,
    SchoolStage,
    LocationPreposition,
    NumberedNoun,
    NextSchool,
    TravelVerb,
    GroupRoom,
    Preparation,
    Preliminary,
    SessionNoun,
    OrdinalNoun,
    AccessPoint,
    TimeOfDay,
    UnstemmedWord,
    CalendarWord,
    SchoolWord,
    EntryNoun,
    VenuePreposition,
}

static WORDS_BY_LIST: LazyLock<FxHashMap<WordList, Vec<&str>>> = LazyLock::new(|| {
    let mut words_by_list: FxHashMap<_, Vec<_>> = FxHashMap::default();
    for (section, line) in read_table(include_str!("../../data/word_lists.txt")) {
        let words = words_by_list.entry(parse_section_name(section));
        words.or_default().extend(line.split(' '));
    }
    words_by_list
});

impl WordList {
    pub fn get_words(self) -> &'static [&'static str] {
        &WORDS_BY_LIST[&self]
    }

    pub fn contains(self, word_text: &str) -> bool {
        self.get_words().contains(&word_text)
    }
}
