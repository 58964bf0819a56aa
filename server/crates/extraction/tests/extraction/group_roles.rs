//! Groups and names that a letter mentions without addressing them, and audiences given indirectly.

use uuid::Uuid;

use crate::support::{AMY, LEO, extract_all, extract_one};

#[track_caller]
fn assert_confirmed_for(text: &str, expected: &[Uuid]) {
    let item = extract_all(text).pop().unwrap();
    assert_eq!(item.child_ids, expected, "{text}");
    assert!(item.is_confirmed(), "{text}");
}

#[track_caller]
fn assert_needs_review(text: &str) {
    assert!(!extract_all(text).pop().unwrap().is_confirmed(), "{text}");
}

#[test]
fn a_beneficiary_is_not_the_audience() {
    assert_confirmed_for(
        "The disco on 14 November is raising money for the Year 6 residential.",
        &[AMY, LEO],
    );
}

#[test]
fn a_group_in_a_comparison_is_not_the_audience() {
    assert_confirmed_for(
        "Unlike last year's Year 6, Year 3 will visit York on 14 November.",
        &[AMY],
    );
}

#[test]
fn the_group_addressed_outranks_the_group_discussed() {
    assert_confirmed_for(
        "There is an information evening on 14 November for Year 3 parents about the Year 6 buddies.",
        &[AMY],
    );
}

#[test]
fn a_group_that_only_names_a_room_or_a_teacher_needs_review() {
    assert_needs_review("The coffee morning is on 14 November in the Year 3 classroom.");
    assert_needs_review(
        "Mrs Hall, our Year 3 teacher, is running a maths workshop on 14 November.",
    );
}

#[test]
fn reception_as_a_desk_is_no_year_group() {
    assert_confirmed_for(
        "The uniform sale is on 14 November outside Reception.",
        &[AMY, LEO],
    );
    assert_eq!(
        extract_one("Please hand the form in to Reception by 14 November.").child_ids,
        [AMY, LEO]
    );
}

#[test]
fn an_open_range_of_years_includes_the_years_beyond_it() {
    assert_confirmed_for(
        "Chess club starts on 14 November for Year 4 and above.",
        &[LEO],
    );
    assert_confirmed_for("The disco is on 14 November for Year 4 and below.", &[AMY]);
    assert_confirmed_for(
        "The disco is on 14 November for children up to Year 4.",
        &[AMY],
    );
}

#[test]
fn a_list_of_years_may_lack_a_comma() {
    assert_confirmed_for("The disco for Years 4, 5 6 is on 14 November.", &[LEO]);
}

#[test]
fn next_years_group_is_the_year_below() {
    assert_confirmed_for(
        "There is an information evening on 14 November for next year's Year 4.",
        &[AMY],
    );
    assert_confirmed_for(
        "There is an information evening on 14 November for children going into Year 7.",
        &[LEO],
    );
}

#[test]
fn all_other_classes_excludes_the_groups_before_it() {
    assert_confirmed_for(
        "13 November: Year 3 photos\n14 November: photos for all other classes",
        &[LEO],
    );
}

#[test]
fn a_closure_excludes_the_group_for_which_school_is_open() {
    assert_confirmed_for(
        "Partial closure\n\nWe will be open to Year 6 only on 14 November.",
        &[AMY],
    );
}

