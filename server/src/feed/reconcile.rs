//! Computes what one fetch changes in the plan. No IO.

use std::collections::{HashMap, HashSet};

use bookbag_calendar_feed::{Feed, Occurrence};
use bookbag_extraction::{ExtractedItem, Household};
use chrono::{DateTime, Days, NaiveDate, Utc};
use uuid::Uuid;

use super::describe::describe_occurrences;
use super::entry::apply_entry_change;
use super::matching::match_entries;
use crate::entity::feed_entry::Model as Entry;
use crate::entity::plan_item::{Evidence, Model as Item, ProposalKind};
use crate::entity::source;
use crate::local_time::{to_instant, to_local_date};
use crate::plan::draft::build_draft;
use crate::plan::duplicate::{is_duplicate, update_from_duplicate};
use crate::plan::evidence::EvidenceText;
use crate::plan::schedule::get_schedule;

/// How long a past entry is kept, in case its event returns with a new date.
const ENTRY_RETENTION: Days = Days::new(60);

pub struct Context {
    pub household: Household,
    pub school_id: Uuid,
    pub source: source::Model,
    /// False on the first read of a URL, when `entries` came from another one.
    pub is_same_url: bool,
    pub entries: Vec<Entry>,
    /// The items of `entries`, and those that a new occurrence may duplicate.
    pub items: HashMap<Uuid, Item>,
    pub now: DateTime<Utc>,
}

#[derive(Default)]
pub struct Changes {
    pub body_text: String,
    /// The items that are new or differ from the stored ones.
    pub items: Vec<Item>,
    /// The entries that are new or differ from the stored ones.
    pub entries: Vec<Entry>,
    /// Each item of the feed, with its line in `body_text` if it has one.
    pub evidence: Vec<(Uuid, Option<Evidence>)>,
    /// The items that no longer concern the household, although the school has not cancelled them.
    pub withdrawn_item_ids: Vec<Uuid>,
    /// The past items that the feed stops tracking.
    pub expired_item_ids: Vec<Uuid>,
}

pub fn reconcile_feed(feed: &Feed, context: &Context) -> Changes {
    let mut reconciler = Reconciler::new(context);
    let entry_indexes = match_entries(&feed.occurrences, &context.entries, context.is_same_url);
    let matched_indexes: HashSet<usize> = entry_indexes.iter().flatten().copied().collect();
    let mut listed: Vec<(Occurrence, Listing)> =
        (feed.occurrences.iter().cloned().zip(entry_indexes))
            .map(|(occurrence, index)| {
                (
                    occurrence,
                    index.map_or(Listing::New, |index| {
                        Listing::Known(&context.entries[index])
                    }),
                )
            })
            .collect();
    for (index, entry) in context.entries.iter().enumerate() {
        if !matched_indexes.contains(&index) {
            listed.extend(reconciler.handle_absent_entry(entry, feed));
        }
    }
    listed.sort_by_key(|(occurrence, _)| (occurrence.date, occurrence.start_time));

    let (occurrences, listings): (Vec<_>, Vec<_>) = listed.into_iter().unzip();
    let (body_text, extracted_items) =
        describe_occurrences(&occurrences, &context.household, Some(context.school_id));
    let text = EvidenceText::new(&body_text);
    reconciler.changes.items.reserve(occurrences.len());
    for ((occurrence, listing), extracted) in occurrences.iter().zip(listings).zip(&extracted_items)
    {
        reconciler.handle_occurrence(occurrence, listing, extracted, &text);
    }
    Changes {
        body_text,
        ..reconciler.changes
    }
}

/// Why an occurrence has a line in the source's text.
enum Listing<'a> {
    New,
    Known(&'a Entry),
    /// No longer in the feed, and rebuilt from its entry.
    Absent(&'a Entry),
}

struct Reconciler<'a> {
    context: &'a Context,
    /// The stored items that no entry tracks, such as those from letters.
    untracked_items: HashMap<Option<NaiveDate>, Vec<&'a Item>>,
    changes: Changes,
}

impl<'a> Reconciler<'a> {
    fn new(context: &'a Context) -> Self {
        let tracked_ids: HashSet<Uuid> = context
            .entries
            .iter()
            .map(|entry| entry.plan_item_id)
            .collect();
        let mut untracked_items: HashMap<_, Vec<_>> = HashMap::new();
        for item in context
            .items
            .values()
            .filter(|item| !tracked_ids.contains(&item.id))
        {
            untracked_items
                .entry(item.extracted_date)
                .or_default()
                .push(item);
        }
        Self {
            context,
            untracked_items,
            changes: Changes::default(),
        }
    }

