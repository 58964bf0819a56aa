//! How an event's title is chosen from its clause, its row and its topic.

use bookbag_extraction::{Letter, extract_items};

use crate::support::{build_household, build_letter, list_titles};

#[test]
fn dependent_event_keeps_the_topic() {
    let text = "The trip is on 12 March. There is a parents' meeting on 4 November at 6pm.";
    assert_eq!(
        list_titles("Ski trip", text),
        ["Ski trip", "Ski trip: parents' meeting"]
    );
}

#[test]
fn main_event_keeps_the_topic() {
    let titles = list_titles("Egyptians", "We are going to Derby Museum on 4 November.");
    assert_eq!(titles, ["Egyptians: trip to Derby Museum"]);
}

#[test]
fn self_contained_second_event_omits_the_topic() {
    let text = "The concert is on 9 December.\n\nThe cake sale is on 12 December.";
    assert_eq!(
        list_titles("Winter concert", text),
        ["Winter concert", "Cake sale"]
    );
}

#[test]
fn subject_without_an_event_is_not_added_to_a_full_name() {
    assert_eq!(
        list_titles("Boo", "The spooky disco is on 4 November."),
        ["Spooky disco"]
    );
}

#[test]
fn request_names_the_event_without_its_topic() {
    let letter = Letter {
        subject: Some("Egyptians"),
        ..build_letter("We are going to Derby Museum on 4 November. Please pay £8 by 30 October.")
    };
    let items = extract_items(&letter, &build_household());
    assert_eq!(items[1].title, "Pay £8 for trip to Derby Museum");
}

#[test]
fn name_is_not_borrowed_from_the_paragraph_of_another_event() {
    let text = "The book fair is on 3 November.\n\nOn 6 November Year 3 will be building rafts.";
    assert_eq!(
        list_titles("Newsletter", text),
        ["Book fair", "Building rafts"]
    );
}

#[test]
fn row_omits_its_bracketed_remark() {
    let text = "3 November - Science fair\n6 November - Robots (times nearer the day)";
    assert_eq!(list_titles("", text), ["Science fair", "Robots"]);
}

#[test]
fn venue_row_takes_the_name_of_its_heading() {
    let text = "Festival of Choirs\nTuesday 4 November 6pm - Riverside Theatre";
    assert_eq!(list_titles("", text), ["Festival of Choirs"]);
}

#[test]
fn venue_alone_becomes_a_trip() {
    let text = "3 November - Science fair\n6 November - Transport Museum";
    assert_eq!(
        list_titles("", text),
        ["Science fair", "Transport Museum trip"]
    );
}

#[test]
fn club_that_organises_an_event_is_not_the_event() {
    let titles = list_titles(
        "",
        "The Garden Club have planned a table quiz on 4 November.",
    );
    assert_eq!(titles, ["Table quiz"]);
}

#[test]
fn quoted_name_is_a_title() {
    assert_eq!(
        list_titles("", "On 4 November we have 'Look at Me' at 3pm."),
        ["Look at Me"]
    );
}

#[test]
fn talk_keeps_its_theme() {
    let titles = list_titles(
        "",
        "There will be a talk about online safety on 4 November.",
    );
    assert_eq!(titles, ["Talk about online safety"]);
}

#[test]
fn closure_keeps_its_reason() {
    let titles = list_titles("", "School will be closed on 4 November for roof repairs.");
    assert_eq!(titles, ["School closed (roof repairs)"]);
}

#[test]
fn end_of_term_names_its_holiday() {
    let titles = list_titles("", "We finish for Christmas on Friday 19 December.");
    assert_eq!(titles, ["School finishes for Christmas (end of term)"]);
}

#[test]
fn late_morning_opening_is_a_late_start() {
    let titles = list_titles("", "School opens at 10.30am on 4 November.");
    assert_eq!(titles, ["School opens late (late start)"]);
}

#[test]
fn return_of_a_club_is_not_a_return_to_school() {
    assert_eq!(
        list_titles("Judo club", "It will be back on 4 November."),
        ["Judo club"]
    );
}

#[test]
fn afternoon_return_is_not_the_start_of_term() {
    let titles = list_titles("", "We will get back at 5.15pm on 4 November.");
    assert_eq!(titles, ["Return time (back at school)"]);
}

#[test]
fn midday_dismissal_is_an_early_finish() {
    let titles = list_titles(
        "",
        "Year 3 go home at 12.15pm on 4 November as teachers are training.",
    );
    assert_eq!(titles, ["School finishes early"]);
}

#[test]
fn committee_that_meets_has_a_meeting() {
    assert_eq!(
        list_titles("", "The PTA next meets on 4 November."),
        ["PTA meeting"]
    );
}

#[test]
fn ticket_sale_names_its_event() {
    let titles = list_titles("", "Raffle tickets go on sale on 4 November.");
    assert_eq!(titles, ["Raffle tickets go on sale"]);
}

#[test]
fn recognition_error_is_repaired_in_the_title() {
    assert_eq!(
        list_titles("", "The spooky disc0 is on 4 November."),
        ["Spooky disco"]
    );
}

#[test]
fn each_date_of_a_diary_takes_the_line_below_it() {
    let text = "Tuesday 4 November\n\n• Safer Internet Day\nWednesday 5 November\n\n• Teddy bears' picnic\nThursday 6 November\n\n• Cake sale";
    assert_eq!(
        list_titles("", text),
        ["Safer Internet Day", "Teddy bears' picnic", "Cake sale"]
    );
}

