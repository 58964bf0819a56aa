//! Reads a household's sources and items into topics: everything that was said about one event or request.

mod amount;
mod audience;
mod boundary;
mod calendar;
mod date;
mod item;
mod letter;
mod link;
mod location;
mod plan;
mod section;
mod sharing;
mod statement;
mod theme;
mod time;
mod title;
mod topic;

pub use amount::AmountRole;
pub use date::{DateMention, DateRole};
pub use statement::Statement;
pub use time::TimeRole;
pub use topic::{Topic, read_topics};

use std::ops::Range;

use crate::language::{Cue, Cues};

const CLAUSE_SEPARATORS: [&str; 6] = [", ", "; ", " and ", " but ", " so ", " with "];

/// Returns, for each of `spans`, the text before it and the text after it that belong to its clause.
fn list_surroundings<'a>(
    spans: impl Iterator<Item = &'a Range<usize>>,
    text: &str,
) -> Vec<(Range<usize>, Range<usize>)> {
    let spans: Vec<_> = spans.collect();
    let mut surroundings: Vec<_> = spans
        .iter()
        .map(|span| (0..span.start, span.end..text.len()))
        .collect();
    for (index, pair) in spans.windows(2).enumerate() {
        let gap = pair[0].end.min(pair[1].start)..pair[1].start;
        let separators = CLAUSE_SEPARATORS
            .iter()
            .filter_map(|separator| text[gap.clone()].find(separator));
        let boundary = separators.min().map(|offset| gap.start + offset);
        surroundings[index].1 = gap.start..boundary.unwrap_or(gap.end);
        surroundings[index + 1].0 = boundary.unwrap_or(gap.start)..gap.end;
    }
    surroundings
}

/// Returns the byte range of a sentence's first clause that gives a reason.
fn find_reason(text: &str, cues: &Cues) -> Option<Range<usize>> {
    let start = cues.list_spans(Cue::ReasonClause).next()?.start;
    let end = text[start..]
        .find([',', ';'])
        .map_or(text.len(), |length| start + length);
    // "Because so many are coming we are moving it" has no comma.
    let change = cues
        .list_spans(Cue::Changed)
        .find(|span| (start..end).contains(&span.start));
    let change_start = change.and_then(|span| match start {
        0 => Some(span.start),
        // "It clashes with an exam and has been moved".
        _ => Some(start + text[start..span.start].rfind(" and ")?),
    });
    Some(start..change_start.unwrap_or(end))
}

/// Returns the last `byte_count` bytes of `window`.
fn keep_end(window: &Range<usize>, byte_count: usize) -> Range<usize> {
    window.end.saturating_sub(byte_count).max(window.start)..window.end
}

/// Returns the first `byte_count` bytes of `window`.
fn keep_start(window: &Range<usize>, byte_count: usize) -> Range<usize> {
    window.start..window.end.min(window.start + byte_count)
}
