//! Merges the items of one letter into the stored plan.

use std::collections::{BTreeSet, HashMap};

use bookbag_extraction::{Change, ExtractedItem};
use chrono::{DateTime, Days, NaiveDate, Utc};
use chrono_tz::Tz;
use sea_orm::{ColumnTrait, Condition, DatabaseTransaction, DbErr, EntityTrait, QueryFilter};

use super::draft::build_draft;
use super::duplicate::update_from_duplicate;
use super::evidence::EvidenceText;
use super::proposal::{build_proposal, find_targets, is_mention_of};
use super::schedule::get_schedule;
use super::series::expand_draft;
use super::store::{link_to_source, save_items};
use crate::entity::plan_item::{self, Column, Model};
use crate::entity::{household, source};
use crate::local_time::{to_local_date, to_start_of_day};

/// How long after its date an event can still be the subject of a move.
const MOVE_LOOKBACK: Days = Days::new(60);

/// The caller holds the household's lock. Returns the items that `source` now mentions.
pub async fn merge_items(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    source: &source::Model,
    mut extracted_items: Vec<ExtractedItem>,
    now: DateTime<Utc>,
) -> Result<Vec<Model>, DbErr> {
    if extracted_items.is_empty() {
        return Ok(Vec::new());
    }
    let time_zone = household.get_time_zone();
    let received_date = to_local_date(source.received_at, time_zone);
    let stored_items =
        load_comparable_items(transaction, household, &extracted_items, received_date).await?;
    let mut plan = PlanMerge::new(stored_items, received_date, time_zone);
    let text = EvidenceText::new(&source.body_text);

    // A move goes before the cancellation of its old date, and a series after the closures it skips.
    extracted_items.sort_by_key(|item| {
        (
            item.recurrence.is_some(),
            item.change == Some(Change::Cancelled),
        )
    });
    for extracted in &extracted_items {
        let draft = build_draft(extracted, source, &text, time_zone, now);
        match (extracted.change, extracted.recurrence) {
            (Some(change), None) => plan.add_change(draft, change),
            (_, Some(recurrence)) => {
                for occurrence in expand_draft(draft, recurrence, &plan.items, household) {
                    plan.add_mention(occurrence);
                }
            }
            (None, None) => plan.add_mention(draft),
        }
    }

    let mut items = plan.into_mentioned_items();
    save_items(transaction, household, &mut items, now).await?;
    link_to_source(transaction, source.id, &items).await?;
    Ok(items)
}

/// Deleted items are included, so that a repeated letter does not bring one back.
async fn load_comparable_items(
    transaction: &DatabaseTransaction,
    household: &household::Model,
    extracted_items: &[ExtractedItem],
    received_date: NaiveDate,
) -> Result<Vec<Model>, DbErr> {
    let mut condition = Condition::any();
    if extracted_items
        .iter()
        .any(|item| item.change.is_some() || item.recurrence.is_some())
    {
        let earliest_at = to_start_of_day(received_date - MOVE_LOOKBACK, household.get_time_zone());
        condition = condition
            .add(Column::StartAt.gte(earliest_at))
            .add(Column::DueAt.gte(earliest_at));
    }
    if extracted_items.iter().any(|item| item.date.is_none()) {
        condition = condition.add(Column::ExtractedDate.is_null());
    }
    let dates: BTreeSet<NaiveDate> = extracted_items
        .iter()
        .filter_map(|item| item.date)
        .collect();
    condition = condition.add(Column::ExtractedDate.eq_any(dates));
    let in_household = || plan_item::Entity::find().filter(Column::HouseholdId.eq(household.id));
    let mut items = in_household().filter(condition).all(transaction).await?;

    let missing_target_ids: Vec<_> = items
        .iter()
        .filter_map(|item| item.proposal_target_id)
        .filter(|&target_id| items.iter().all(|item| item.id != target_id))
        .collect();
    if !missing_target_ids.is_empty() {
        items.extend(
            in_household()
                .filter(Column::Id.eq_any(missing_target_ids))
                .all(transaction)
                .await?,
        );
    }
    Ok(items)
}