#[test]
fn a_later_clause_on_the_end_of_term_does_not_name_the_event() {
    let text = "There is a cake sale on 24 October, which is the day we break up.";
    assert_eq!(list_titles("", text), ["Cake sale"]);
}

#[test]
fn an_object_that_should_come_back_is_no_return_to_school() {
    let text = "Story bags\nThese have gone home today and should come back on 4 November.";
    assert_eq!(list_titles("", text), ["Story bags"]);
}

#[test]
fn absent_parents_are_no_closure() {
    let text = "Someone will see the children on Tuesday 18 November. Parents do not attend.";
    assert!(!list_titles("Eyesight checks", text).contains(&"School closed".to_owned()));
}

#[test]
fn exclaimed_name_keeps_its_commas() {
    let text = "Year 3 present Lights, Camel, Action! on Tuesday 9 December at 2pm.";
    assert_eq!(list_titles("News", text), ["Lights, Camel, Action"]);
}

#[test]
fn class_name_that_ends_a_title_stays_in_it() {
    let text = "On 9 December we will see a performance of The Snow Bear.";
    assert_eq!(list_titles("News", text), ["Performance of The Snow Bear"]);
}

#[test]
fn later_start_of_an_event_is_not_its_title() {
    let text = "The higher education evening on 18 November moves to the sports hall, with a slightly later start of 6.45pm.";
    assert!(list_titles("News", text)[0].starts_with("Higher education evening"));
}

#[test]
fn term_row_names_each_date_by_its_column() {
    let text = "Spring | 5 January 2026 | 16 February 2026 | 20 February 2026 | 27 March 2026";
    assert_eq!(
        list_titles("Term dates", text),
        ["Spring term starts", "Half term", "Spring term ends"]
    );
}

#[test]
fn break_up_in_february_is_for_half_term() {
    let titles = list_titles("News", "We break up on Friday 13 February.");
    assert_eq!(titles, ["School breaks up for half term"]);
}

#[test]
fn meeting_for_a_trip_keeps_both_names() {
    let text = "The meeting for the Paris trip is on 4 November.";
    assert_eq!(list_titles("News", text), ["Paris trip: meeting"]);
}

#[test]
fn labelled_verb_names_the_event() {
    let text = "Miss Reed will visit you at home on 4 November.";
    assert_eq!(list_titles("News", text), ["Home visit"]);
}

#[test]
fn verb_without_an_object_names_the_event() {
    let text = "Year 3 will perform on 9 December at 2pm.";
    assert_eq!(list_titles("Peter Pan", text), ["Peter Pan performance"]);
}

#[test]
fn meeting_a_person_is_an_activity() {
    let text = "You are invited to meet his teacher on 4 November at 5pm.";
    assert_eq!(list_titles("News", text), ["Meet his teacher"]);
}

#[test]
fn time_spent_in_a_new_class_is_a_visit() {
    let text = "Year 3 will spend 4 November in their new classrooms.";
    assert_eq!(list_titles("News", text), ["Visit to new classrooms"]);
}

#[test]
fn day_at_a_venue_is_a_trip() {
    let text = "Year 3 have a day at the aquarium on 4 November.";
    assert_eq!(list_titles("News", text), ["Trip to aquarium"]);
}

#[test]
fn quoted_name_keeps_its_event_noun() {
    let text = "Our 'Ready to Learn' evening is on 4 November.";
    assert_eq!(list_titles("News", text), ["Ready to Learn evening"]);
}

#[test]
fn pronoun_after_a_preposition_does_not_demote_the_subject() {
    let text = "The builders are coming soon. Because of this the assembly is on 4 November.";
    assert_eq!(list_titles("News", text), ["Assembly"]);
}

#[test]
fn verb_form_after_a_possessive_is_part_of_the_name() {
    let text = "Anna's leaving tea is on 7 November.";
    assert_eq!(list_titles("News", text), ["Anna's leaving tea"]);
}

#[test]
fn row_omits_its_departure() {
    let text = "3 November - Science fair\n6 November - Cinema trip leaving at 9.30am";
    assert_eq!(list_titles("News", text), ["Science fair", "Cinema trip"]);
}

#[test]
fn information_night_is_a_name() {
    let text = "Our information night is on 4 November.";
    assert_eq!(list_titles("News", text), ["Information night"]);
}

#[test]
fn possessive_of_a_group_is_not_in_the_name() {
    let text = "Year 3's pottery workshop is on 4 November.";
    assert_eq!(list_titles("News", text), ["Pottery workshop"]);
}

#[test]
fn evening_keeps_the_families_that_it_is_for() {
    let text = "There is an evening for Year 3 families on 4 November.";
    assert_eq!(list_titles("News", text), ["Evening for Year 3 families"]);
}

#[test]
fn closing_quotation_mark_is_not_in_the_title() {
    let text = "4 November - 'Singing Snowflakes'\n6 November - Science fair";
    assert_eq!(
        list_titles("News", text),
        ["Singing Snowflakes", "Science fair"]
    );
}

#[test]
fn verb_after_a_plural_event_is_not_in_the_name() {
    let text = "The spelling tests run from 3 to 7 November.";
    assert_eq!(list_titles("News", text), ["Spelling tests"]);
}
