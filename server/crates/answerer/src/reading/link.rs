//! Decides whether a section of a later letter continues an earlier topic.

use bookbag_extraction::ItemType;
use chrono::{Datelike, TimeDelta};

use super::{DateMention, DateRole, Statement, Topic, section::Section};
use crate::{
    Item,
    language::{Cue, is_generic, is_preparation, is_season},
};

/// A letter that comes this long after the last word on a topic is about another occurrence.
const MAX_SILENCE: TimeDelta = TimeDelta::days(200);

/// A notice of a change is short. A longer letter that says "now" may announce another event.
const MAX_NOTICE_SENTENCE_COUNT: usize = 4;

/// The fields are in order of weight.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct LinkStrength {
    shares_item: bool,
    shares_date: bool,
    /// A change to a meeting about a trip belongs to the meeting, and not to the trip.
    shares_preparation: bool,
    is_titled_alike: bool,
    is_dated: bool,
    shared_term_count: usize,
}

/// A section, with what is asked of it for every topic.
pub struct LaterSection<'s, 'a> {
    section: &'s Section<'a>,
    /// Whether any of its sentences changes something.
    has_change: bool,
    /// Whether it may replace a date without repeating the old one.
    may_replace_date: bool,
}

impl<'s, 'a> LaterSection<'s, 'a> {
    pub fn new(section: &'s Section<'a>) -> Self {
        let statements = &section.statements;
        let has_change = statements.iter().any(Statement::is_change);
        let is_notice = has_change
            && statements.len() <= MAX_NOTICE_SENTENCE_COUNT
            && !statements
                .iter()
                .any(|statement| statement.has_date(DateRole::Former));
        let replaces_date = |statement: &Statement| {
            statement.is_change()
                && !statement.has_date(DateRole::Former)
                && (statement.is_cancellation()
                    || statement.is_dated_event()
                    || statement.is_in_update)
        };
        Self {
            section,
            has_change,
            may_replace_date: is_notice || statements.iter().any(replaces_date),
        }
    }

    /// Returns how strongly it continues `topic`, or `None` if it does not.
    pub fn rate_link(&self, topic: &Topic) -> Option<LinkStrength> {
        let shares_item = self.has_pair(topic, shares_item);
        // Extraction may take a letter's title, and so a cancellation, for the wrong one of its two events.
        let is_certain = shares_item && self.section.theme.occasions.is_empty();
        if !shares_item && !self.may_follow(topic)
            || !is_certain && self.cancels_other_subject(topic)
        {
            return None;
        }
        let shares_date = shares_item || self.has_pair(topic, shares_date);
        let is_titled_alike = shares_item || self.is_titled_after(topic);
        let is_linked = if shares_date {
            is_titled_alike || self.is_same_event_on_shared_date(topic)
        } else {
            (is_titled_alike
                || self.names(topic)
                || self.is_note_on(topic)
                || self.has_sentence_on(topic)
                || self.has_pair(topic, revises_deadline))
                && self.is_date_compatible(topic)
                && !self.is_titled_apart(topic)
        };
        is_linked.then(|| LinkStrength {
            shares_item,
            shares_date,
            shares_preparation: self
                .section
                .theme
                .occasions
                .intersection(&topic.theme.occasions)
                .any(|occasion| is_preparation(occasion)),
            is_titled_alike,
            is_dated: is_dated(topic),
            shared_term_count: self.section.theme.count_shared_terms(&topic.theme),
        })
    }

    fn has_pair(&self, topic: &Topic, is_match: fn(&Statement, &Statement) -> bool) -> bool {
        let mut statements = self.section.statements.iter();
        statements.any(|later| {
            topic
                .statements
                .iter()
                .any(|earlier| is_match(later, earlier))
        })
    }

    /// Whether it is from another letter, recent enough and for the same children.
    fn may_follow(&self, topic: &Topic) -> bool {
        let first = &self.section.statements[0];
        let is_recent =
            |last: &Statement| first.stated_at.instant - last.stated_at.instant <= MAX_SILENCE;
        first.source.id != topic.statements[0].source.id
            && topic.statements.last().is_some_and(is_recent)
            && self.has_pair(topic, shares_audience)
    }

