//! The choice of the amount to pay among a letter's sums of money.

use crate::support::{extract_all, extract_one};

#[track_caller]
fn assert_amount(text: &str, expected_pence: Option<i32>) {
    assert_eq!(extract_one(text).amount_pence, expected_pence, "{text}");
}

#[test]
fn the_bill_for_the_whole_group_is_not_the_amount() {
    assert_amount(
        "The company charges £480, which works out at £8 each. Please pay by 14 November.",
        Some(800),
    );
}

#[test]
fn the_sum_asked_for_outranks_the_full_cost() {
    assert_amount(
        "We meet half of the £18 cost, and so we ask you for £9. Please pay by 14 November.",
        Some(900),
    );
}

#[test]
fn a_former_price_is_ignored() {
    assert_amount(
        "Please pay £12 for the trip, reduced from £16, by 14 November.",
        Some(1200),
    );
}

#[test]
fn a_total_outranks_a_rate() {
    assert_amount(
        "The club is £4 per session (£24 in all). Please pay by 14 November.",
        Some(2400),
    );
}

#[test]
fn a_rate_alone_gives_no_amount() {
    assert_amount(
        "The club is £4 a week. Please pay for the whole term by 14 November.",
        None,
    );
}

#[test]
fn a_part_payment_does_not_take_the_whole_price() {
    assert_amount(
        "The residential costs £250. The first payment is due by 14 November.",
        None,
    );
}

#[test]
fn the_working_in_brackets_is_not_the_balance() {
    assert_amount(
        "Please pay the trip balance of £90 (£140 less £50 deposit) by 14 November.",
        Some(9000),
    );
}

#[test]
fn a_range_of_prices_gives_no_amount() {
    assert_amount(
        "Please order photos by 14 November. Prices range from £12 to £40.",
        None,
    );
}

#[test]
fn a_penalty_is_not_the_amount() {
    assert_amount(
        "Please pay for the trip by 14 November or a £5 late fee will be added.",
        None,
    );
}

#[test]
fn a_debt_outranks_a_price() {
    assert_amount(
        "You owe £13. Dinners cost £2.60. Please pay by 14 November.",
        Some(1300),
    );
}

#[test]
fn the_price_per_child_outranks_its_breakdown() {
    assert_amount(
        "The total is £22 per child.\nCoach £14\nBadge £3\nInstructor £5\nPlease pay by 14 November.",
        Some(2200),
    );
}

#[test]
fn the_nearest_amount_needs_no_word_for_a_price() {
    assert_amount(
        "Locker hire is £10. Please pay by 14 November. New keys cost £3.",
        Some(1000),
    );
}

#[test]
fn paid_deposit_is_not_the_amount_due() {
    let item = extract_one(
        "You've already paid a deposit of £100, so there is £198 left, and this is due by Friday 7 November.",
    );
    assert_eq!(item.amount_pence, Some(19_800));
}

#[test]
fn the_amount_beside_the_deadline_outranks_the_whole_fee() {
    assert_amount(
        "The fee is £90, so please pay £45 by 14 November.",
        Some(4500),
    );
}

#[test]
fn a_part_outranks_the_price_that_it_is_part_of() {
    assert_amount(
        "You still owe £20 of the £90. Please pay by 14 November.",
        Some(2000),
    );
}

#[test]
fn a_price_outranks_its_breakdown() {
    assert_amount(
        "The charge is £12, comprising £7 entry and £5 travel. Please pay by 14 November.",
        Some(1200),
    );
}

#[test]
fn a_price_outranks_a_concession() {
    assert_amount(
        "The cost is £30, falling to £10 for those on a low wage. Please pay by 14 November.",
        Some(3000),
    );
}

#[test]
fn a_price_for_comparison_is_ignored() {
    assert_amount(
        "The cost is £30 rather than the usual £50. Please pay by 14 November.",
        Some(3000),
    );
}

#[test]
fn a_limit_on_a_count_is_not_a_limit_on_the_price() {
    assert_amount(
        "You can have up to four tickets at £3 each. Please order by 14 November.",
        Some(300),
    );
}

#[test]
fn a_due_date_below_a_price_is_a_bill() {
    assert_amount("Cello hire\nAmount: £40\nDue: 14 November", Some(4000));
}

