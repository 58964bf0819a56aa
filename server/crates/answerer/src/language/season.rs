//! The words that a date implies: a fair in December is "the Christmas fair".

use std::sync::LazyLock;

use chrono::{Datelike, Month, NaiveDate};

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

static SEASON_STEMS: LazyLock<Terms> =
    LazyLock::new(|| SEASONS.iter().map(|(name, _)| stem_word(name)).collect());

static TERMS_BY_MONTH: LazyLock<Vec<Terms>> = LazyLock::new(|| {
    let months = std::iter::successors(Some(Month::January), |month| Some(month.succ()));
    months.take(12).map(list_month_terms).collect()
});

pub fn get_season_terms(date: NaiveDate) -> &'static Terms {
    &TERMS_BY_MONTH[date.month0() as usize]
}

fn list_month_terms(month: Month) -> Terms {
    let seasons = SEASONS
        .iter()
        .filter(|(_, months)| months.contains(&month.number_from_month()));
    let month_name = month.name().to_lowercase();
    seasons
        .map(|(name, _)| *name)
        .chain([month_name.as_str()])
        .map(stem_word)
        .collect()
}

pub fn is_season(stem: &str) -> bool {
    SEASON_STEMS.contains(stem)
}
