//! Reads the audience that an item's own clause names.

use super::heading::read_heading_scope;
use super::invitation::{is_for_everyone, is_open_to_everyone};
use super::sentence::changes_topic;
use super::{AudienceReader, LOOKBACK_SENTENCE_COUNT, MAX_SIBLING_DISTANCE, Subject};
use crate::audience::{Addressees, ChildSet, Scope, YearSet};
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// The years after which children move to another stage or school.
const FINAL_YEARS: &str = "N Y2 Y6 Y11 P7";
/// After an item's date, these start a clause that is not about the item's audience.
const REMARK_CONJUNCTIONS: [&str; 3] = ["when", "so", "before"];

impl AudienceReader<'_> {
    /// Returns the audience that the item's own sentence names, or for a request its paragraph.
    pub fn read_own(&self, subject: &Subject) -> Option<Addressees> {
        if !self.is_letter_scope_stated && is_open_to_everyone(self.document, subject) {
            return Some(self.select_children(Scope::default()));
        }
        self.read_sentence(subject)
            .or_else(|| (!subject.is_event).then(|| self.read_paragraph(subject))?)
    }

    /// Returns the audience of a request that takes none from an event elsewhere in the letter.
    fn read_paragraph(&self, subject: &Subject) -> Option<Addressees> {
        let changes_topic =
            changes_topic(self.document, subject.sentence) && !self.is_about_one_group();
        (changes_topic || self.stands_alone(subject)).then(|| self.read_context(subject))
    }

    /// Whether the paragraph of a request has no event, and either it or its heading names a group, or
    /// it follows several events in a letter to several groups.
    fn stands_alone(&self, subject: &Subject) -> bool {
        let document = self.document;
        if !document.tags.contains(Tag::GROUP) {
            return false;
        }
        let section = document.list_preceding(subject.sentence, LOOKBACK_SENTENCE_COUNT);
        let mut paragraph = section
            .clone()
            .take(MAX_SIBLING_DISTANCE)
            .take_while(|&index| document.share_paragraph(index, subject.sentence));
        if paragraph
            .clone()
            .any(|index| document.has_future_date(index))
        {
            return false;
        }
        paragraph.any(|index| document.sentences[index].has(Tag::GROUP))
            || match section
                .filter(|&index| document.has_future_date(index))
                .count()
            {
                0 => read_heading_scope(document, subject).is_some(),
                1 => false,
                _ => self.letter_scope.is_none() && !self.is_about_one_group(),
            }
    }

    fn read_sentence(&self, subject: &Subject) -> Option<Addressees> {
        let document = self.document;
        let sentence = &document.sentences[subject.sentence];
        let names_audience = sentence.has(Tag::GROUP | Tag::WHOLE_SCHOOL | Tag::EVERYONE);
        if !names_audience && sentence.name_cell.is_none() {
            return None;
        }
        let words = sentence.name_cell.map_or(
            document.widen_clause(subject.sentence, subject.clause.clone()),
            |cell| document.get_words(cell),
        );
        let words = strip_remark(subject, words);
        let scope = self.read_clause_scope(subject, words)?;
        let has_letter_group = self
            .letter_scope
            .as_ref()
            .is_some_and(|letter| !letter.is_whole_school());
        // In a letter to one group, the rest of the school only watches that group.
        let has_spectators = || words.iter().any(|token| token.is("rest of the school"));
        // A request to "everyone else" in such a letter is to the rest of that group.
        let is_rest_of_group = scope.is_remainder && !subject.is_event;
        if has_letter_group
            && (scope.is_doubtful
                || is_rest_of_group
                || scope.is_whole_school() && has_spectators())
        {
            return None;
        }
        let scope = self.complete_scope(subject, words, scope);
        let own = self.select_children(scope.clone());
        if own.children.is_empty()
            && let Some(entrants) = self.find_entrants(subject, &scope)
        {
            return Some(entrants);
        }
        if own.children.is_empty()
            && sentence.role != Role::Row
            && let Some(readers) = self.find_readers_instead(&scope)
        {
            return Some(readers);
        }
        if scope.names_group()
            && scope.get_members().is_empty()
            && let Some(readers) = self.find_section_readers(subject)
        {
            return Some(readers);
        }
        if own.children.is_empty() && scope.is_doubtful {
            return Some(self.read_context(subject).with_doubt());
        }
        let is_remark = sentence.role == Role::Row && is_group_in_remark(words);
        Some(if is_remark && own.children != self.pupils {
            own.with_doubt()
        } else {
            own
        })
    }

    /// Reads the scope that the item's `words` name, or else the one that they inherit from an earlier clause.
    fn read_clause_scope(&self, subject: &Subject, words: &[Token]) -> Option<Scope> {
        let is_school_calendar = subject.tags.intersects(Tag::SCHOOL_CALENDAR);
        let is_open_request =
            !subject.is_event && self.letter_scope.is_none() && is_for_everyone(words);
        if is_open_request || is_school_calendar && is_for_all_pupils(words) {
            return Some(Scope::default());
        }
        if let Some(scope) = Scope::read(words) {
            return Some(scope);
        }
        let sentence = &self.document.sentences[subject.sentence];
        let is_everyone = words.collect_tags().contains(Tag::EVERYONE)
            || (words[0].is("all") && words.at(1).is_symbol(':'));
        let continues_prose =
            sentence.role == Role::Prose && !subject.tags.contains(Tag::SCHOOL_WIDE);
        let is_independent = (subject.is_event && words[0].is_symbol(';'))
            || (subject.is_named_event() && !continues_prose);
        if is_everyone || is_school_calendar || is_independent {
            return None;
        }
        let lead = &self.document.tokens[sentence.tokens.start..subject.clause.start];
        let nearest_group = lead.iter().rposition(|token| token.has(Tag::GROUP))?;
        Scope::read(&lead[nearest_group.saturating_sub(4)..])
    }

    /// Returns the children of the heading or the letter, where `scope` is the stage that they move up
    /// to. The "Sixth Form induction" under a heading for Year 11 is for Year 11.
    fn find_entrants(&self, subject: &Subject, scope: &Scope) -> Option<Addressees> {
        let outer = self.read_outer_scope(subject)?;
        let final_years = scope.years.to_previous_years() & YearSet::parse(FINAL_YEARS);
        let entrants = self.document.roster.find_children_in(final_years);
        outer
            .get_members()
            .intersects(entrants)
            .then(|| self.select_children(outer))
    }

    /// Returns the children whom the letter addresses, where `scope` names other years. A letter to
    /// Year 3 about watching the Year 4 play is for Year 3.
    pub(super) fn find_readers_instead(&self, scope: &Scope) -> Option<Addressees> {
        let letter = self.letter_scope.as_ref()?;
        if !(self.is_letter_scope_stated && scope.has_other_years(letter)) {
            return None;
        }
        Some(self.select_children(letter.clone())).filter(|readers| !readers.children.is_empty())
    }

    /// Returns the child of a personal letter, or the children of a heading directly above the
    /// paragraph of `subject`. A group that only the item names is then its topic.
    fn find_section_readers(&self, subject: &Subject) -> Option<Addressees> {
        let document = self.document;
        let sentence = &document.sentences[subject.sentence];
        if sentence.role != Role::Prose {
            return None;
        }
        let opens_section = sentence
            .heading
            .is_some_and(|heading| document.share_paragraph(heading + 1, subject.sentence));
        let scope = read_heading_scope(document, subject)
            .filter(|_| opens_section)
            .or_else(|| self.letter_scope.clone().filter(Scope::has_names))?;
        (!scope.get_members().is_empty()).then(|| self.select_children(scope).with_doubt())
    }

    /// Resolves a scope that `words` state as a complement: "all other classes", or a closure's "open to Year 11".
    fn complete_scope(&self, subject: &Subject, words: &[Token], scope: Scope) -> Scope {
        let document = self.document;
        if scope.is_remainder {
            let earlier = document
                .list_preceding(subject.sentence, MAX_SIBLING_DISTANCE)
                .map(|index| document.get_words(index));
            let lead = &document.tokens
                [document.sentences[subject.sentence].tokens.start..subject.clause.start];
            let groups = [lead]
                .into_iter()
                .chain(earlier)
                .map(Scope::read)
                .skip_while(Option::is_none)
                .map_while(|scope| scope);
            return Scope::from_excluded(groups.fold(ChildSet::default(), |excluded, group| {
                excluded | group.get_members()
            }));
        }
        let is_open_to_group = words.windows(3).any(|run| {
            run[0].is("open") && run[1].is_any(&["to", "for"]) && run[2].has(Tag::GROUP)
        });
        if is_open_to_group
            && subject.tags.intersects(Tag::CLOSURE | Tag::SHUT)
            && !words.collect_tags().intersects(Tag::SHUT | Tag::NEGATION)
        {
            return Scope::from_excluded(scope.get_members());
        }
        scope
    }
}

