//! Which words of a letter say whom an item is for.

use bookbag_extraction::{Letter, ReviewReason, extract_items};
use uuid::Uuid;

use crate::support::{AMY, LEO, build_household, build_letter, extract_all, get_reason, take_only};

#[track_caller]
fn assert_children(text: &str, expected: &[&[Uuid]]) {
    let children: Vec<_> = extract_all(text)
        .into_iter()
        .map(|item| item.child_ids)
        .collect();
    assert_eq!(children, expected, "{text}");
}

#[test]
fn a_letter_on_one_topic_keeps_its_group_for_the_deadline() {
    let letter = Letter {
        subject: Some("Concert"),
        ..build_letter(
            "Please join Year 3 in the hall on 14 November.\n\nSend us your guests' names by 7 November.",
        )
    };
    let items = extract_items(&letter, &build_household());
    assert_eq!(items[1].child_ids, [AMY]);
}

#[test]
fn a_later_group_does_not_narrow_an_earlier_request() {
    let items = extract_all(
        "Please return the data form by 7 November. Year 3 will go swimming on 14 November.",
    );
    assert_eq!(items[0].child_ids, [AMY, LEO]);
}

#[test]
fn the_next_stage_of_the_readers_is_no_audience() {
    assert_children(
        "Dear Year 6 Parents,\n\nThe Year 7 induction is on 14 November.",
        &[&[LEO]],
    );
}

#[test]
fn a_room_does_not_outrank_the_salutation() {
    assert_children(
        "Dear Year 6 Parents,\n\nThe meeting is on 14 November in the Year 3 classroom.",
        &[&[LEO]],
    );
}

#[test]
fn an_exam_paper_is_no_scottish_year() {
    assert_children("14 November 9:00 Latin P1 exam", &[&[AMY, LEO]]);
}

#[test]
fn a_room_number_is_no_scottish_year() {
    assert_children("The workshop is on 14 November in room S6.", &[&[AMY, LEO]]);
}

#[test]
fn a_sale_that_a_year_runs_is_for_everyone() {
    assert_children(
        "Year 6 are holding a cake sale on 14 November.",
        &[&[AMY, LEO]],
    );
}

#[test]
fn the_next_paragraph_can_restrict_an_event() {
    assert_children(
        "The flu spray is on 14 November.\n\nThis applies to Years 1 to 4.",
        &[&[AMY]],
    );
}

#[test]
fn a_chat_sender_names_the_year() {
    assert_children(
        "[20/10/2025, 08:14] Shona Y3 rep: the picnic is on 14 November",
        &[&[AMY]],
    );
}

#[test]
fn a_signature_names_the_year() {
    assert_children(
        "The trip is on 14 November.\n\nKind regards,\nThe Year 6 Team",
        &[&[LEO]],
    );
}

#[test]
fn a_name_above_a_class_field_is_the_child() {
    assert_children(
        "Child: Leo\nClass: 6\nYour appointment is on 14 November.",
        &[&[LEO]],
    );
}

#[test]
fn a_name_inside_another_name_is_not_the_child() {
    assert_children(
        "The trip to the Leo Baxendale exhibition is on 14 November.",
        &[&[AMY, LEO]],
    );
}

#[test]
fn a_possessive_without_its_apostrophe_names_the_child() {
    let mut household = build_household();
    household.children[0].first_name = "Arthur".into();
    let letter = build_letter("Arthurs class photo is on 14 November.");
    assert_eq!(
        take_only(extract_items(&letter, &household)).child_ids,
        [AMY]
    );
}

#[test]
fn a_class_name_can_have_two_words() {
    let mut household = build_household();
    household.children[0].class_name = Some("Silver Birch".into());
    let letter = build_letter("The Silver Birch assembly is on 14 November.");
    assert_eq!(
        take_only(extract_items(&letter, &household)).child_ids,
        [AMY]
    );
}

#[test]
fn a_class_needs_review_where_no_child_has_one() {
    let mut household = build_household();
    household.children[0].class_name = None;
    let letter = build_letter("Badgers will visit the farm on 14 November.");
    let item = take_only(extract_items(&letter, &household));
    assert_eq!(get_reason(&item), Some(ReviewReason::UnknownChild));
}

#[test]
fn an_unknown_name_in_a_column_of_classes_is_another_class() {
    assert_children(
        "14 Nov\tOak\tFarm trip\n21 Nov\tTawnies\tZoo trip",
        &[&[AMY], &[]],
    );
}

#[test]
fn a_group_that_is_added_to_the_school_is_no_restriction() {
    assert_children(
        "The school and nursery will be closed on 14 November.",
        &[&[AMY, LEO]],
    );
}

#[test]
fn an_absent_group_is_not_the_audience_of_a_later_request() {
    let items = extract_all(
        "The harvest service is on 14 November. Year 3 do not take part. Please send in a tin by 7 November.",
    );
    assert_eq!(items[1].child_ids, [LEO]);
}

#[test]
fn an_access_code_is_no_form_group() {
    assert_children(
        "Access code 7HG4-22K. Please order your photos by 14 November.",
        &[&[AMY, LEO]],
    );
}

#[test]
fn a_request_keeps_the_group_of_its_paragraph() {
    let items = extract_all(
        "Year 6 have two lessons left. Please pay the bus money by 7 November.\n\nYear 3 visit the farm on 14 November.",
    );
    assert_eq!(items[0].child_ids, [LEO]);
}

#[test]
fn a_group_that_only_performs_at_an_event_needs_review() {
    let item = take_only(extract_all(
        "The concert is on 14 November, featuring the Year 3 choir.",
    ));
    assert_eq!(get_reason(&item), Some(ReviewReason::UnknownChild));
}

#[test]
fn the_first_heading_of_a_newsletter_covers_only_its_section() {
    let letter = Letter {
        subject: Some("Newsletter"),
        ..build_letter("Year 6 news\nWe loved the museum.\n\nDiary\n14 November - Disco")
    };
    let item = take_only(extract_items(&letter, &build_household()));
    assert_eq!(item.child_ids, [AMY, LEO]);
}
