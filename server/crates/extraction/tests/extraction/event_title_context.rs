//! How the text around a date names an event that its own clause does not.

use crate::event_titles::list_titles;

#[test]
fn detail_after_with_does_not_name_the_event() {
    let text = "There is a meeting on 4 November, with a raffle for everyone.";
    assert_eq!(
        list_titles("Lakeside stay", text),
        ["Lakeside stay meeting (raffle)"]
    );
}

#[test]
fn activity_in_a_later_clause_does_not_name_the_event() {
    let text = "There is a meeting on 4 November, when you can see the itinerary.";
    assert_eq!(list_titles("Paris trip", text), ["Paris trip meeting"]);
}

#[test]
fn first_half_term_is_no_holiday() {
    let text = "Year 3 will attend for the first half term, beginning on 13 January.";
    assert_eq!(list_titles("Hockey club", text), ["Hockey club"]);
}

#[test]
fn holiday_after_at_is_only_a_time_reference() {
    let text = "Sessions are from 13 January and pause at half term.";
    assert_eq!(list_titles("Chess club", text), ["Chess club sessions"]);
}

#[test]
fn closure_takes_the_holiday_of_its_heading() {
    let text = "Half term\n\nWe are closed from 16 to 20 February.";
    assert_eq!(list_titles("News", text), ["School closed (half term)"]);
}

#[test]
fn row_takes_the_event_that_introduces_its_list() {
    let text =
        "We are holding two dress down days:\n\n7 November - Sweets\n14 November - Toiletries";
    assert_eq!(
        list_titles("News", text),
        ["Dress down days: sweets", "Dress down days: toiletries"]
    );
}

#[test]
fn row_of_a_group_takes_the_event_that_introduces_its_list() {
    let text = "Each class has a reading workshop:\n\n4 November - Year 3";
    assert_eq!(
        list_titles("Winter fair", text),
        ["Winter fair: reading workshop"]
    );
}

#[test]
fn pronoun_takes_the_event_of_the_previous_sentence() {
    let text = "Spring brings us to World Book Day.\n\nWe will mark it on 6 March, when everyone can be a favourite character.";
    assert_eq!(list_titles("News", text), ["World Book Day"]);
}

#[test]
fn caption_outranks_the_heading_of_an_earlier_event() {
    let text = "Winter concert\n\nWe start at 6pm on 9 December.\n\nChristmas Lunch.\n\nThe kitchen will serve turkey on 12 December.";
    assert_eq!(
        list_titles("News", text),
        ["Winter concert", "Christmas Lunch"]
    );
}

#[test]
fn first_session_takes_its_topic() {
    let text = "First session 4 November, 3.30pm";
    assert_eq!(
        list_titles("Robot builders", text),
        ["Robot builders: first session"]
    );
}

#[test]
fn second_sitting_keeps_the_name_of_the_first() {
    let text = "The recorder performance is on 9 December. Another performance is on 16 December.";
    assert_eq!(
        list_titles("News", text),
        ["Recorder performance", "Recorder performance"]
    );
}

#[test]
fn column_titles_are_no_topic() {
    let text = "Class Date Time\nYear 3 4 November 9am";
    assert_eq!(list_titles("Photographs", text), ["Year 3 photographs"]);
}

#[test]
fn meeting_beside_the_date_outranks_its_subject_matter() {
    let text = "We will explain the scheme at a meeting on 4 November.";
    assert_eq!(list_titles("Reading", text), ["Reading meeting"]);
}