#[test]
fn a_notice_of_one_dress_up_day_gives_its_amount_anywhere() {
    assert_amount(
        "NON-UNIFORM DAY\nFriday 14 November\nWear green for the hospice\nBring £2\nThank you",
        Some(200),
    );
}

#[test]
fn the_remainder_outranks_a_subsidy() {
    assert_amount(
        "The Friends give £3 per child, which leaves £8. Please pay by 14 November.",
        Some(800),
    );
}

#[test]
fn a_shop_price_given_for_comparison_is_not_the_amount() {
    assert_amount(
        "The atlas is £6, compared with about £11 elsewhere. Please pay by 14 November.",
        Some(600),
    );
}

#[test]
fn a_negated_earlier_price_is_not_the_amount() {
    assert_amount(
        "It will cost £5 and not the £9 first quoted. Please pay by 14 November.",
        Some(500),
    );
}

#[test]
fn the_basic_price_outranks_the_price_with_an_extra() {
    assert_amount(
        "The price is £12, or £15 with a frame. Please pay by 14 November.",
        Some(1200),
    );
}

#[test]
fn the_unit_price_outranks_the_bulk_price() {
    assert_amount(
        "Mugs cost £4 each or 3 for £10. Please pay by 14 November.",
        Some(400),
    );
}

#[test]
fn a_remainder_after_a_received_payment_is_the_amount() {
    assert_amount(
        "We have received £30 from you, which leaves £45. Please pay by 14 November.",
        Some(4500),
    );
}

#[test]
fn a_present_price_beside_a_past_participle_is_the_amount() {
    assert_amount(
        "Enrolment is £14, found on ParentPay. Please pay by 14 November.",
        Some(1400),
    );
}

#[test]
fn a_competition_entry_takes_the_price_beside_it() {
    assert_amount(
        "It is £2 per team. Entries close on 14 November.",
        Some(200),
    );
}

#[test]
fn a_delivery_takes_the_price_in_the_next_sentence() {
    assert_amount(
        "Please send in your shoebox by 14 November. Tape £2 to the lid.",
        Some(200),
    );
}

#[test]
fn a_payment_takes_the_only_cost_row_across_a_heading() {
    assert_amount(
        "Museum visit\nCost: £9.50\nWear: school jumper\n\nPlease pay by 14 November.",
        Some(950),
    );
}

#[test]
fn a_sentence_that_starts_with_a_small_amount_prices_the_event() {
    assert_amount(
        "Wear Green Day is on 14 November. £1 if you can.",
        Some(100),
    );
}

#[test]
fn a_school_budget_does_not_go_in_with_a_slip() {
    assert_amount(
        "The new roof will cost £90,000. Please return the slip by 14 November.",
        None,
    );
}

#[test]
fn a_payment_ignores_a_distant_cost_row() {
    let news = "Thank you for your support.\n".repeat(100);
    assert_amount(
        &format!("Museum visit\nCost: £9.50\n\n{news}\nPlease pay by 14 November."),
        None,
    );
}

#[test]
fn a_further_sum_with_a_due_date_is_the_amount() {
    assert_amount(
        "The ski trip costs £600. Please pay £150 more by 14 November.",
        Some(15000),
    );
}

#[test]
fn the_part_that_is_payable_outranks_the_whole_price() {
    assert_amount(
        "The trip is £180, of which £60 is payable by 14 November.",
        Some(6000),
    );
}

#[test]
fn a_price_in_the_next_paragraph_is_the_amount() {
    assert_amount(
        "Please book a place by 14 November.\n\nIt costs £12 per child.",
        Some(1200),
    );
}

#[test]
fn a_deposit_that_is_not_refunded_is_still_owed() {
    assert_amount(
        "There is a deposit of £30, which we cannot refund. Please pay the deposit by 14 November.",
        Some(3000),
    );
}

#[test]
fn money_collected_by_staff_is_paid_on_the_day() {
    assert_amount(
        "Mufti day is on 14 November. £6, collected by class teachers.",
        Some(600),
    );
}

#[test]
fn a_donation_under_a_subheading_belongs_to_the_dress_up_day() {
    let items = extract_all(
        "The disco is on 7 November.\n\nChildren in Need is on 14 November.\n\nWhole school Danceathon\n\nA £2 donation is welcome.",
    );
    assert_eq!(items[1].amount_pence, Some(200));
}
