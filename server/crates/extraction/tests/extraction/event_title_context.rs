//! How the text around a date names an event that its own clause does not.

use bookbag_extraction::{Letter, LetterKind, extract_items};

use crate::support::{build_household, build_letter, list_titles, take_only};

#[test]
fn detail_after_with_does_not_name_the_event() {
    let text = "There is a meeting on 4 November, with a raffle for everyone.";
    let titles = list_titles("Lakeside stay", text);
    assert!(titles[0].starts_with("Lakeside stay meeting"), "{titles:?}");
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

#[test]
fn educational_visit_takes_its_destination() {
    let text = "Educational visit\n\nThe visit is on 4 November.";
    assert_eq!(
        list_titles("Visit to Brantley Castle", text),
        ["Visit to Brantley Castle"]
    );
}

#[test]
fn definite_noun_refers_to_the_event_with_that_noun() {
    let text = "We need guides for our Open Evening.\n\nThe evening is on 4 November at 6pm.";
    assert_eq!(list_titles("Helpers wanted", text), ["Open Evening"]);
}

#[test]
fn restart_under_an_activity_is_not_the_start_of_term() {
    let text = "Lessons restart on 4 November.";
    assert_eq!(list_titles("Swimming", text), ["Swimming lessons"]);
}

#[test]
fn labelled_subject_names_a_letter_with_sections() {
    let text = "We travel on 4 November at 9am.\n\nLuggage\nOne case each is plenty.\n\nMedicine\nIt stays with the staff.\n\nBedtime\nLights are out early.";
    assert_eq!(
        list_titles("Brantley Hall - final details", text),
        ["Brantley Hall"]
    );
}

#[test]
fn announced_meeting_outranks_what_it_shows() {
    let text = "I will show a sample test at a meeting on 4 November.";
    assert_eq!(list_titles("News", text), ["Meeting (sample test)"]);
}

#[test]
fn newsletter_named_after_a_holiday_is_no_topic() {
    let text = "Juggling starts on 4 November at 3pm.";
    assert_eq!(list_titles("Half term newsletter", text), ["Juggling"]);
}

#[test]
fn heading_with_an_audience_is_a_topic() {
    let text = "Fractions for parents\nThis is on 4 November at 9am.";
    assert_eq!(list_titles("News", text), ["Fractions for parents"]);
}

#[test]
fn poster_title_outranks_its_attractions() {
    let text = "WINTER FAIR - WE NEED HELP!\nSaturday 8 November 2pm\nRaffle * Face painting";
    let poster = Letter {
        kind: LetterKind::Photo,
        ..build_letter(text)
    };
    let item = take_only(extract_items(&poster, &build_household()));
    assert_eq!(item.title, "Winter fair");
}

#[test]
fn paragraph_with_another_date_gives_no_name() {
    let text = "The book fair is in the hall. It opens on 4 November.\n\n\
                Year 3 will be planting bulbs on 12 November.";
    assert_eq!(list_titles("News", text), ["Book fair", "Planting bulbs"]);
}

#[test]
fn term_date_in_the_subject_does_not_name_a_later_section() {
    let text = "The disco is on 4 November.\n\nWinter Sparkle\nThis is on 12 November at 5pm.";
    assert_eq!(list_titles("End of term", text)[1], "Winter Sparkle");
}

#[test]
fn event_in_the_prose_above_a_date_field_follows_the_title() {
    let text = "Please join us for our winter concert:\nDate: 4 November\nTime: 2pm";
    assert_eq!(
        list_titles("Recorder club", text),
        ["Recorder club: winter concert"]
    );
}

#[test]
fn event_in_a_later_clause_does_not_name_the_date() {
    let text = "We are hoping for 4 November, but that depends on the rugby club.";
    let titles = list_titles("Sports day", text);
    assert!(titles[0].starts_with("Sports day"), "{titles:?}");
}

#[test]
fn a_term_under_an_activity_is_that_activity() {
    let titles = list_titles("Chess club", "Spring Term: 12 January - 23 March");
    assert_eq!(titles, ["Chess club: Spring Term"]);
}

#[test]
fn a_rota_takes_its_name_from_the_paragraph_that_introduces_it() {
    let text = "Class assemblies are on Fridays. The rota is:\n\
                7 November Year 3\n14 November Year 6\n\nFriday 21 November\n- Flu vaccinations";
    let titles = list_titles("Autumn dates", text);
    assert_eq!(titles[..2], ["Class assembly", "Class assembly"]);
}

#[test]
fn a_line_that_points_to_a_list_is_no_topic() {
    let text = "Dear parents,\n\nWe go on these days:\n4 November - Year 3\n6 November - Year 6";
    let titles = list_titles("River fieldwork", text);
    assert_eq!(titles, ["River fieldwork", "River fieldwork"]);
}

#[test]
fn a_clause_after_and_with_its_own_subject_does_not_name_the_event() {
    let text = "The others take their turn on 4 November and they will need a picnic.";
    assert!(list_titles("Bikeability", text)[0].starts_with("Bikeability"));
}

#[test]
fn collection_early_in_the_morning_is_no_early_finish() {
    let titles = list_titles("Results day", "Year 6 collect on 4 November from 9am.");
    assert_eq!(titles, ["Results day"]);
}
