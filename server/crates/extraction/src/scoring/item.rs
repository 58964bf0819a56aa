//! Lists the features from which an item's confidence is computed.

use super::Scorer;
use super::feature::{Flag, ItemClass, ItemFeature, ValueSource, Zone, find_bucket};
use super::title::TitleRating;
use crate::ItemType;
use crate::calendar::is_weekend;
use crate::document::Document;
use crate::draft::{Draft, get_neighbours};
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const DAYS_AHEAD_LIMITS: [i64; 5] = [1, 2, 7, 60, 200];
const DATE_COUNT_LIMITS: [usize; 3] = [1, 2, 3];
const TIME_COUNT_LIMITS: [usize; 2] = [1, 2];
const AMOUNT_COUNT_LIMITS: [usize; 3] = [1, 2, 3];
const CLAUSE_LENGTH_LIMITS: [usize; 4] = [6, 12, 20, 30];
const SENTENCE_COUNT_LIMITS: [usize; 3] = [4, 8, 16];
const TITLE_LENGTH_LIMITS: [usize; 4] = [8, 16, 28, 40];
const TITLE_RATING_LIMITS: [f32; 6] = [0.3, 0.5, 0.7, 0.85, 0.93, 0.97];
const MISSED_KEYWORD_LIMITS: [f32; 4] = [0.15, 0.3, 0.5, 0.75];
const OPENING_SENTENCE_COUNT: usize = 3;

const CHANGE_TAGS: Tag = Tag::CANCEL
    .union(Tag::MOVE)
    .union(Tag::TENTATIVE)
    .union(Tag::FORMER)
    .union(Tag::RESERVE);