/// The stored items that a letter may concern, with the letter's own added as it is merged.
struct PlanMerge {
    items: Vec<Model>,
    indexes_by_date: HashMap<Option<NaiveDate>, Vec<usize>>,
    mentioned_indexes: BTreeSet<usize>,
    /// The items that the letter moves or cancels.
    target_indexes: BTreeSet<usize>,
    received_date: NaiveDate,
    time_zone: Tz,
}

impl PlanMerge {
    fn new(stored_items: Vec<Model>, received_date: NaiveDate, time_zone: Tz) -> Self {
        let mut plan = Self {
            items: Vec::new(),
            indexes_by_date: HashMap::new(),
            mentioned_indexes: BTreeSet::new(),
            target_indexes: BTreeSet::new(),
            received_date,
            time_zone,
        };
        for item in stored_items {
            plan.push_item(item);
        }
        plan
    }

    /// Updates the duplicate of `draft`, or adds `draft` if it has none.
    fn add_mention(&mut self, draft: Model) {
        match self.find_duplicate(&draft) {
            Some(index) => self.update_item(index, &draft),
            None => self.insert_item(draft),
        }
    }

    fn add_change(&mut self, draft: Model, change: Change) {
        let target_indexes = find_targets(
            &self.items,
            &draft,
            change,
            self.received_date,
            self.time_zone,
        );
        for &target_index in &target_indexes {
            self.change_target(target_index, &draft, change);
        }
        // A cancellation with no target is kept, in case the letter that it follows arrives later.
        if target_indexes.is_empty() && draft.extracted_date.is_some() {
            self.add_mention(draft);
        }
    }

    fn change_target(&mut self, target_index: usize, draft: &Model, change: Change) {
        // The old date of a move is not also cancelled, nor is a date that the item has left.
        let is_first_change = self.target_indexes.insert(target_index);
        let target = &self.items[target_index];
        let target_date = get_schedule(target, self.time_zone).map(|schedule| schedule.date);
        let has_left_date = draft
            .extracted_date
            .is_some_and(|date| Some(date) != target_date);
        if change == Change::Cancelled && (!is_first_change || has_left_date) {
            return;
        }
        match build_proposal(draft, target, change, self.time_zone) {
            Some(proposal) => self.add_proposal(proposal),
            None => self.update_item(target_index, draft),
        }
    }

    /// A repeated proposal is not raised again, whatever the member decided.
    fn add_proposal(&mut self, proposal: Model) {
        let earlier_index = self.items.iter().position(|item| {
            item.proposal_target_id == proposal.proposal_target_id
                && item.proposal_kind == proposal.proposal_kind
                && item.extracted_date == proposal.extracted_date
                && item.extracted_time == proposal.extracted_time
        });
        match earlier_index {
            Some(index) => self.record_mention(index, &proposal),
            None => self.insert_item(proposal),
        }
    }

    /// An accepted move stands for its target, which has taken its date.
    fn find_duplicate(&self, draft: &Model) -> Option<usize> {
        let indexes = self.indexes_by_date.get(&draft.extracted_date)?;
        let index = *indexes
            .iter()
            .find(|&&index| is_mention_of(&self.items[index], draft))?;
        let duplicate = &self.items[index];
        match duplicate
            .proposal_target_id
            .filter(|_| duplicate.confirmed_at.is_some())
        {
            Some(target_id) => self.items.iter().position(|item| item.id == target_id),
            None => Some(index),
        }
    }

    fn update_item(&mut self, index: usize, draft: &Model) {
        update_from_duplicate(&mut self.items[index], draft, self.time_zone);
        self.record_mention(index, draft);
    }

    /// The first mention in the letter supplies the item's evidence.
    fn record_mention(&mut self, index: usize, draft: &Model) {
        if self.mentioned_indexes.insert(index) {
            self.items[index].source_id = draft.source_id;
            self.items[index].evidence = draft.evidence.clone();
        }
    }

    fn insert_item(&mut self, draft: Model) {
        self.mentioned_indexes.insert(self.items.len());
        self.push_item(draft);
    }

    fn push_item(&mut self, item: Model) {
        self.indexes_by_date
            .entry(item.extracted_date)
            .or_default()
            .push(self.items.len());
        self.items.push(item);
    }

    fn into_mentioned_items(self) -> Vec<Model> {
        let items = self.items.into_iter().enumerate();
        items
            .filter(|(index, _)| self.mentioned_indexes.contains(index))
            .map(|(_, item)| item)
            .collect()
    }
}
