//! Decides whether a line of a letter continues a section or starts another.

use bookbag_extraction::ItemType;
use chrono::Datelike;

use super::{
    DateMention, DateRole, Statement,
    letter::Line,
    section::{Section, find_main_section},
    theme::Theme,
};
use crate::language::{Cue, is_preparation};

/// What is known of a whole letter before it is divided.
pub struct Outline<'t> {
    /// The theme of a letter on one subject.
    pub title: Option<&'t Theme>,
    /// Whether it has rows that each give an event.
    pub has_diary: bool,
    /// Whether it is a few sentences on one subject.
    pub is_short_note: bool,
    /// Whether its sentences give at most one event's date.
    pub has_one_event: bool,
}

/// Returns the section that `line` continues, or `None` where it starts another.
pub fn choose_section(
    line: &Line,
    sections: &[Section],
    current_index: usize,
    outline: &Outline,
) -> Option<usize> {
    let title = outline.title;
    let current = &sections[current_index];
    let statement = &line.statement;
    if outline.has_diary && line.is_diary_entry() && (title.is_none() || current.is_dated()) {
        return None;
    }
    let continues_note = outline.is_short_note
        && !statement.is_dated_event()
        && !statement.is_cancellation()
        && !statement.cues.has(Cue::TopicShift)
        && (statement.theme.occasions.is_empty()
            || statement.amounts.is_empty() && statement.dates.is_empty());
    if !current.has_sentence || continues_note && sections.len() == 1 {
        return Some(current_index);
    }
    if statement.is_dated_event() {
        return continues_with_date(line, current, title).then_some(current_index);
    }

    let theme = &statement.theme;
    if theme.refers_to(&current.theme) || statement.cues.has(Cue::SameDay) && !line.starts_paragraph
    {
        return Some(current_index);
    }
    let follows_diary =
        outline.has_diary && title.is_none() && line.starts_paragraph && !theme.terms.is_empty();
    let is_referred_to = |section: &Section| theme.refers_to(&section.theme);
    if let Some(index) = sections.iter().position(is_referred_to) {
        return Some(index);
    }
    if follows_diary && !statement.cues.has_within(Cue::EventPrice, &(0..1)) {
        return None;
    }
    let main_index = title.map(|title| find_main_section(sections, title).unwrap_or(0));
    // After an aside on a meeting or a rehearsal, a letter on one subject returns to that subject.
    let is_about_aside = statement.is_follow_on()
        || !statement.times.is_empty()
        || statement.location_offset.is_some();
    if current
        .theme
        .occasions
        .iter()
        .any(|occasion| is_preparation(occasion))
        && !is_about_aside
        && !theme.terms.is_empty()
        && main_index.is_some()
        && theme.has_only_activities()
    {
        return main_index;
    }
    let names_other_occasion =
        !theme.occasions.is_empty() && !title.is_some_and(|title| theme.refers_to(title));
    let has_own_facts = !statement.dates.is_empty()
        || !statement.amounts.is_empty()
        || !statement.times.is_empty()
        || statement.is_cancellation();
    let is_unnamed = current.theme.terms.is_empty() && !line.starts_paragraph;
    let is_new = if is_unnamed || theme.terms.is_empty() {
        false
    } else if statement.cues.has(Cue::TopicShift) {
        true
    } else if outline.has_one_event
        && (!line.is_row || current.is_dated() && !statement.times.is_empty())
        && !statement.is_change()
        && (!line.starts_paragraph || title.is_some() && !names_other_occasion)
    {
        false
    } else if line.starts_paragraph {
        main_index.is_none() && !statement.is_follow_on()
            || names_other_occasion
                && (has_own_facts && !theme.has_only_activities() || line.is_heading())
    } else if line.is_row && main_index.is_none() {
        names_other_occasion || !statement.dates.is_empty()
    } else {
        names_other_occasion
            && has_own_facts
            && !statement.is_follow_on()
            && (!theme.has_only_activities()
                || statement.is_cancellation()
                || !statement.dates.is_empty() && title.is_none())
    };
    match main_index {
        _ if is_new => None,
        Some(index) if line.starts_paragraph && !theme.terms.is_empty() => Some(index),
        _ => Some(current_index),
    }
}

/// Whether `statement` changes something that an earlier letter announced, and that `current` is not about.
pub fn turns_to_earlier_topic(
    statement: &Statement,
    current: &Section,
    title: Option<&Theme>,
    earlier_sections: &[Section],
) -> bool {
    let theme = &statement.theme;
    // A title such as "Hot weather" gives the reason for several changes, and names none of them.
    let is_titled = title
        .is_some_and(|title| title.count_shared_terms(&current.theme) > 0 || !current.is_dated());
    let is_new_subject = |earlier: &Section| {
        (theme.names(&earlier.theme) || !is_titled && theme.refers_to(&earlier.theme))
            && current.theme.count_shared_terms(&earlier.theme) == 0
            && title.is_none_or(|title| title.count_shared_terms(&earlier.theme) == 0)
    };
    current.has_sentence
        && statement.is_change()
        && !statement.is_follow_on()
        && theme.count_shared_terms(&current.theme) == 0
        && earlier_sections.iter().any(is_new_subject)
}

