//! How much of a letter a group covers.

use bookbag_extraction::{ExtractedItem, Letter, Weights, describe_items, extract_items};

use crate::support::{AMY, LEO, build_household, build_letter};

fn extract_last(subject: Option<&str>, text: &str) -> ExtractedItem {
    let letter = Letter {
        subject,
        ..build_letter(text)
    };
    extract_items(&letter, &build_household()).pop().unwrap()
}

/// Whether a rule sends the last item to review. Its score can do so too.
fn is_last_doubted_by_rule(subject: Option<&str>, text: &str) -> bool {
    let letter = Letter {
        subject,
        ..build_letter(text)
    };
    let mut items = describe_items(&letter, &build_household(), Weights::get_trained());
    items.pop().unwrap().1.is_doubted
}

#[test]
fn a_group_beside_a_word_of_the_subject_covers_the_letter() {
    let item = extract_last(
        Some("Pantomime"),
        "Year 3 are going to the pantomime. Nursery will stay in school.\n\nPayment\nPlease pay £9 by 7 November.",
    );
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn the_only_group_of_a_letter_about_a_trip_covers_the_letter() {
    let item = extract_last(
        Some("Ski trip"),
        "The ski trip is on 14 February.\n\nPayment\nPlease pay the £200 deposit by 7 November.\n\nPlaces\nYear 6 pupils are chosen by ballot.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_group_in_a_dated_title_covers_the_letter() {
    let item = extract_last(
        None,
        "Year 3 homework w/b 20 October\n\nSpelling is list 30.\n\nThe talent show is on 14 November.",
    );
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn an_opening_group_without_a_child_of_the_household_is_only_news() {
    let item = extract_last(
        Some("Concert"),
        "Year 5 have been busy painting the scenery.\n\nDiary\n14 November - Concert",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_signature_names_the_year_above_the_names_of_its_teachers() {
    let item = extract_last(
        None,
        "The trip is on 14 November.\n\nKind regards,\nYear 6 teachers\nMrs Brook\nMr Ash",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_heading_ends_where_the_text_turns_to_another_year() {
    let item = extract_last(
        None,
        "Dear parents,\n\nThank you for your support.\n\nYear 3 news\nWe loved the museum.\n\nYear 6 enjoyed their camp.\n\nThe quiz is on 14 November.",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_heading_does_not_cover_a_later_event_for_the_whole_school() {
    let item = extract_last(
        None,
        "Dear parents,\n\nThank you for your support.\n\nYear 3 news\nWe loved the museum.\n\nWorld Book Day is on 5 March.",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_subject_names_the_group_of_its_closure() {
    let item = extract_last(
        Some("Year 3 closure"),
        "We are closed on 14 November because of a burst pipe.",
    );
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn their_last_day_is_that_of_the_group_before_it() {
    let item = extract_last(
        None,
        "Year 6 are nearly there. Their last day of term is 14 November.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn the_rest_of_the_school_only_watches_the_group_of_a_letter() {
    let item = extract_last(
        None,
        "Dear Year 3 parents,\n\nThe dress rehearsal is on 14 November, watched by the rest of the school.",
    );
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn a_line_with_a_group_and_only_restricts_the_event() {
    let item = extract_last(None, "Film night\n14 November\nYears 4-6 only (£4)");
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn the_year_that_a_group_moves_into_is_no_audience() {
    let item = extract_last(None, "The Year 2 into Year 3 meeting is on 14 November.");
    assert!(item.child_ids.is_empty());
}

#[test]
fn a_class_with_an_ordinary_name_beside_a_known_class_is_another_class() {
    let item = extract_last(
        None,
        "13 November - Oak Class performance\n14 November - Gold Class performance",
    );
    assert!(item.child_ids.is_empty());
}

#[test]
fn news_of_a_group_without_a_child_does_not_take_a_later_item_from_the_household() {
    let item = extract_last(
        None,
        "Thank you for your support. We will have 62 new Reception pupils. Please return the uniform order form by 14 November.",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_negated_sentence_does_not_give_its_group_to_the_next_item() {
    let item = extract_last(
        None,
        "Year 6 will not have exams this year. The concert is on 14 November.",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_named_event_takes_no_doubt_from_the_group_of_the_event_before_it() {
    assert!(!is_last_doubted_by_rule(
        None,
        "Year 6 visit the zoo on 7 November. The quiz is on 14 November.",
    ));
}

#[test]
fn the_readers_of_a_letter_raise_no_doubt_where_its_event_names_another_year() {
    assert!(!is_last_doubted_by_rule(
        Some("Year 3 theatre trip"),
        "Year 4 are appearing in the gala on 14 November.",
    ));
}

#[test]
fn the_group_that_stays_at_home_raises_no_doubt() {
    assert!(!is_last_doubted_by_rule(
        None,
        "There is a partial closure on 14 November. Year 3 must stay at home.",
    ));
}

#[test]
fn a_group_that_leads_an_assembly_is_its_audience() {
    assert!(!is_last_doubted_by_rule(
        None,
        "Year 3 are leading assembly on 14 November."
    ));
}

#[test]
fn a_request_after_the_events_of_several_groups_is_for_everyone() {
    let item = extract_last(
        Some("Autumn clubs"),
        "Year 3 Lego starts on 10 November.\nYear 6 netball starts on 11 November.\n\nPlease book by 7 November.",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn the_next_stage_under_a_heading_is_for_the_year_of_the_heading() {
    let item = extract_last(
        Some("Newsletter"),
        "Thank you for your support.\n\nYear 6\nApplications for Year 7 places must be made by 31 October.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_training_day_at_the_weekend_is_for_the_group_of_the_letter() {
    let item = extract_last(
        None,
        "Dear Year 6 parents,\n\nThe training day is on Saturday 15 November.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn whole_school_event_stays_apart_from_a_group_row_of_its_day() {
    let party = extract_last(
        None,
        "Each year group will sing carols on the playground:\n\nThursday 18 December - 2.30pm - Year 3\nFriday 19 December - 9.10am - Year 6\n\nFriday 19 December is also party day for the whole school.",
    );
    assert_eq!(party.child_ids, [AMY, LEO]);
}

#[test]
fn a_group_named_before_any_date_covers_a_letter_with_no_other_group() {
    let item = extract_last(
        None,
        "A judo coach has offered to teach Year 6 some throws.\n\nKit\nPlease return the consent form by 7 November.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_later_statement_of_whom_a_letter_is_for_covers_earlier_items() {
    let item = extract_last(
        None,
        "Please return the consent form by 7 November.\n\nPlaces\nThe course is for Year 6 pupils.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn the_author_line_of_a_post_covers_its_paragraph() {
    let item = extract_last(
        None,
        "Mr Day posted in Year 6 - 16 Oct\nWell done on the spelling test.\n\nMrs Lee posted in Year 3 - 17 Oct\nOur museum trip is on 14 November.",
    );
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn another_year_in_the_first_paragraph_does_not_end_a_section() {
    let item = extract_last(
        None,
        "Dear Parents,\n\nIt has been a busy week.\n\nYear 6\nThe children loved helping Year 1 to read. The museum trip is on 14 November.\n\nYear 3\nWe have all the boxes that we need.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_heading_outranks_another_year_in_its_first_paragraph() {
    let item = extract_last(
        None,
        "Dear Parents,\n\nIt has been a busy week.\n\nYear 6\nThere is a talk on life in Year 9 on 14 November.\n\nYear 3\nWe have all the boxes that we need.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_heading_for_another_year_is_a_topic_in_a_letter_to_one_year() {
    let item = extract_last(
        None,
        "Dear Year 3 Parents,\n\nWe have some news.\n\nGetting ready for Year 4\nThere is a meeting on 14 November.",
    );
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn a_title_outranks_the_group_in_the_letterhead() {
    let item = extract_last(
        None,
        "Key Stage 2 Office\nYEAR 6 NOTICES\n\nWe have had a busy week.\n\nTrips\nThe museum trip is on 14 November.",
    );
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn praise_names_the_child_of_a_letter_on_one_topic() {
    let item = extract_last(
        Some("Winter concert"),
        "Congratulations to Amy, who has a part.\n\nCostumes\nThe dress rehearsal is on 14 November.",
    );
    assert_eq!(item.child_ids, [AMY]);
}
