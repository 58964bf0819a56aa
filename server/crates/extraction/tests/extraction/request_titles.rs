//! What the title of a request says: its object, what "it" refers to, and its purpose.

use bookbag_extraction::{ExtractedItem, ItemType};

use crate::support::*;

#[track_caller]
fn extract_deadline(text: &str) -> ExtractedItem {
    let mut items = extract_all(text);
    items.retain(|item| item.item_type == ItemType::Deadline);
    take_only(items)
}

#[test]
fn an_envelope_is_not_what_a_payment_is_for() {
    let item = extract_deadline(
        "The zoo trip is on 14 November. Please send £12 in a sealed envelope by 7 November.",
    );
    assert_eq!(item.title, "Pay £12 for zoo trip");
}

#[test]
fn a_colour_is_not_an_object() {
    let item = extract_deadline("Please return the yellow 'Family Views' booklet by 7 November.");
    assert!(item.title.ends_with("booklet"), "{}", item.title);
}

#[test]
fn a_pronoun_refers_to_the_form_of_the_sentence_before() {
    let item =
        extract_deadline("We need the allergy slip signed. Please send it back by 7 November.");
    assert_eq!(item.title, "Return allergy slip");
}

#[test]
fn a_pronoun_prefers_a_form_to_an_unknown_noun() {
    let item = extract_deadline(
        "Tick your preferred flavour on the menu slip and send it back by 7 November.",
    );
    assert_eq!(item.title, "Return menu slip");
}

#[test]
fn a_pronoun_can_refer_to_a_price() {
    let item = extract_deadline(
        "The zoo trip is on 14 November. We ask for £14. This should reach the office by 7 November.",
    );
    assert_eq!(item.title, "Pay £14 for zoo trip");
}

#[test]
fn a_specific_form_names_its_event() {
    let item = extract_deadline(
        "The residential is on 14 November. Please return the medical form by 7 November.",
    );
    assert_eq!(item.title, "Return medical form for residential");
}

#[test]
fn a_stated_purpose_outranks_the_event_before_it() {
    let item = extract_deadline(
        "The concert is on 14 November. Please pay £2 for the elf run by 7 November.",
    );
    assert_eq!(item.title, "Pay £2 for elf run");
}

#[test]
fn a_sum_in_the_reason_for_a_request_is_not_its_amount() {
    let item = extract_deadline(
        "Please return the textbooks by 7 November, otherwise we will charge £30.",
    );
    assert_eq!(item.amount_pence, None);
}

#[test]
fn the_end_of_a_sale_is_a_deadline() {
    let item = extract_deadline(
        "The prom is on 14 November. Tickets are £36 and come off sale on 7 November.",
    );
    assert_eq!(item.title, "Buy tickets for prom");
}

#[test]
fn the_day_on_which_a_thing_must_arrive_is_a_deadline() {
    let item = extract_deadline("Violins must come back on 7 November.");
    assert_eq!(item.title, "Return violins");
}

#[test]
fn a_date_in_a_condition_is_no_deadline() {
    let item = extract_deadline(
        "If your child is four by 31 August, you must apply for a place. The closing date is 15 January.",
    );
    assert_eq!(item.date, Some(parse_date("2026-01-15")));
}

#[test]
fn a_paid_instalment_is_no_deadline() {
    let item = extract_deadline("Ski trip\nDeposit £20 paid 6 February\nBalance £25 due 22 May");
    assert_eq!(item.amount_pence, Some(2500));
}

#[test]
fn a_payment_names_the_subject_of_its_price() {
    let item = extract_deadline(
        "The regatta is on 14 November. Team caps are £7. Please pay by 7 November.",
    );
    assert_eq!(item.title, "Pay £7 for team caps (regatta)");
}

#[test]
fn a_bare_order_takes_the_priced_item_before_it() {
    let item = extract_deadline("The aprons, printed by hand, are £9. Orders close on 7 November.");
    assert_eq!(item.title, "Order aprons");
}

#[test]
fn a_pronoun_refers_to_a_noun_introduced_as_new() {
    let item = extract_deadline("We have started a bird log. Please hand it in by 7 November.");
    assert_eq!(item.title, "Hand in bird log");
}

