//! Decides which of the household's schools sent a letter.

use smallvec::SmallVec;

use super::roster::RosterSchool;
use super::{Roster, YearSet};
use crate::lexer::tokenize;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

const MAX_NAME_WORD_COUNT: usize = 15;
/// How many tokens before "schools" its "all" or "both" can stand.
const MAX_MODIFIER_COUNT: usize = 6;
const OPENING_WORD_COUNT: usize = 2;
const MIN_SECONDARY_CUE_COUNT: usize = 2;
const INFANT_YEARS: &str = "N R Y1 Y2";
const JUNIOR_YEARS: &str = "Y3 Y4 Y5 Y6";
const PRIMARY_YEARS: &str = "N R Y1 Y2 Y3 Y4 Y5 Y6 P1 P2 P3 P4 P5 P6 P7";
const SECONDARY_YEARS: &str = "Y7 Y8 Y9 Y10 Y11 Y12 Y13 Y14 S1 S2 S3 S4 S5 S6";

/// Returns the index in `Roster::schools` of the only school, or of the one that the sender or the
/// text singles out. `words` are the tokens of `text` before folding.
pub fn find_named_school(
    roster: &Roster,
    sender: Option<&str>,
    text: &str,
    words: &[Token],
) -> Option<usize> {
    if roster.schools.len() == 1 {
        return Some(0);
    }
    let sender = sender.unwrap_or_default();
    let sender_words = tokenize(sender);
    let address = sender.to_ascii_lowercase();
    let domain = address
        .rsplit_once('@')
        .map(|(_, domain)| domain.trim_end_matches(['>', ' ', ']', ')']));
    let has_domain = |entry: &RosterSchool| {
        let mut known_domains = entry.school.sender_domains.iter();
        known_domains.any(|known| Some(known.as_str()) == domain)
    };
    find_best(roster, |school| score_name(school, sender, &sender_words))
        .or_else(|| find_best(roster, |school| score_address(school, &address)))
        .or_else(|| find_school_in_text(roster, text, words))
        .or_else(|| find_best(roster, |school| usize::from(has_domain(school))))
        .or_else(|| find_best(roster, |school| score_opening(school, text, words)))
}

/// Returns the school that `text` names first. A joint letter must name only one.
fn find_school_in_text(roster: &Roster, text: &str, words: &[Token]) -> Option<usize> {
    let score = |school: &RosterSchool| score_name(school, text, words);
    let first_named = find_best(roster, score)?;
    if is_joint_letter(roster, words) {
        return find_best(roster, |school| usize::from(score(school) > 0));
    }
    Some(first_named)
}

/// Returns the school that the groups in the `folded` tokens single out, or the only one with children.
pub fn infer_school(roster: &Roster, folded: &[Token]) -> Option<usize> {
    if is_joint_letter(roster, folded) {
        return None;
    }
    find_only_fit(roster, folded)
        .or_else(|| find_best(roster, |school| usize::from(!school.children.is_empty())))
}

/// Whether `words` address several of the household's schools: "all of our schools", "both schools".
/// A bare "all schools" is a remark on schools in general.
pub(super) fn is_joint_letter(roster: &Roster, words: &[Token]) -> bool {
    let attended = roster
        .schools
        .iter()
        .filter(|school| !school.children.is_empty());
    let is_quantified = |index: usize| {
        let is_modifier =
            |token: &&Token| token.has(Tag::SCHOOL_TYPE | Tag::CARDINAL | Tag::DETERMINER);
        let mut modifiers = words[..index]
            .iter()
            .rev()
            .take(MAX_MODIFIER_COUNT)
            .take_while(is_modifier);
        !words.before(index, 1).is("all") && modifiers.any(|token| token.is_any(&["all", "both"]))
    };
    attended.count() > 1
        && (0..words.len()).any(|index| {
            words[index].is_plural && words[index].is("school") && is_quantified(index)
        })
}

/// Returns the school with the highest score, unless it is 0 or shared.
fn find_best(roster: &Roster, score: impl Fn(&RosterSchool) -> usize) -> Option<usize> {
    let scores: SmallVec<[usize; 4]> = roster.schools.iter().map(score).collect();
    let best = scores.iter().copied().max().filter(|best| *best > 0)?;
    let mut indexes = (0..scores.len()).filter(|&index| scores[index] == best);
    indexes.next().filter(|_| indexes.next().is_none())
}