    /// Whether it calls off something that has no word in common with `topic`, and is not for that topic's own group.
    fn cancels_other_subject(&self, topic: &Topic) -> bool {
        let (theme, statements) = (&self.section.theme, &self.section.statements);
        let audience = &statements[0].audience;
        statements.iter().any(|statement| {
            statement.is_cancellation()
                && statement.cues.has(Cue::Cancelled)
                && !statement.theme.terms.is_empty()
        }) && theme.count_shared_terms(&topic.theme) == 0
            && !theme.refers_to(&topic.theme)
            && !(audience.is_named
                && *audience == topic.statements[0].audience
                && self.has_pair(topic, shares_date))
    }

    /// Whether most of the words that single out its title are nowhere in `topic`: "Harp exam" and a chemistry exam.
    /// The title of a change may give only its reason, so it does not count.
    fn is_titled_apart(&self, topic: &Topic) -> bool {
        let theme = &self.section.theme;
        let (shared, unshared): (Vec<_>, Vec<_>) = self
            .section
            .title_stems
            .iter()
            .filter(|stem| theme.terms.contains(*stem) && !is_generic(stem) && !is_season(stem))
            .partition(|stem| {
                topic.statements.iter().any(|statement| {
                    statement.terms.contains(*stem)
                        || statement.name_terms.contains(*stem)
                        || statement.broader_name_terms.contains(*stem)
                })
            });
        !self.has_change && unshared.len() > shared.len()
    }

    /// Whether its title only repeats the name of `topic`, which was still to come.
    fn is_titled_after(&self, topic: &Topic) -> bool {
        let title_stems = &self.section.title_stems;
        let written_on = self.section.statements[0].source.written_on;
        let mut dates = topic
            .statements
            .iter()
            .flat_map(|statement| &statement.dates);
        !title_stems.is_empty()
            && title_stems
                .iter()
                .all(|stem| topic.statements[0].name_terms.contains(stem))
            && dates.any(|date| date.last_day() >= written_on)
            && self.is_same_kind(topic)
    }

    /// Whether it is a short note to the topic's own group, whose title has a word of the topic's name.
    fn is_note_on(&self, topic: &Topic) -> bool {
        let (first, topic_first) = (&self.section.statements[0], &topic.statements[0]);
        let is_in_name = |stem: &String| {
            self.section.theme.terms.contains(stem)
                && !is_season(stem)
                && (topic_first.name_terms.contains(stem)
                    || topic_first.broader_name_terms.contains(stem))
        };
        self.section.statements.len() <= MAX_NOTICE_SENTENCE_COUNT
            && (self.has_change
                || first.audience.is_named && first.audience == topic_first.audience)
            && self.section.title_stems.iter().any(is_in_name)
            && !self.section.theme.differs_from(&topic.theme)
            && self.is_same_kind(topic)
    }

    /// Whether it is a short note with a sentence that names the topic, though its opening does not.
    fn has_sentence_on(&self, topic: &Topic) -> bool {
        let statements = &self.section.statements;
        let is_about_topic = |statement: &Statement| {
            let has_fact = !statement.times.is_empty()
                || !statement.amounts.is_empty()
                || statement.is_change();
            let theme = &statement.theme;
            (has_fact
                && theme.refers_to(&topic.theme)
                && !theme.is_narrower_than(&topic.theme)
                && theme.count_shared_terms(&topic.theme) > 0)
                || self.section.theme.occasions.is_empty() && theme.shares_name(&topic.theme)
        };
        statements.len() <= MAX_NOTICE_SENTENCE_COUNT
            && !self.section.theme.differs_from(&topic.theme)
            && !statements.iter().any(Statement::is_cancellation)
            && self.is_same_kind(topic)
            && statements.iter().any(is_about_topic)
    }

    /// Many letters mention a holiday without being about it.
    fn is_same_kind(&self, topic: &Topic) -> bool {
        is_term_date(&self.section.statements) == is_term_date(&topic.statements)
    }

    fn refers_to(&self, topic: &Topic) -> bool {
        let theme = &self.section.theme;
        theme.refers_to(&topic.theme) || self.has_change && theme.names(&topic.theme)
    }

    /// Whether its words alone show that it is about `topic`.
    fn names(&self, topic: &Topic) -> bool {
        let theme = &self.section.theme;
        // "The staff netball match is off" does not cancel the only other match.
        let cancels_other = || {
            self.section
                .statements
                .iter()
                .any(Statement::is_cancellation)
                && theme.has_unmatched_qualifier(&topic.theme)
                && !theme.names(&topic.theme)
        };
        self.refers_to(topic)
            && !cancels_other()
            && (self.has_change
                || !theme.is_narrower_than(&topic.theme)
                || theme.names(&topic.theme))
            && (self.is_same_kind(topic) || self.may_replace_date && !theme.occasions.is_empty())
    }