/// Cuts from a date for the whole school the clause that follows it: "We close on Friday, when Year 6 leave".
fn strip_remark<'a>(subject: &Subject, words: &'a [Token]) -> &'a [Token] {
    if !subject
        .tags
        .intersects(Tag::SCHOOL_CALENDAR | Tag::SCHOOL_WIDE)
    {
        return words;
    }
    let remark_start = (0..words.len())
        .skip_while(|&index| !words[index].has(Tag::DATE))
        .find(|&index| words[index].is_any(&REMARK_CONJUNCTIONS))
        .filter(|&start| {
            !words[start..]
                .collect_tags()
                .intersects(Tag::SCHOOL_CALENDAR)
        });
    &words[..remark_start.unwrap_or(words.len())]
}

/// Whether a row names its first group only in a remark: "Family singing - then Year 1 stay and build".
fn is_group_in_remark(words: &[Token]) -> bool {
    let Some(group) = words.iter().position(|token| token.has(Tag::GROUP)) else {
        return false;
    };
    words[..group].collect_tags().intersects(Tag::ANY_EVENT)
        && words[group..]
            .iter()
            .skip_while(|token| token.has(Tag::GROUP) || token.is_and() || token.is_symbol(','))
            .take(1)
            .any(|token| token.has(Tag::VERB | Tag::CLAUSE_WORD))
}

/// Whether `words` say "all pupils", with no group after it and no exception.
fn is_for_all_pupils(words: &[Token]) -> bool {
    let precedes_group = |index: usize| {
        words[index + 1..]
            .iter()
            .take(3)
            .any(|token| token.has(Tag::GROUP))
    };
    (0..words.len()).any(|index| words[index].has(Tag::EVERYONE) && !precedes_group(index))
        && !words.collect_tags().contains(Tag::EXCLUSION)
}
