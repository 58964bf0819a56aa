//! The words that a date implies: a fair in December is "the Christmas fair".

use chrono::{Datelike, NaiveDate};

use super::{Terms, stem_word};

const SEASONS: [(&str, &[u32]); 7] = [
    ("christmas", &[11, 12]),
    ("winter", &[11, 12, 1, 2]),
    ("spring", &[2, 3, 4, 5]),
    ("easter", &[3, 4]),
    ("summer", &[5, 6, 7]),
    ("autumn", &[9, 10, 11]),
    ("halloween", &[10]),
];

pub fn list_season_terms(date: NaiveDate) -> Terms {
    let seasons = SEASONS
        .iter()
        .filter(|(_, months)| months.contains(&date.month()));
    let month_name = date.format("%B").to_string().to_lowercase();
    seasons
        .map(|(name, _)| *name)
        .chain([month_name.as_str()])
        .map(stem_word)
        .collect()
}

pub fn is_season(stem: &str) -> bool {
    SEASONS.iter().any(|(name, _)| stem_word(name) == stem)
}
