//! Dates and weekdays that announce nothing.

use bookbag_extraction::ReviewReason;

use crate::support::*;

#[track_caller]
fn assert_no_event(text: &str) {
    let items = extract_all(text);
    assert!(items.iter().all(|item| item.date.is_none()), "{items:#?}");
}

#[test]
fn a_date_in_quoted_schoolwork_is_no_event() {
    assert_no_event(
        "We tried this question: \"Tom's party is on 14 November. How many days is that?\"",
    );
}

#[test]
fn a_date_in_an_example_is_no_event() {
    assert_no_event("For example, a trip on 14 November would count as one session.");
}

#[test]
fn a_record_of_payment_is_no_deadline() {
    assert_no_event("Deposit £20 PAID 6/2");
}

#[test]
fn a_weekday_in_a_name_is_no_date() {
    assert_no_event("Mrs Friday is running the choir.");
}

#[test]
fn a_regular_past_verb_puts_a_weekday_in_the_past() {
    assert_no_event("On Tuesday the chicks hatched during assembly.");
}

#[test]
fn a_day_that_is_as_usual_is_no_event() {
    assert_no_event("School is open as usual on 6 November.");
}

#[test]
fn a_past_clause_does_not_put_the_next_in_the_past() {
    let item = extract_one(
        "We learned about Romans last term, and on 14 November we will visit the museum.",
    );
    assert_eq!(item.date, Some(parse_date("2025-11-14")));
}

#[test]
fn a_question_that_is_answered_yes_gives_an_event() {
    let item = extract_one("Is the disco on Friday?\nYes!");
    assert_eq!(item.date, Some(parse_date("2025-10-24")));
}

#[test]
fn an_example_after_a_borrowed_date_keeps_the_event() {
    let items = extract_all(
        "There is no swimming on 7 November. Instead we have a tournament, for example in netball.",
    );
    assert_eq!(items[1].date, Some(parse_date("2025-11-07")));
}

#[test]
fn the_weekdays_of_an_itinerary_are_no_events() {
    let item = extract_one(
        "The Year 6 residential is from Monday 17 to Wednesday 19 November.\n\nItinerary\nOn Tuesday there is a picnic in the gardens.",
    );
    assert_eq!(item.date, Some(parse_date("2025-11-17")));
}

#[test]
fn writing_to_let_you_know_announces_an_event() {
    let item =
        extract_one("We are writing to let you know about a walk to the castle on 14 November.");
    assert_eq!(item.date, Some(parse_date("2025-11-14")));
}

#[test]
fn past_news_with_a_coming_date_needs_review() {
    let item = extract_one("Our netball team won the tournament on 7 November.");
    assert_eq!(get_reason(&item), Some(ReviewReason::AmbiguousDate));
}

#[test]
fn a_normal_day_is_no_event() {
    assert_no_event("Strike update\n\n12 November is a normal school day.");
}

#[test]
fn the_absence_of_the_writer_is_no_event() {
    assert_no_event("I am at a conference on Thursday.");
}

#[test]
fn takings_date_a_past_event() {
    assert_no_event("The Easter fair on 28 March brought in £900.");
}

#[test]
fn a_table_of_bare_weekdays_is_routine() {
    assert_no_event("Tuesday | Choir | Mr Ash\nThursday | Netball | Mrs Elm");
}

#[test]
fn a_day_in_apposition_is_no_second_event() {
    let item = extract_one("The disco is on 13 February, the day before half term.");
    assert_eq!(item.date, Some(parse_date("2026-02-13")));
}

#[test]
fn a_receipt_dated_today_is_no_event() {
    assert_no_event("We have received £12 for the zoo trip on 20/10/2025.");
}

#[test]
fn a_row_of_takings_is_no_event() {
    assert_no_event("Winter fair (6 Dec) £1,870\nQuiz night (7 Feb) £640");
}

#[test]
fn the_day_that_offers_are_emailed_is_no_event() {
    assert_no_event("Offers are emailed on 2 March.");
}

#[test]
fn a_day_number_without_an_entry_is_no_event() {
    assert_eq!(
        summarise_items(
            "November 2025\nMon Tue Wed Thu Fri Sat Sun\n3\nBook fair\n4\n\n5\nSchool disco\n6\n"
        )
        .len(),
        2
    );
}

#[test]
fn an_ordinary_day_beside_a_named_event_is_no_event() {
    assert_no_event("Despite the festival, 14 November is an ordinary school day.");
}

#[test]
fn the_date_of_receipt_in_the_subject_is_no_event() {
    assert_eq!(
        list_titles(
            "20 October 2025 - Year 3 swimming",
            "Year 3 swimming starts on 10 November."
        )
        .len(),
        1
    );
}
