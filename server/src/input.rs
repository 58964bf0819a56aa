//! Request value types that are cleaned and validated as they are deserialised.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, SubsecRound, Utc};
use serde::Deserialize;
use utoipa::ToSchema;

/// The years that a date in a request may have.
pub const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2100;
const MAX_EMAIL_LENGTH: usize = 254;
const MAX_REMINDER_OFFSET_DAYS: i16 = 14;

/// Defines a text type that is passed through `$clean` and then has `$min` to `$max` characters.
macro_rules! define_text_type {
    ($name:ident, $clean:path, $min:tt..=$max:tt) => {
        #[derive(Debug, Clone, serde::Deserialize, utoipa::ToSchema)]
        #[serde(try_from = "String")]
        #[schema(min_length = $min, max_length = $max)]
        pub struct $name(pub String);

        impl $name {
            pub const MAX_LENGTH: usize = $max;
        }

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                $crate::input::check_length($clean(&text), $min..=Self::MAX_LENGTH).map(Self)
            }
        }
    };
}
pub(crate) use define_text_type;

/// Replaces each run of white space and control characters with one space, and trims.
pub fn clean_line(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Removes control characters other than line feeds and tabs, and trims. PostgreSQL rejects NUL.
pub fn clean_text(text: &str) -> String {
    let is_removed = |character: char| character.is_control() && !matches!(character, '\n' | '\t');
    text.replace(is_removed, "").trim().to_owned()
}

pub fn check_length(text: String, length_range: RangeInclusive<usize>) -> Result<String, String> {
    let length = text.chars().count();
    if length_range.contains(&length) {
        return Ok(text);
    }
    let (min, max) = length_range.into_inner();
    Err(format!(
        "expected {min} to {max} characters, found {length}"
    ))
}

/// A blank optional field is stored as NULL.
pub fn discard_blank(text: String) -> Option<String> {
    (!text.is_empty()).then_some(text)
}

/// The first `max_length` characters of `text`.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    text.chars().take(max_length).collect()
}

/// A trimmed, lower-case email address.
#[derive(Debug, Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email)]
pub struct EmailAddress(pub String);

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let email = text.trim().to_lowercase();
        let is_valid = email.len() <= MAX_EMAIL_LENGTH
            && !email.contains(char::is_control)
            && email
                .parse::<lettre::Address>()
                .is_ok_and(|address| address.domain().contains('.'));
        is_valid
            .then_some(Self(email))
            .ok_or("expected an email address")
    }
}

/// An RFC 3339 time in the years 2000 to 2100.
#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "DateTime<Utc>")]
pub struct Timestamp(pub DateTime<Utc>);

impl TryFrom<DateTime<Utc>> for Timestamp {
    type Error = String;

    fn try_from(instant: DateTime<Utc>) -> Result<Self, String> {
        check_year(instant.year())?;
        Ok(Self(instant.trunc_subsecs(0)))
    }
}

pub fn check_year(year: i32) -> Result<(), String> {
    if SUPPORTED_YEARS.contains(&year) {
        return Ok(());
    }
    Err(format!(
        "expected a year in {SUPPORTED_YEARS:?}, found {year}"
    ))
}

/// Days before an item on which to remind, each from 0 to 14. Stored descending, with no repeats.
#[derive(Debug, Clone, Deserialize, ToSchema)]
#[serde(try_from = "Vec<i16>")]
pub struct ReminderOffsetDays(pub Vec<i16>);

impl TryFrom<Vec<i16>> for ReminderOffsetDays {
    type Error = String;

    fn try_from(mut days: Vec<i16>) -> Result<Self, String> {
        if let Some(day) = days
            .iter()
            .find(|day| !(0..=MAX_REMINDER_OFFSET_DAYS).contains(day))
        {
            return Err(format!(
                "expected 0 to {MAX_REMINDER_OFFSET_DAYS} days, found {day}"
            ));
        }
        days.sort_unstable_by(|left, right| right.cmp(left));
        days.dedup();
        Ok(Self(days))
    }
}
