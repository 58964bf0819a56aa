//! Which words of a name a title keeps, and in what form.

use crate::support::list_titles;

#[test]
fn slogan_keeps_its_comma() {
    let text = "We are holding a Be Kind, Be Brave day on 4 November.";
    assert_eq!(list_titles("News", text), ["Be Kind, Be Brave day"]);
}

#[test]
fn slogan_can_open_a_sentence() {
    let text = "Power Down Day is on 4 November.";
    assert_eq!(list_titles("News", text), ["Power Down Day"]);
}

#[test]
fn decade_keeps_its_digits() {
    let text = "4 November is 1960s Day.";
    assert_eq!(list_titles("News", text), ["1960s Day"]);
}

#[test]
fn event_that_starts_with_a_participle_is_no_verb() {
    let text = "The sponsored swim is on 4 November.";
    assert_eq!(list_titles("News", text), ["Sponsored swim"]);
}

#[test]
fn group_in_capitals_is_capitalised() {
    let text = "YEAR 6\nThe assembly is on 4 November.";
    assert_eq!(list_titles("News", text), ["Year 6 assembly"]);
}

#[test]
fn month_in_capitals_is_capitalised() {
    let text = "It is on 4 November at 3pm.";
    assert_eq!(
        list_titles("NOVEMBER craft fair", text),
        ["November craft fair"]
    );
}

#[test]
fn row_under_a_plural_heading_is_singular() {
    let text = "Class assemblies\nYear 3 - 4 November\nYear 6 - 11 November";
    assert_eq!(
        list_titles("News", text),
        ["Class assembly", "Class assembly"]
    );
}

#[test]
fn label_before_the_topic_is_dropped() {
    let text = "It is on 4 November at 6pm.";
    assert_eq!(
        list_titles("Arrangements for the winter concert", text),
        ["Winter concert"]
    );
}

#[test]
fn row_with_a_group_and_a_destination_is_a_trip() {
    let text = "4 November Year 3 to the castle\n11 November Book fair";
    assert_eq!(
        list_titles("Diary", text),
        ["Trip to the castle", "Book fair"]
    );
}

#[test]
fn invitation_to_meet_is_a_meeting() {
    let text = "I would like to meet you on 4 November at 9am.";
    assert_eq!(
        list_titles("Spelling support", text),
        ["Spelling support meeting"]
    );
}

#[test]
fn enrolling_is_an_enrolment() {
    let text = "Please come and enrol on 4 November at 10am.";
    assert_eq!(list_titles("News", text), ["Enrolment"]);
}

#[test]
fn present_tense_states_an_activity() {
    let text = "On 4 November we plant the tulip bulbs at 2pm.";
    assert_eq!(list_titles("News", text), ["Plant the tulip bulbs"]);
}

#[test]
fn quoted_name_keeps_its_commas() {
    let text = "Year 3 present \"Bells, Stars, Sheep\" on 4 November.";
    assert_eq!(list_titles("News", text), ["Bells, Stars, Sheep"]);
}

#[test]
fn definite_noun_after_a_verb_of_travel_is_a_destination() {
    let text = "Year 3 will walk to the viaduct on 4 November.";
    assert_eq!(list_titles("News", text), ["Trip to viaduct"]);
}

#[test]
fn group_before_to_implies_a_trip() {
    let text = "On 4 November, Year 3 to the aquarium.";
    assert_eq!(list_titles("News", text), ["Trip to aquarium"]);
}

#[test]
fn going_back_to_a_venue_is_no_trip() {
    let text = "Come and see them on 4 November at 3pm before they go back to the farm.";
    let titles = list_titles("Lambs", text);
    assert!(titles[0].starts_with("Lambs"), "{titles:?}");
}

#[test]
fn return_time_does_not_name_a_row() {
    let text = "Pantomime\nTuesday 4 November, leave 9am, back 2pm";
    assert_eq!(list_titles("News", text), ["Pantomime"]);
}

#[test]
fn coming_dressed_as_something_is_dressing_up() {
    let text = "On 4 November the children can come dressed as whatever they like.";
    assert_eq!(list_titles("News", text), ["Dressing up"]);
}