#[test]
fn a_request_to_tell_the_school_keeps_its_question() {
    let item = extract_deadline(
        "The concert is on 14 November. Please tell us who is driving by 7 November.",
    );
    assert_eq!(item.title, "Tell school who is driving (concert)");
}

#[test]
fn a_call_to_confirm_says_so() {
    let item = extract_deadline(
        "The review meeting is on 14 November. Please phone us by 7 November to confirm.",
    );
    assert_eq!(item.title, "Contact school to confirm review meeting");
}

#[test]
fn a_needed_object_is_sent_in() {
    let item = extract_deadline("We need a wooden peg doll from each child by 7 November.");
    assert_eq!(item.title, "Send in wooden peg doll");
}

#[test]
fn needed_numbers_are_confirmed() {
    let item = extract_deadline(
        "The barbecue is on 14 November. The butcher needs numbers by 7 November.",
    );
    assert_eq!(item.title, "Confirm numbers for barbecue");
}

#[test]
fn an_irregular_participle_after_be_is_the_verb() {
    let item = extract_deadline("Lanterns should be brought to the hall by 7 November.");
    assert_eq!(item.title, "Bring in Lanterns");
}

#[test]
fn a_count_after_a_form_is_not_part_of_it() {
    let item = extract_deadline("Please return the diet form two weeks early, by 7 November.");
    assert_eq!(item.title, "Return diet form");
}

#[test]
fn clearing_something_other_than_a_debt_is_no_payment() {
    let item = extract_deadline("Please clear the lockers by 7 November.");
    assert_eq!(item.title, "Clear lockers");
}

#[test]
fn an_offer_is_accepted_and_not_booked() {
    let item = extract_deadline("Please accept the place by 7 November.");
    assert_eq!(item.title, "Accept place");
}

#[test]
fn money_after_a_sponsored_event_is_sponsor_money() {
    let item = extract_deadline(
        "We held a sponsored skip. It was hot. Nobody gave up. The ropes survived. Cash should be in by 7 November.",
    );
    assert_eq!(item.title, "Hand in sponsor money");
}

#[test]
fn a_pronoun_subject_leaves_later_nouns_out() {
    let item = extract_deadline(
        "Please sign the travel form. It must reach the Welfare Hub by 7 November.",
    );
    assert!(item.title.starts_with("Sign travel form"), "{}", item.title);
}

#[test]
fn an_email_with_only_a_recipient_is_a_contact() {
    let item = extract_deadline(
        "The choir concert is on 20 November. If there is a clash, please email me by 7 November.",
    );
    assert_eq!(item.title, "Contact school about choir concert");
}

#[test]
fn the_object_can_follow_the_recipient() {
    let item = extract_deadline("Each speaker must email me a biography by 7 November.");
    assert_eq!(item.title, "Send in biography");
}

#[test]
fn names_that_the_school_must_have_are_the_object() {
    let item = extract_deadline("We must have the names by 7 November.");
    assert_eq!(item.title, "Confirm names");
}

#[test]
fn a_deposit_that_holds_a_booking_is_a_payment() {
    let item = extract_deadline(
        "The camp is on 20 November. We need a deposit of £25 by 7 November to hold our booking.",
    );
    assert_eq!(item.title, "Pay £25 deposit for camp");
}

#[test]
fn the_cause_of_a_sponsored_event_is_no_sponsor_money() {
    let item = extract_deadline(
        "We are planning a sponsored skip. We are raising money for the hospice, so please return the consent form by 7 November.",
    );
    assert!(
        item.title.starts_with("Return consent form"),
        "{}",
        item.title
    );
}

#[test]
fn a_noun_that_starts_with_a_participle_is_an_object() {
    let item = extract_deadline("Please order a packed lunch by 7 November.");
    assert_eq!(item.title, "Order packed lunch");
}

#[test]
fn it_refers_to_a_quoted_title() {
    let item = extract_deadline("Amy has 'The Iron Man' at home. Please return it by 7 November.");
    assert_eq!(item.title, "Return The Iron Man");
}

#[test]
fn them_refers_to_kit_that_was_lent() {
    let item = extract_deadline("Leo left in our wellies. Please send them back by 7 November.");
    assert_eq!(item.title, "Return wellies");
}