#[test]
fn a_closure_narrows_to_the_group_that_stays_at_home() {
    let item = extract_one("There is a strike on 14 November. Year 3 must stay at home.");
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn a_later_sentence_can_leave_a_group_out() {
    assert_confirmed_for(
        "The pantomime trip is on 14 November. This does not apply to Year 3.",
        &[LEO],
    );
    assert_confirmed_for(
        "The pantomime trip is on 14 November. Year 3 are not involved.",
        &[LEO],
    );
}

#[test]
fn a_later_paragraph_can_restrict_the_audience() {
    assert_confirmed_for(
        "The pantomime trip is on 14 November.\n\nPlease note this is for Year 6 only.",
        &[LEO],
    );
}

#[test]
fn another_person_with_a_childs_first_name_is_not_the_child() {
    assert_confirmed_for(
        "The author Leo Miller is visiting on 14 November.",
        &[AMY, LEO],
    );
    assert_confirmed_for(
        "The talent show is on 14 November. Contact Amy on 07700 900123.",
        &[AMY, LEO],
    );
    assert_eq!(
        extract_one("Leo in Year 1 won a prize. The talent show is on 14 November.").child_ids,
        [AMY, LEO]
    );
}

#[test]
fn praise_for_a_child_does_not_make_the_letter_personal() {
    assert_confirmed_for(
        "Congratulations to Amy, our star of the week.\n\nThe talent show is on 14 November.",
        &[AMY, LEO],
    );
}

#[test]
fn a_rota_row_with_only_other_names_needs_review() {
    assert_needs_review("Show and tell rota\n7 November: Amy, Sam\n14 November: Priya, Jon");
}

#[test]
fn a_bullet_takes_no_group_from_the_bullet_above() {
    assert_confirmed_for(
        "We will be:\n• Staging the Year 3 play in the church\n• Holding a disco on 14 November",
        &[AMY, LEO],
    );
}

#[test]
fn a_change_of_topic_ends_the_scope_of_a_group() {
    assert_confirmed_for(
        "Year 6 have been packing hampers. Separately, the winter concert is on 14 November.",
        &[AMY, LEO],
    );
}

#[test]
fn news_about_a_group_does_not_confirm_the_audience_of_the_next_paragraph() {
    assert_needs_review(
        "Year 6 have been learning about rivers.\n\nDinner money is due by 14 November.",
    );
}

#[test]
fn a_school_wide_aside_in_a_letter_to_one_group_needs_review() {
    assert_needs_review(
        "Dear Year 6 parents,\n\nThe trip is on 7 November.\n\nAlso, it is non-uniform day on 14 November.",
    );
}

#[test]
fn a_group_in_the_background_gives_way_to_the_subject() {
    assert_confirmed_for(
        "Following the success of the Year 6 trip, Year 3 will visit the farm on 14 November.",
        &[AMY],
    );
}

#[test]
fn a_group_included_in_everyone_does_not_narrow_the_audience() {
    assert_confirmed_for(
        "Photos for all classes, including Reception, are on 14 November.",
        &[AMY, LEO],
    );
}

#[test]
fn an_event_that_pupil_leaders_plan_needs_review() {
    assert_needs_review("Our Year 6 house captains have planned a talent show for 14 November.");
}

#[test]
fn a_heading_that_reports_a_win_gives_no_audience() {
    assert_confirmed_for(
        "Year 3 won the attendance cup this week\nParents' evening is on 14 November.",
        &[AMY, LEO],
    );
}

#[test]
fn a_greeting_to_a_class_addresses_the_letter() {
    assert_confirmed_for(
        "Hello Year 3! We have a lot to do.\n\nSwimming starts on 14 November.",
        &[AMY],
    );
}

#[test]
fn an_age_group_of_a_team_gives_its_years() {
    assert_confirmed_for("14 November: U11 netball match", &[LEO]);
}

#[test]
fn a_group_that_carries_on_as_usual_does_not_confirm_a_request() {
    assert_needs_review(
        "Year 6 should come in as usual. Please return the key worker form by 14 November.",
    );
}

#[test]
fn a_3g_pitch_is_no_class() {
    assert_confirmed_for("Sports day is on 14 November on the 3G pitch.", &[AMY, LEO]);
}

#[test]
fn a_group_in_a_remark_after_a_term_date_is_not_its_audience() {
    let item = extract_one("Term ends on 19 December, when Year 6 will ring the bell.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_child_who_was_absent_in_the_past_is_not_excluded() {
    let item = extract_one("Leo did not attend last week so he has a detention on 24 October.");
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_following_exception_narrows_an_event() {
    let item =
        extract_one("The museum trip is on 14 November. Every class is going except Year 6.");
    assert_eq!(item.child_ids, [AMY]);
}

#[test]
fn a_following_offer_to_anyone_in_a_year_narrows_an_event() {
    let item = extract_one("The race is on 14 November. It is open to anyone in Year 6.");
    assert_eq!(item.child_ids, [LEO]);
}

#[test]
fn a_nursery_in_the_name_of_the_school_is_not_an_audience() {
    let item = extract_one("Oakfield Primary School and Nursery\n\nThe concert is on 14 November.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn an_invitation_to_all_families_in_the_school_overrides_the_salutation() {
    let item = extract_one(
        "Dear Year 3 Parents,\n\nThe art show is on 14 November and all families in the school are welcome.",
    );
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn a_request_after_a_semicolon_keeps_the_group_of_its_sentence() {
    let items = extract_all(
        "Year 3 visit the farm on 3 November.\nThe disco is on 5 November.\nYear 6 have a workshop on 14 November; £5 by 7 November, please.",
    );
    assert_eq!(items.last().unwrap().child_ids, [LEO]);
}

#[test]
fn a_return_with_a_pronoun_is_for_the_group_before_it() {
    let item = extract_one(
        "Year 3 must stay at home while their room dries out. We hope to have them back on 4 November.",
    );
    assert_eq!(item.child_ids, [AMY]);
}