impl Scorer<'_> {
    pub(super) fn visit_item_features(
        &self,
        draft: &Draft,
        title: &str,
        rating: TitleRating,
        mut visit: impl FnMut(ItemFeature),
    ) {
        let document = self.document;
        let role = document.sentences[draft.sentence].role;
        visit(ItemFeature::Bias);
        visit(ItemFeature::Support(draft.support));
        visit(ItemFeature::SentenceRole(role));
        if draft.sentence < OPENING_SENTENCE_COUNT
            && document.sentences.len() > 2 * OPENING_SENTENCE_COUNT
        {
            visit(ItemFeature::OpeningRole(role));
        }
        visit(ItemFeature::LetterKind(document.kind));
        visit(ItemFeature::ClauseLength(find_bucket(
            draft.clause.len(),
            &CLAUSE_LENGTH_LIMITS,
        )));
        visit(ItemFeature::SentenceCount(find_bucket(
            document.sentences.len(),
            &SENTENCE_COUNT_LIMITS,
        )));
        visit(ItemFeature::TitleRating(find_bucket(
            rating.probability,
            &TITLE_RATING_LIMITS,
        )));
        visit(ItemFeature::MissedKeyword(find_bucket(
            rating.missed_probability,
            &MISSED_KEYWORD_LIMITS,
        )));
        visit(ItemFeature::TitleLength(find_bucket(
            title.len(),
            &TITLE_LENGTH_LIMITS,
        )));
        visit(ItemFeature::TitleZone(rating.zone));
        let date_count = document.count_tagged_tokens(draft.sentence, Tag::DATE);
        visit(ItemFeature::DateCount(find_bucket(
            date_count,
            &DATE_COUNT_LIMITS,
        )));
        if let Some(date) = draft.date {
            let days_ahead = (date.start - document.today).num_days();
            visit(ItemFeature::DateBasis(date.basis));
            if days_ahead == 0 {
                visit(ItemFeature::TodayRole(role));
            }
            visit(ItemFeature::DaysAhead(find_bucket(
                days_ahead,
                &DAYS_AHEAD_LIMITS,
            )));
        }
        for tag in draft.name.tags.list_names() {
            visit(ItemFeature::NameTag(tag));
        }
        for tag in document.tokens[draft.clause.clone()]
            .collect_tags()
            .list_names()
        {
            visit(ItemFeature::ClauseTag(tag));
        }
        for tag in (document.tags & CHANGE_TAGS).list_names() {
            visit(ItemFeature::LetterTag(tag));
        }
        for zone in [Zone::Heading, Zone::Subject, Zone::NewsletterSubject] {
            if self
                .candidates
                .iter()
                .any(|word| word.is_in_title && word.occurs_in(zone))
            {
                visit(ItemFeature::TitleTopic(zone));
            }
        }
        self.visit_value_features(draft, &mut visit);
        for (flag, is_set) in self.list_flags(draft, rating) {
            if is_set {
                visit(ItemFeature::Flag(flag));
            }
        }
    }

    fn visit_value_features(&self, draft: &Draft, mut visit: impl FnMut(ItemFeature)) {
        let clause = &self.document.tokens[draft.clause.clone()];
        let times = || clause.iter().filter_map(Token::as_time);
        let amounts = clause.iter().filter_map(Token::as_amount);
        visit(ItemFeature::Time(
            find_source(draft.time, times()),
            find_bucket(times().count(), &TIME_COUNT_LIMITS),
        ));
        visit(ItemFeature::Amount(
            find_source(draft.amount_pence, amounts),
            find_bucket(self.amount_count, &AMOUNT_COUNT_LIMITS),
        ));
    }

    fn list_flags(&self, draft: &Draft, rating: TitleRating) -> [(Flag, bool); 13] {
        let start = draft.date.map(|date| date.start);
        let time_count = self.document.count_tagged_tokens(draft.sentence, Tag::TIME);
        let neighbours = get_neighbours(self.drafts, draft.sentence);
        let others = || {
            neighbours
                .iter()
                .filter(|other| !std::ptr::eq(*other, draft))
        };
        let other_dates = || others().filter_map(|other| other.date);
        [
            (Flag::HasSeveralTimes, time_count > 1),
            (
                Flag::HasEndDate,
                draft.date.is_some_and(|date| date.end.is_some()),
            ),
            (Flag::HasLocation, draft.location.is_some()),
            (Flag::HasNotes, draft.notes.is_some()),
            (Flag::IsMoved, draft.change.is_some()),
            (Flag::IsSeries, draft.recurrence.is_some()),
            (Flag::IsAtWeekend, start.is_some_and(is_weekend)),
            (Flag::IsSchoolUnknown, self.document.school.is_none()),
            (Flag::IsTitleCompleted, rating.is_completed),
            (
                Flag::SharesName,
                others().any(|other| other.name.text == draft.name.text),
            ),
            (
                Flag::SharesSentence,
                others().any(|other| other.sentence == draft.sentence),
            ),
            (
                Flag::SharesDate,
                other_dates().any(|date| Some(date.start) == start),
            ),
            (
                Flag::IsLastDayOfOther,
                start.is_some() && other_dates().any(|date| date.end == start),
            ),
        ]
    }
}

fn find_source<T: PartialEq>(
    value: Option<T>,
    mut clause_values: impl Iterator<Item = T>,
) -> ValueSource {
    match value {
        None => ValueSource::None,
        Some(value) if clause_values.any(|other| other == value) => ValueSource::Clause,
        Some(_) => ValueSource::Context,
    }
}

pub fn classify_item(document: &Document, draft: &Draft) -> ItemClass {
    match draft.item_type {
        ItemType::Deadline if draft.name.tags.contains(Tag::PAYMENT) => ItemClass::Payment,
        ItemType::Deadline => ItemClass::Deadline,
        ItemType::Todo => ItemClass::Todo,
        ItemType::Event if draft.name.tags.intersects(Tag::SCHOOL_CALENDAR) => {
            ItemClass::SchoolCalendar
        }
        ItemType::Event if document.sentences[draft.sentence].role == Role::Row => {
            ItemClass::EventInRow
        }
        ItemType::Event => ItemClass::EventInProse,
    }
}