fn continues_with_date(line: &Line, current: &Section, title: Option<&Theme>) -> bool {
    let statement = &line.statement;
    let theme = &statement.theme;
    // "It is rearranged for Thursday" can only be about the sentence before it.
    if statement.is_follow_on()
        && !line.starts_paragraph
        && statement.dates.iter().any(|date| date.is_replacement)
    {
        return true;
    }
    let is_other_occasion =
        theme.differs_from(&current.theme) && !current.theme.occasions.is_empty();
    if !current.is_dated() {
        let has_facts = current.statements.iter().any(|earlier| {
            !earlier.dates.is_empty() || !earlier.amounts.is_empty() || !earlier.times.is_empty()
        });
        let is_settled =
            current.statements.iter().any(Statement::is_cancellation) && !statement.is_change();
        let is_apart = title.is_none()
            && (line.starts_paragraph
                || has_facts && theme.count_shared_terms(&current.theme) == 0)
            || is_settled
            || statement.cues.has(Cue::TopicShift);
        let is_introduced = !has_facts
            && !is_settled
            && title.is_some_and(|title| theme.refers_to(title))
            && !current
                .theme
                .occasions
                .iter()
                .any(|occasion| is_preparation(occasion));
        return is_introduced
            || theme.terms.is_empty() && !is_term_date(statement)
            || theme.refers_to(&current.theme)
            || !is_apart && !is_other_occasion;
    }
    if is_other_occasion || is_term_date(statement) || current.statements.iter().any(is_term_date) {
        return false;
    }
    // A letter on one subject may give the reason for a change before the change itself.
    if title.is_some() && statement.is_change() && !line.is_row && !statement.is_cancellation() {
        return true;
    }
    let is_return = statement.cues.has(Cue::Ending)
        && theme.occasions.is_empty()
        && statement.cues.has(Cue::AsksTermStart);
    let starts_series = current
        .statements
        .iter()
        .all(|earlier| earlier.dates.is_empty())
        && statement.weekdays.is_empty()
        && (theme.refers_to(&current.theme)
            || theme.count_shared_terms(&current.theme) > 0
            || title.is_some() && statement.cues.has(Cue::FirstSession));
    let is_within_dates = |date: &DateMention| {
        let mut earlier_dates = current.statements.iter().flat_map(|earlier| &earlier.dates);
        earlier_dates
            .any(|earlier| (earlier.dates.start..=earlier.last_day()).contains(&date.dates.start))
    };
    let repeats_date = statement.dates.iter().any(is_within_dates);
    // "Amy's appointment is on Tuesday" singles one child out of the days just given.
    let is_own_slot = repeats_date
        && statement.audience.is_named
        && theme.occasions.is_empty()
        && title.is_some();
    if (is_return || is_own_slot) && !line.is_row
        || starts_series
        || repeats_weekly(statement, current)
    {
        return true;
    }
    let has_own_event = statement
        .items
        .iter()
        .any(|item| item.item_type == ItemType::Event)
        && !statement.is_change();
    if has_own_event
        && !theme.terms.is_empty()
        && theme.count_shared_terms(&current.theme) == 0
        && !title.is_some_and(|title| theme.refers_to(title))
    {
        return false;
    }
    let is_unnamed = theme.terms.is_empty()
        && !(line.is_row && line.starts_paragraph && !statement.audience.is_named);
    if line.is_row {
        return is_unnamed;
    }
    let completes_move = current
        .statements
        .iter()
        .any(|earlier| earlier.has_date(DateRole::Former))
        && !theme.differs_from(&current.theme);
    let is_replacement = statement.is_change()
        && (theme.refers_to(&current.theme)
            || !line.starts_paragraph && theme.occasions.is_empty());
    let is_aside = !line.starts_paragraph
        && theme.occasions.is_empty()
        && !statement.dates.is_empty()
        && statement.dates.iter().all(|date| date.is_relative);
    is_unnamed
        || repeats_date && !theme.differs_from(&current.theme)
        || completes_move && !statement.is_cancellation()
        || is_replacement
        || is_aside
        || statement.is_follow_on() && !line.starts_paragraph
}

/// "Lessons are every Tuesday" continues the section whose lessons start on a Tuesday.
fn repeats_weekly(statement: &Statement, current: &Section) -> bool {
    let mut dates = current.statements.iter().flat_map(|earlier| &earlier.dates);
    statement.dates.is_empty()
        && statement.theme.refers_to(&current.theme)
        && dates.any(|date| statement.weekdays.contains(&date.dates.start.weekday()))
}

fn is_term_date(statement: &Statement) -> bool {
    statement.dates.iter().any(DateMention::is_term_date)
}