/// Scores the school's name in `text`. A letter names its own school first, so an earlier mention
/// wins, and between two names that start alike the longer match does.
fn score_name(school: &RosterSchool, text: &str, words: &[Token]) -> usize {
    let distinctive_count = school
        .name_tokens
        .iter()
        .filter(|token| !token.has(Tag::SCHOOL_TYPE))
        .count();
    let is_rare_word = Tag::CLASS_NAME.contains(school.name_tokens.at(0).term.tags);
    let starts = (0..words.len()).filter(|&index| school.may_start_name(text, &words[index]));
    let matches = starts.filter_map(|index| {
        let count = school.count_name_words(text, words, index);
        let next = words.at(index + 1);
        let is_named = count >= distinctive_count.clamp(1, 2) && (count > 1 || is_rare_word)
            || (count == 1
                && is_rare_word
                && words[index].is_capitalised()
                && (!next.is_capitalised() || next.has(Tag::PUBLICATION)));
        (is_named && !is_passing_mention(words, index)).then_some((index, count))
    });
    let (first_index, best_count) = matches
        .fold((words.len(), 0), |(first, best), (index, count)| {
            (first.min(index), best.max(count))
        });
    (words.len() - first_index) * (MAX_NAME_WORD_COUNT + 1) + best_count.min(MAX_NAME_WORD_COUNT)
}

/// Whether the school's name at `index` is that of a destination or an opponent: "a place at Riverside".
fn is_passing_mention(words: &[Token], index: usize) -> bool {
    let (previous, earlier) = (words.before(index, 1), words.before(index, 2));
    let is_destination = previous.is_any(&["at", "to"])
        && (earlier.has(Tag::TRIP)
            || earlier.is("place") && !words.before(index, 3).has(Tag::VERB));
    is_destination || previous.has(Tag::BYSTANDER_CUE)
}

/// Counts the words of the school's name among the first of `words`: "Junior School theatre visit".
fn score_opening(school: &RosterSchool, text: &str, words: &[Token]) -> usize {
    let opening = &words[..words.len().min(OPENING_WORD_COUNT)];
    let is_in_opening = |name: &&Token| {
        let name = &school.school.name[name.span()];
        opening.iter().any(|word| &text[word.span()] == name)
    };
    let names = school.name_tokens.iter().skip(1);
    names
        .filter(|name| !name.has(Tag::FUNCTION_WORD) && !name.is("school"))
        .filter(is_in_opening)
        .count()
}

/// Counts the leading words of the school's name that `address` holds run together.
fn score_address(school: &RosterSchool, address: &str) -> usize {
    if address.is_empty() {
        return 0;
    }
    let letters: String = address.chars().filter(char::is_ascii_alphabetic).collect();
    let mut name = String::new();
    let words = school
        .name_tokens
        .iter()
        .map(|token| &school.school.name[token.span()]);
    words
        .take_while(|word| {
            name.extend(
                word.chars()
                    .filter(char::is_ascii_alphabetic)
                    .map(|letter| letter.to_ascii_lowercase()),
            );
            letters.contains(&name)
        })
        .count()
}

/// Returns the one school that has the addressed or the named children, or else teaches the named or
/// implied years, or else is a secondary school where the letter has the words of one.
fn find_only_fit(roster: &Roster, folded: &[Token]) -> Option<usize> {
    let groups = || folded.iter().filter_map(Token::as_group);
    let find_only = |fits: &dyn Fn(&RosterSchool) -> bool| {
        find_best(roster, |school| usize::from(fits(school)))
    };
    let addressees = folded
        .windows(2)
        .find(|pair| pair[0].has(Tag::SALUTATION))
        .and_then(|pair| pair[1].as_group());
    find_only(&|school| addressees.is_some_and(|group| group.children.intersects(school.children)))
        .or_else(|| {
            find_only(&|school| groups().any(|group| group.children.intersects(school.children)))
        })
        .or_else(|| {
            find_only(&|school| {
                let taught_years = infer_taught_years(roster, school);
                groups().any(|group| group.years.intersects(taught_years))
            })
        })
        .or_else(|| {
            let implied = folded.iter().find(|token| token.has(Tag::IMPLIED_COHORT))?;
            let children = roster.find_children_in(YearSet::parse(implied.term.label));
            find_only(&|school| children.intersects(school.children))
        })
        .or_else(|| {
            let cue_count = folded
                .iter()
                .filter(|token| token.has(Tag::SECONDARY_CUE))
                .count();
            let children = roster.find_children_in(YearSet::parse(SECONDARY_YEARS));
            find_only(&|school| {
                cue_count >= MIN_SECONDARY_CUE_COUNT && children.intersects(school.children)
            })
        })
}

fn infer_taught_years(roster: &Roster, school: &RosterSchool) -> YearSet {
    let has_word = |word| school.name_tokens.iter().any(|token| token.is(word));
    let stages: &[&str] = match (has_word("infant"), has_word("junior")) {
        (true, false) => &[INFANT_YEARS],
        (false, true) => &[JUNIOR_YEARS],
        _ if (has_word("nursery") || has_word("pre school")) && !has_word("primary") => &["N"],
        _ => &[PRIMARY_YEARS, SECONDARY_YEARS],
    };
    stages
        .iter()
        .map(YearSet::parse)
        .filter(|years| roster.find_children_in(*years).intersects(school.children))
        .fold(YearSet::default(), |all, years| all | years)
}