    /// Whether it gives no other date than that of `topic`, or gives one in place of it.
    fn is_date_compatible(&self, topic: &Topic) -> bool {
        // The letter has already begun to change the topic, as when it gives the reason first.
        let is_continued = topic.statements.last().is_some_and(|last| {
            last.source.id == self.section.statements[0].source.id && last.is_change()
        });
        !self.section.is_dated() || !is_dated(topic) || self.may_replace_date || is_continued
    }

    fn is_same_event_on_shared_date(&self, topic: &Topic) -> bool {
        let (section, theme) = (self.section, &self.section.theme);
        let shares_term = theme.count_shared_terms(&topic.theme) > 0;
        // "It is too hot to race on the 16th" can only be about what was on the 16th.
        let withdraws_date = |later: &Statement, earlier: &Statement| {
            later.has_date(DateRole::Former)
                && earlier.is_dated_event()
                && shares_date(later, earlier)
        };
        if theme.occasions.is_empty() && self.has_pair(topic, withdraws_date) {
            return true;
        }
        // A change may call the event by one of its parts: "the maypole dancing", on the day of the fete.
        let changes_part = |later: &Statement, earlier: &Statement| {
            later.is_change() && later.theme.names(&earlier.theme)
        };
        if self.has_pair(topic, changes_part) {
            return true;
        }
        if !theme.occasions.is_empty() {
            return self.refers_to(topic) || shares_term && topic.theme.occasions.is_empty();
        }
        // A letter about a day at the theatre describes the diary's trip on that day.
        let has_same_children =
            section.statements[0].audience.child_ids == topic.statements[0].audience.child_ids;
        let shares_event_date = |later: &Statement, earlier: &Statement| {
            later.is_dated_event() && earlier.is_dated_event() && shares_date(later, earlier)
        };
        if has_same_children
            && theme.implies_occasion_of(&topic.theme)
            && self.has_pair(topic, shares_event_date)
        {
            return true;
        }
        let is_titled = !section.title_stems.is_empty();
        let mut items = section
            .statements
            .iter()
            .flat_map(|statement| &statement.items);
        if is_titled && !self.has_change && items.any(|item| item.item_type == ItemType::Event) {
            return theme.names(&topic.theme);
        }
        // "There is a rail strike on the 9th", to the class that has a trip on the 9th.
        let audience = &section.statements[0].audience;
        let is_for_same_group = is_titled
            && self.has_change
            && audience.is_named
            && *audience == topic.statements[0].audience
            && self.has_pair(topic, |later, earlier| {
                earlier.is_dated_event() && shares_date(later, earlier)
            });
        shares_term
            || is_for_same_group
            || self.refers_to(topic)
            || section
                .statements
                .iter()
                .any(|statement| statement.theme.refers_to(&topic.theme))
    }
}

fn is_dated(topic: &Topic) -> bool {
    topic.statements.iter().any(Statement::is_dated_event)
}

fn is_term_date(statements: &[Statement]) -> bool {
    let mut dates = statements.iter().flat_map(|statement| &statement.dates);
    dates.next().is_some_and(DateMention::is_term_date)
}

fn shares_item(later: &Statement, earlier: &Statement) -> bool {
    let is_same = |item: &Item, other: &Item| {
        item.id == other.id
            || item
                .proposal
                .is_some_and(|proposal| proposal.target_id == other.id)
    };
    later
        .items
        .iter()
        .any(|item| earlier.items.iter().any(|other| is_same(item, other)))
}

/// Whether `later` changes a deadline and repeats the words of `earlier`, which set one.
fn revises_deadline(later: &Statement, earlier: &Statement) -> bool {
    later.is_change()
        && later.has_date(DateRole::Deadline)
        && earlier.has_date(DateRole::Deadline)
        && later.theme.names(&earlier.theme)
}

fn shares_date(later: &Statement, earlier: &Statement) -> bool {
    later.dates.iter().any(|date| {
        let day = date.dates.start;
        earlier
            .dates
            .iter()
            .any(|other| [other.dates.start, other.last_day()].contains(&day))
            || date.role == DateRole::Former && earlier.weekdays.contains(&day.weekday())
    })
}

fn shares_audience(statement: &Statement, other: &Statement) -> bool {
    let (child_ids, other_ids) = (&statement.audience.child_ids, &other.audience.child_ids);
    child_ids.iter().any(|id| other_ids.contains(id))
        || statement
            .audience
            .other_group_label
            .as_ref()
            .is_some_and(|label| other.is_for_other_group(label))
}
