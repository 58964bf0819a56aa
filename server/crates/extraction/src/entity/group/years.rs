//! Parses year groups, with their ranges and lists.

use std::ops::Range;

use crate::audience::{Roster, YearSet};
use crate::entity::Parsed;
use crate::entity::time::is_time_start;
use crate::token::{Case, Gap, Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many tokens before "Reception" the form that is handed in there can stand.
const MAX_RECIPIENT_DISTANCE: usize = 5;
/// "New S4 and S5 and".
const MAX_YEAR_LIST_TOKEN_COUNT: usize = 7;

/// The years in which pupils choose their courses for the next stage.
const APPLICANT_YEARS: &str = "Y9 Y11";
const STAGE_NAMES: [&str; 3] = ["sixth form", "ks", "key stage"];
/// A stage before one of these is the one that the pupils apply to.
const APPLICATION_NOUNS: [&str; 5] = [
    "open evening",
    "option",
    "options evening",
    "pathway",
    "choice",
];
/// "Reception" after one of these is the front desk.
const DESK_MODIFIERS: [&str; 4] = ["student", "pupil", "visitor", "front"];

/// Parses "Year 3", "Y3/4", "Years 7-9", "KS1", "P1 to P3" and "Reception to Year 6".
pub fn parse_years(tokens: &[Token], start: usize) -> Parsed<YearSet> {
    let (mut years, mut end) = parse_cohort(tokens, start)?;
    let mut prefix = &tokens[start];
    let mut last = years;
    loop {
        let joint = tokens.at(end);
        // "Years 7, 8, 9 10" has lost a comma.
        if let Some(next) = parse_further_number(tokens, end, prefix).filter(|next| {
            (end > start + 2 || prefix.is_plural)
                && joint.gap == Gap::Space
                && next.to_previous_years() == last
        }) {
            (last, years, end) = (next, years | next, end + 1);
            continue;
        }
        let is_range = joint.has(Tag::RANGE) || joint.is_symbol('-');
        let is_conjunction = joint.is_and() || joint.is("or") || is_welsh_and(prefix, joint);
        if joint.starts_line() && !joint.is_word()
            || !(is_range || is_conjunction || joint.is_any_symbol(&[',', '/']))
        {
            break;
        }
        let index = end + 1 + usize::from(joint.is_symbol(',') && tokens.at(end + 1).is_and());
        if let Some((next, next_end)) = parse_cohort(tokens, index).filter(|_| is_range) {
            prefix = &tokens[index];
            (last, end) = (last.extend_to(next), next_end);
        } else if let Some(next) = parse_further_number(tokens, index, prefix) {
            (last, end) = (
                if is_range { last.extend_to(next) } else { next },
                index + 1,
            );
        } else {
            break;
        }
        years |= last;
    }
    Some((years, end))
}

/// Whether `joint` is the "a" of "Blwyddyn 1 a 2".
fn is_welsh_and(prefix: &Token, joint: &Token) -> bool {
    joint.is("a") && prefix.is_any(&["blwyddyn", "blynyddoedd", "bl"])
}

/// Extends the `years` between `start` and `end` for "Year 3 and above" and "children up to Year 4".
pub(super) fn extend_open_range(
    tokens: &[Token],
    start: usize,
    years: YearSet,
    end: usize,
) -> (YearSet, usize) {
    let has_link = tokens.at(end).is_and() || tokens.at(end).is("or");
    let bound = tokens.at(end + usize::from(has_link));
    let is_bound_last = !tokens.at(end + 2).has(Tag::PERSON | Tag::DETERMINER);
    let has_plus = tokens.at(end).is_symbol('+')
        && tokens.at(end).is_attached()
        && bound.as_number().is_none()
        && !bound.has(Tag::COHORT | Tag::NUMBERED_COHORT);
    if has_plus {
        (years.extend_upwards(), end + 1)
    } else if bound.is_any(&["upwards", "onwards"])
        || (has_link && is_bound_last && bound.is_any(&["above", "up", "over", "older"]))
    {
        (years.extend_upwards(), end + 1 + usize::from(has_link))
    } else if has_link && is_bound_last && bound.is_any(&["below", "under", "younger"]) {
        (years.extend_downwards(), end + 2)
    } else if tokens.before(start, 1).is("up to")
        && tokens
            .before(start, 2)
            .has(Tag::PERSON | Tag::EVERYONE | Tag::CLASS_WORD)
    {
        (years.extend_downwards(), end)
    } else {
        (years, end)
    }
}

/// Whether the year in `range` is the one that its children enter next: "next year's Year 6",
/// "children starting P1 in August", and in the summer term "the new Year 7".
pub(super) fn is_next_school_year(tokens: &[Token], range: Range<usize>, roster: &Roster) -> bool {
    let (previous, earlier) = (tokens.before(range.start, 1), tokens.before(range.start, 2));
    let is_moving_up = previous.is("into")
        && earlier.is_any(&["going", "moving", "moving up"])
        && tokens.before(range.start, 3).has(Tag::PERSON);
    let is_future_member = previous.is("be in") || previous.is("in") && earlier.has(Tag::ENTRY);
    let is_entering = (previous.has(Tag::ENTRY) || is_future_member)
        && tokens.at(range.end).is_any(&["in", "next", "this"])
        && tokens.at(range.end + 1).is_any(&["august", "september"]);
    let is_next_years = previous.is_possessive && (previous.is("next year") || earlier.is("next"))
        || previous.is("in") && tokens.at(range.end).is("next year");
    let is_in_list = |token: &&Token| {
        token.has(Tag::NUMBERED_COHORT) || token.as_count().is_some() || token.is_and()
    };
    let is_new = || {
        let mut lead = tokens[..range.start]
            .iter()
            .rev()
            .take(MAX_YEAR_LIST_TOKEN_COUNT);
        lead.find(|token| !is_in_list(token))
            .is_some_and(|token| token.is_any(&["new", "entering"]))
    };
    let is_intake = roster.is_summer_term
        && (is_new() || previous.is_any(&["to", "into"]) && earlier.has(Tag::ENTRY));
    is_moving_up
        || is_entering
        || is_next_years
        || is_intake
        || previous.is_any(&["prospective", "incoming"])
}

/// Returns the year whose pupils apply to the stage `years` named in `range`, if the household has a
/// child in it: "sixth form interviews", "KS4 options".
pub(super) fn find_applicants(
    tokens: &[Token],
    range: Range<usize>,
    years: YearSet,
    roster: &Roster,
) -> Option<YearSet> {
    let next = tokens.at(range.end);
    let is_stage = tokens[range.start].is_any(&STAGE_NAMES);
    let is_application = || next.has(Tag::ENTRY) || next.is_any(&APPLICATION_NOUNS);
    (is_stage && is_application())
        .then(|| (years.to_previous_years() - years) & YearSet::parse(APPLICANT_YEARS))
        .filter(|years| !roster.find_children_in(*years).is_empty())
}

/// Whether the initial and number in `range` label a paper, a room or a seat: "Biology P1", "room S6".
pub(super) fn is_code(tokens: &[Token], range: Range<usize>, roster: &Roster) -> bool {
    let (prefix, previous) = (&tokens[range.start], tokens.before(range.start, 1));
    if prefix.term.text.len() > 1 || range.len() > 2 || prefix.starts_line() {
        return false;
    }
    let follows_name = previous.as_number().is_some()
        || previous.is_word()
            && previous.is_capitalised()
            && !previous
                .has(Tag::FUNCTION_WORD | Tag::PERSON | Tag::MONTH | Tag::WEEKDAY | Tag::EVENT);
    let is_foreign_system = || {
        let all_years = YearSet::parse(prefix.term.label);
        roster.yearless_children.is_empty() && roster.find_children_in(all_years).is_empty()
    };
    previous.has(Tag::CODE_LEAD) || follows_name && is_foreign_system()
}

fn parse_cohort(tokens: &[Token], start: usize) -> Parsed<YearSet> {
    let token = tokens.at(start);
    if token.has(Tag::COHORT) {
        return (!is_other_sense(tokens, start))
            .then(|| (YearSet::parse(token.term.label), start + 1));
    }
    if !token.has(Tag::NUMBERED_COHORT) {
        return None;
    }
    if token.is("yr") && token.case == Case::Upper && tokens.at(start + 1).as_count().is_none() {
        return Some((YearSet::parse("R"), start + 1));
    }
    let next = tokens.at(start + 1);
    // "(Year) 3", "Yr. 3", "Year-3", "Year group: 3".
    let has_separator =
        (token.is("year") && tokens.before(start, 1).is_symbol('(') && next.is_symbol(')'))
            || (token.is("year group") && next.is_symbol(':'))
            || (token.has(Tag::ABBREVIATION) && next.is_symbol('.'))
            || (token.is("year") && next.is_symbol('-') && next.is_attached());
    let index = start + 1 + usize::from(has_separator);
    let number = tokens.at(index);
    let is_spaced_year = token.is_any(&["y", "p"])
        && token.is_capitalised()
        && number.as_number().is_some()
        && number.gap == Gap::Space;
    let is_initial = token.term.text.len() == 1 && !is_spaced_year;
    if number.gap > Gap::Line
        || (is_initial && !number.is_attached())
        || (token.is("primary") && tokens.at(index + 1).has(Tag::MONTH))
    {
        return None;
    }
    let is_plural = tokens.at(index + 1).is("s") && tokens.at(index + 1).is_attached();
    Some((
        find_numbered_years(token, number)?,
        index + 1 + usize::from(is_plural),
    ))
}

/// Whether the word is "reception" the front desk, "foundation" the charity, and so on.
fn is_other_sense(tokens: &[Token], index: usize) -> bool {
    let (previous, token, next) = (
        tokens.before(index, 1),
        &tokens[index],
        tokens.at(index + 1),
    );
    if is_noun_modifier(token, next) && !tokens.at(index + 2).has(Tag::ANY_EVENT) {
        return true;
    }
    if !token.has(Tag::HOMOGRAPH) || next.has(Tag::PERSON | Tag::CLASS_WORD) {
        return false;
    }
    let is_in_name = previous.is_capitalised()
        && previous.term.tags.is_empty()
        && !token.starts_line()
        && previous.is_word();
    let ends_phrase = !next.is_word() || next.has(Tag::FUNCTION_WORD);
    let is_recipient = previous.is_any(&["to", "into"])
        && tokens[index.saturating_sub(MAX_RECIPIENT_DISTANCE)..index]
            .collect_tags()
            .contains(Tag::OBJECT);
    let is_signature = tokens.before(index, 2).has(Tag::SIGN_OFF) && !next.is_word();
    let is_desk = !token.is_capitalised()
        && previous.is("in")
        && !tokens
            .before(index, 2)
            .has(Tag::PERSON | Tag::AUXILIARY | Tag::EVERYONE)
        || previous.is_any(&DESK_MODIFIERS) && !token.starts_line();
    match token.term.text {
        "rec" if is_in_name => true,
        "reception" | "rec" if ends_phrase && (is_recipient || is_signature || is_desk) => true,
        "reception" | "rec" => {
            ends_phrase
                && previous.is_any(&[
                    "the", "at", "main", "school", "from", "via", "contact", "outside", "near",
                    "ring", "phone", "call",
                ])
                && !next.has(Tag::RANGE)
                || (!token.is_capitalised()
                    && (previous.is("to") || previous.is("our") && next.has(Tag::PREPOSITION)))
                || next.is_any(&["desk", "area"])
        }
        "foundation" => {
            is_in_name
                || !token.is_capitalised()
                || (previous.is_capitalised() && previous.is_word() && !token.starts_line())
                || next.is("trust")
        }
        "nursery" if token.is_plural => true,
        // "Junior School" alone on its line or before a colon labels a section.
        _ if token.starts_line() && next.is("school") => {
            let after = tokens.at(index + 2);
            !(after.starts_line() || after.is_symbol(':'))
        }
        _ => is_in_name || next.is_any(&["school", "rhyme"]) || next.has(Tag::ROOM),
    }
}

/// Whether the `cohort` in lower case only modifies the noun `next`: "sixth form references".
fn is_noun_modifier(cohort: &Token, next: &Token) -> bool {
    let is_other_noun = next.term.tags.is_empty() || next.has(Tag::ROOM | Tag::OTHER_FIELD);
    !cohort.is_capitalised()
        && !cohort.is_plural
        && next.is_word()
        && next.gap == Gap::Space
        && !next.is_capitalised()
        && !next.has(Tag::PERSON | Tag::CLASS_WORD | Tag::FUNCTION_WORD)
        && is_other_noun
}

pub(super) fn find_numbered_years(prefix: &Token, number: &Token) -> Option<YearSet> {
    let index = usize::try_from(number.as_count()?).ok()?.checked_sub(1)?;
    prefix
        .term
        .label
        .as_bytes()
        .split(|byte| *byte == b'/')
        .nth(index)
        .map(YearSet::parse)
}

/// Parses the "4" of "Years 3 and 4" and of "Year R-4".
fn parse_further_number(tokens: &[Token], index: usize, prefix: &Token) -> Option<YearSet> {
    if !is_listed_number(tokens, index) {
        None
    } else if prefix.has(Tag::NUMBERED_COHORT) {
        find_numbered_years(prefix, &tokens[index])
    } else if prefix.is_any(&["year r", "yr r"]) {
        let english_years = YearSet::parse("R").extend_upwards();
        Some(YearSet::from_number(tokens[index].as_count()?) & english_years)
            .filter(|years| !years.is_empty())
    } else {
        None
    }
}

/// Whether the token at `index` is a number that continues a list of groups, unlike the "4" of
/// "Year 3, 4 March" and of "Year 3 - 4pm".
pub(super) fn is_listed_number(tokens: &[Token], index: usize) -> bool {
    let (token, next) = (tokens.at(index), tokens.at(index + 1));
    if token.as_count().is_none() {
        return false;
    }
    let is_month = next.has(Tag::MONTH)
        && (next.is_capitalised() || !next.has(Tag::MODAL))
        && !next.starts_line()
        && !token.is_attached()
        && !tokens[index - 1].is_and();
    let is_numeric_date = next.is_symbol('/') && !token.is_attached();
    // "Years 5 and 6 AM".
    let precedes_half_day =
        tokens[index - 1].is_and() && next.has(Tag::MERIDIEM) && !next.is_attached();
    !is_month && !is_numeric_date && (precedes_half_day || !is_time_start(tokens, index))
}
