//! Pairs the occurrences of a fetch with the entries that earlier fetches stored.

use std::collections::HashMap;

use bookbag_calendar_feed::Occurrence;
use chrono::{NaiveDate, NaiveTime};

use crate::entity::feed_entry;

/// The values that one pass compares. The pass leaves the others at their defaults.
#[derive(Clone, Copy, Default, PartialEq, Eq, Hash)]
struct Identity<'a> {
    key: &'a str,
    title: &'a str,
    date: NaiveDate,
    time: Option<NaiveTime>,
}

type Pass = fn(Identity) -> Identity;

/// Strongest evidence first. Content goes before the key alone, because some feeds number their
/// events afresh on each request, so that yesterday's UID now names another event.
const PASSES: [Pass; 4] = [
    |identity| identity,
    |identity| Identity {
        key: "",
        ..identity
    },
    |identity| Identity {
        key: "",
        time: None,
        ..identity
    },
    |identity| Identity {
        key: identity.key,
        ..Identity::default()
    },
];

/// Returns, for each occurrence, the index of its entry. No entry is used twice.
///
/// `is_same_url` is false on the first read of a new URL, whose keys say nothing of the entries.
pub fn match_entries(
    occurrences: &[Occurrence],
    entries: &[feed_entry::Model],
    is_same_url: bool,
) -> Vec<Option<usize>> {
    let mut entry_indexes = vec![None; occurrences.len()];
    let mut is_matched = vec![false; entries.len()];
    let pass_count = if is_same_url {
        PASSES.len()
    } else {
        PASSES.len() - 1
    };
    for select_values in &PASSES[..pass_count] {
        let mut candidates: HashMap<Identity, Vec<usize>> = HashMap::new();
        for (index, entry) in entries
            .iter()
            .enumerate()
            .rev()
            .filter(|(index, _)| !is_matched[*index])
        {
            let identity = Identity {
                key: &entry.occurrence_key,
                title: &entry.title,
                date: entry.start_date,
                time: entry.start_time,
            };
            candidates
                .entry(select_values(identity))
                .or_default()
                .push(index);
        }
        for (occurrence, entry_index) in occurrences.iter().zip(&mut entry_indexes) {
            let identity = Identity {
                key: &occurrence.key,
                title: &occurrence.title,
                date: occurrence.date,
                time: occurrence.start_time,
            };
            if entry_index.is_none()
                && let Some(index) = candidates
                    .get_mut(&select_values(identity))
                    .and_then(Vec::pop)
            {
                *entry_index = Some(index);
                is_matched[index] = true;
            }
        }
    }
    entry_indexes
}
