//! Questions about one event or request.

use crate::{ask, assert_answer, assert_refusal};

const MUSEUM: &str = "Year 3 will visit the museum on Friday 13 November. The coach leaves at 9am. The cost is £12.50, to be paid by Friday 6 November. Children need a packed lunch.";
const FARM: &str = "Year 4 are going on a trip to the farm on Tuesday 17 November.";
const DIARY: &str = "Diary\nFri 23 Oct - Non-uniform day, £1\nThu 5 Nov - Disco, 6pm in the hall\nTue 10 Nov - Parents' evening";

#[test]
fn answers_each_kind_of_fact_from_its_own_sentence() {
    assert_answer(
        &[MUSEUM],
        "when is the trip",
        "Friday 13 November. The letter says:",
    );
    assert_answer(
        &[MUSEUM],
        "what time does the coach go for the trip",
        "“The coach leaves at 9am.”",
    );
    assert_answer(
        &[MUSEUM],
        "when do I have to pay for the museum",
        "due Friday 6 November",
    );
    assert_answer(
        &[MUSEUM],
        "what does amy need for the trip",
        "“Children need a packed lunch.”",
    );
}

#[test]
fn tolerates_typos_and_synonyms() {
    assert_answer(&[DIARY], "wen is mufti", "Friday 23 October");
    assert_answer(&[MUSEUM], "hw much is the musuem outing", "£12.50");
}

#[test]
fn answers_for_both_children_when_both_fit() {
    let answer = ask(&[MUSEUM, FARM], "when is the trip");
    let lines: Vec<_> = answer.lines().collect();
    assert!(
        lines[0].starts_with("Amy:") && lines[0].contains("13 November"),
        "{answer}"
    );
    assert!(
        lines[1].starts_with("Leo:") && lines[1].contains("17 November"),
        "{answer}"
    );
}

#[test]
fn prefers_the_next_occurrence() {
    let diary = "Fri 16 Oct - Cake sale\nFri 20 Nov - Cake sale\nFri 11 Dec - Cake sale";
    assert_answer(&[diary], "when is the cake sale", "Friday 20 November");
}

#[test]
fn later_price_supersedes_and_says_so() {
    let answer = ask(
        &[MUSEUM, "Good news: the museum visit now costs £9."],
        "how much is the museum",
    );
    assert!(
        answer.contains("This has changed.") && answer.contains("£9") && !answer.contains("£12.50"),
        "{answer}"
    );
}

#[test]
fn cancellation_supersedes_the_time_of_the_event() {
    assert_answer(
        &[DIARY, "The disco on Thursday 5 November is cancelled."],
        "what time is the disco",
        "This is cancelled.",
    );
}

#[test]
fn unreviewed_item_is_answered_as_unconfirmed() {
    assert_answer(
        &["The school disco is on Thursday 5 November (date tbc)."],
        "when is the disco",
        "Not confirmed yet.",
    );
}

#[test]
fn refuses_the_other_childs_trip() {
    assert_refusal(&[MUSEUM], "when is leo's trip");
}

#[test]
fn refuses_a_fact_that_only_the_next_row_has() {
    assert_refusal(&[DIARY], "what time is parents evening");
    assert_refusal(&[DIARY], "how much is the disco");
}

#[test]
fn refuses_a_return_time_when_only_the_departure_is_given() {
    assert_refusal(&[MUSEUM], "what time are they back from the museum");
}

#[test]
fn refuses_an_event_that_shares_only_a_word() {
    assert_refusal(&[MUSEUM], "when is the zoo trip");
}

#[test]
fn lists_a_period_for_one_child() {
    let answer = ask(&[MUSEUM, FARM], "what has leo got in november");
    assert!(
        answer.contains("farm") && !answer.contains("museum"),
        "{answer}"
    );
}

#[test]
fn long_sentence_is_cut_around_the_fact() {
    let filler = "and we are very much looking forward to it ".repeat(12);
    let answer = ask(
        &[&format!(
            "The disco is coming {filler}and tickets cost £4 each {filler}indeed."
        )],
        "how much is the disco",
    );
    assert!(
        answer.contains("£4") && answer.chars().count() <= 400,
        "{answer}"
    );
}

#[test]
fn day_to_pay_is_not_the_day_of_the_trip() {
    assert_refusal(
        &["Subject: Aquarium\nPlease pay £11 for the aquarium by Friday 6 November."],
        "when is the aquarium",
    );
}

#[test]
fn childs_name_is_not_read_as_a_cue() {
    let mut knowledge = crate::build_knowledge(&[MUSEUM]);
    knowledge.household.children[0].first_name = "Max".to_owned();
    let answer = bookbag_answerer::answer_question("what does max need for the trip", &knowledge);
    assert_eq!(
        answer.citations[0].quotation.as_deref(),
        Some("Children need a packed lunch.")
    );
}

#[test]
fn destination_is_not_the_lodging() {
    crate::assert_refusal(
        &["Our visit to Cologne is from Thursday 10 December to Saturday 12 December."],
        "where are they staying in cologne",
    );
}

#[test]
fn paperwork_to_bring_on_the_day_is_kit() {
    assert_answer(
        &["Amy's interview is on Friday 13 November. She should bring her results slip."],
        "what should amy take to the interview",
        "results slip",
    );
}

#[test]
fn short_agenda_quotes_each_sentence() {
    assert_answer(
        &["Year 3 will visit the zoo on Friday 23 October to see the new penguins."],
        "what is on friday",
        "the new penguins",
    );
}
