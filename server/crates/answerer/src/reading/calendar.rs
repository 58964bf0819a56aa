//! Decides from a whole letter which of its dates are term dates.

use chrono::Datelike;

use super::{
    DateMention, DateRole, Statement, TimeRole, date::keep_last_clause, letter::Line,
    list_surroundings, title::Title,
};
use crate::language::{Cue, Word, WordClass, WordList, classify_word, is_season, split_words};

/// Revises the roles of the dates in `lines`.
pub fn revise_term_dates(lines: &mut [Line], title: &Title) {
    let (is_on_one_subject, title) = (title.is_on_one_subject, &title.whole);
    let is_holiday_list = title
        .cues
        .has_any(&[Cue::Closure, Cue::HalfTerm, Cue::Holiday]);
    let is_about_occasion = !title.theme.occasions.is_empty() && !is_holiday_list;
    let dates = || lines.iter().flat_map(|line| &line.statement.dates);
    let has_break = dates().any(|date| date.is_term_date() && date.role != DateRole::TermStart);
    let is_calendar = !is_about_occasion
        && (has_break
            || title.cues.has(Cue::Calendar)
            || !is_on_one_subject && dates().any(DateMention::is_term_date));
    for line in lines {
        if is_calendar {
            read_weak_cues(line, is_holiday_list);
            continue;
        }
        discount_term_dates(&mut line.statement, is_about_occasion && is_on_one_subject);
        if !is_about_occasion && line.statement.dates.iter().all(is_near_holiday) {
            read_weak_cues(line, false);
        }
    }
}

/// Whether terms in the UK usually end or start around `date`.
fn is_near_holiday(date: &DateMention) -> bool {
    let start = date.dates.start;
    matches!(
        (start.month(), start.day()),
        (12, 12..) | (1, ..=10) | (3, 20..) | (4, _) | (6, 22..) | (7 | 8, _) | (9, ..=9)
    )
}

/// In a letter about a trip, "we return" does not start a term, and a closed venue does not close the school.
fn discount_term_dates(statement: &mut Statement, is_about_occasion: bool) {
    let is_about_school = is_about_school(&split_words(&statement.text));
    // The coach comes "back to school" too.
    let is_end_of_trip = is_about_occasion && !statement.terms.contains("term");
    for date in &mut statement.dates {
        if date.role == DateRole::Closure && is_about_occasion && !is_about_school
            || date.role == DateRole::TermStart && (!is_about_school || is_end_of_trip)
        {
            date.role = DateRole::Event;
        }
    }
}

fn is_about_school(words: &[Word]) -> bool {
    words
        .iter()
        .any(|word| WordList::SchoolWord.contains(&word.text))
}

/// Among term dates, "we finish on Friday" is an end of term, because it names nothing else that could finish.
fn read_weak_cues(line: &mut Line, is_holiday_list: bool) {
    let statement = &mut line.statement;
    let spans: Vec<_> = statement
        .dates
        .iter()
        .map(|date| date.offset..date.end_offset)
        .collect();
    let surroundings = list_surroundings(spans.iter(), &statement.text);
    for (date, (before, after)) in statement.dates.iter_mut().zip(surroundings) {
        let label = if before.len() <= "On ".len() {
            after
        } else {
            keep_last_clause(&statement.text, &before)
        };
        let mut words = split_words(&statement.text);
        words.retain(|word| label.contains(&word.span.start));
        let names_nothing_else = statement
            .cues
            .find_last(&[Cue::Booking, Cue::Paying, Cue::Paperwork], &label)
            .is_none()
            && words.iter().all(|word| {
                !statement.theme.terms.contains(&word.stem)
                    || is_season(&word.stem)
                    || classify_word(&word.stem) != WordClass::Distinctive
                    || statement.cues.has_within(Cue::TermStart, &word.span)
                    || WordList::CalendarWord.contains(&word.text)
            });
        let cue = statement
            .cues
            .find_last(&[Cue::WeakTermEnd, Cue::WeakTermStart], &label)
            .filter(|_| names_nothing_else);
        let is_listed =
            line.is_row && statement.theme.occasions.is_empty() && statement.times.is_empty();
        let is_season_only = !words.is_empty() && words.iter().all(|word| is_season(&word.stem));
        date.role = match (date.role, cue) {
            (DateRole::Event, Some(Cue::WeakTermEnd)) => DateRole::TermEnd,
            (DateRole::Event, Some(_)) => DateRole::TermStart,
            (DateRole::Event, None) if date.dates.end.is_some() && is_season_only => {
                DateRole::Holiday
            }
            (DateRole::Event, None) if is_holiday_list && is_listed => DateRole::Closure,
            (DateRole::TermStart, _) if !names_nothing_else && !is_about_school(&words) => {
                DateRole::Event
            }
            (role, _) => role,
        };
    }
    if statement.has_date(DateRole::TermEnd) {
        for time in statement
            .times
            .iter_mut()
            .filter(|time| time.times.end.is_none() && statement.theme.occasions.is_empty())
        {
            time.role = TimeRole::End;
        }
    }
}