    /// Returns the entry's line if it keeps one.
    fn handle_absent_entry(
        &mut self,
        entry: &'a Entry,
        feed: &Feed,
    ) -> Option<(Occurrence, Listing<'a>)> {
        let Context {
            household,
            now,
            is_same_url,
            items,
            ..
        } = self.context;
        let item = &items[&entry.plan_item_id];
        let time_zone = household.time_zone;
        // Feeds drop an event once it has started.
        if to_instant(
            entry.start_date,
            entry.start_time.unwrap_or_default(),
            time_zone,
        ) <= *now
        {
            if entry.get_schedule().get_last_date() + ENTRY_RETENTION
                < to_local_date(*now, time_zone)
            {
                self.changes.expired_item_ids.push(item.id);
            }
            self.save_item(item.clone(), None);
            return None;
        }
        // A member or a letter has moved the event, so the feed is right to drop its old date.
        let is_moved =
            get_schedule(item, time_zone).is_some_and(|schedule| schedule.date != entry.start_date);
        let is_skipped = feed.may_have_skipped(&entry.occurrence_key, &entry.title);
        if !is_same_url || (is_moved && !is_skipped) {
            self.withdraw_item(item);
            return None;
        }
        let occurrence = Occurrence {
            is_cancelled: entry.is_cancelled || !is_skipped,
            ..entry.to_occurrence()
        };
        Some((occurrence, Listing::Absent(entry)))
    }

    fn handle_occurrence(
        &mut self,
        occurrence: &Occurrence,
        listing: Listing,
        extracted: &ExtractedItem,
        text: &EvidenceText,
    ) {
        let Context {
            household,
            school_id,
            source,
            items,
            now,
            ..
        } = self.context;
        let mut draft = build_draft(extracted, source, text, household.time_zone, *now);
        draft.external_uid = Some(occurrence.key.clone());
        draft.series_id = occurrence
            .series_key
            .as_ref()
            .map(|key| Uuid::new_v5(school_id, key.as_bytes()));
        let has_children = !draft.child_ids.is_empty();
        match listing {
            // An event for other year groups stays in the source's text, and out of the plan.
            Listing::New if !has_children => {}
            Listing::New => self.add_occurrence(occurrence, draft),
            Listing::Known(entry) if !has_children => {
                self.withdraw_item(&items[&entry.plan_item_id])
            }
            Listing::Known(entry) => {
                let item = &items[&entry.plan_item_id];
                let item = Item {
                    external_uid: draft.external_uid,
                    series_id: draft.series_id.or(item.series_id),
                    ..item.clone()
                };
                let new_entry = Entry::new(occurrence, item.id, *school_id, draft.child_ids);
                self.update_item(item, entry, new_entry, draft.evidence);
            }
            Listing::Absent(entry) => {
                let new_entry = Entry {
                    is_cancelled: occurrence.is_cancelled,
                    ..entry.clone()
                };
                self.update_item(
                    items[&entry.plan_item_id].clone(),
                    entry,
                    new_entry,
                    draft.evidence,
                );
            }
        }
    }

    fn add_occurrence(&mut self, occurrence: &Occurrence, draft: Item) {
        let mut item = draft.clone();
        if let Some(duplicate) = self.take_duplicate(&draft) {
            // A letter's move already puts the event on this date, or is about to.
            if duplicate.proposal_kind.is_some() {
                return;
            }
            item = Item {
                external_uid: draft.external_uid.clone(),
                source_id: draft.source_id,
                cancelled_at: duplicate.cancelled_at.or(draft.cancelled_at),
                ..duplicate.clone()
            };
            update_from_duplicate(&mut item, &draft, self.context.household.time_zone);
        }
        self.changes.entries.push(Entry::new(
            occurrence,
            item.id,
            self.context.school_id,
            draft.child_ids,
        ));
        self.save_item(item, draft.evidence);
    }

    fn take_duplicate(&mut self, draft: &Item) -> Option<&'a Item> {
        let candidates = self.untracked_items.get_mut(&draft.extracted_date)?;
        let index = candidates.iter().position(|item| {
            let is_candidate = match item.proposal_kind {
                None => true,
                Some(ProposalKind::Move) => {
                    item.deleted_at.is_none() || item.confirmed_at.is_some()
                }
                Some(ProposalKind::Cancel) => false,
            };
            is_candidate && is_duplicate(item, draft)
        })?;
        Some(candidates.swap_remove(index))
    }

    fn update_item(
        &mut self,
        mut item: Item,
        old_entry: &Entry,
        new_entry: Entry,
        evidence: Option<Evidence>,
    ) {
        if new_entry != *old_entry {
            apply_entry_change(
                &mut item,
                old_entry,
                &new_entry,
                self.context.household.time_zone,
                self.context.now,
            );
            self.changes.entries.push(new_entry);
        }
        self.save_item(item, evidence);
    }

    fn withdraw_item(&mut self, item: &Item) {
        self.changes.withdrawn_item_ids.push(item.id);
        self.save_item(
            Item {
                external_uid: None,
                ..item.clone()
            },
            None,
        );
    }

    /// An item whose newest source is a letter goes on quoting that letter.
    fn save_item(&mut self, mut item: Item, evidence: Option<Evidence>) {
        if *item.source_id.get_or_insert(self.context.source.id) == self.context.source.id {
            item.evidence = evidence.clone();
        }
        self.changes.evidence.push((item.id, evidence));
        if self.context.items.get(&item.id) != Some(&item) {
            self.changes.items.push(item);
        }
    }
}
