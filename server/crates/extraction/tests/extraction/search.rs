//! The dates, times, amounts and sentences of any text.

use bookbag_extraction::{find_amounts, find_dates, find_times, split_sentences};

use crate::support::{parse_date, parse_time};

fn list_dates(text: &str) -> Vec<String> {
    find_dates(text, parse_date("2025-10-20"))
        .iter()
        .map(|date| date.value.start.to_string())
        .collect()
}

fn list_sentences(text: &str) -> Vec<&str> {
    split_sentences(text)
        .into_iter()
        .map(|span| &text[span])
        .collect()
}

#[test]
fn a_date_is_found_in_each_form() {
    for text in [
        "Fri 14 Nov",
        "14th of November 2025",
        "November 14",
        "14/11/25",
        "14.11.2025",
        "2025-11-14",
        "on 14/11",
        "Friday (14th)",
    ] {
        assert_eq!(list_dates(text), ["2025-11-14"], "{text}");
    }
}

#[test]
fn scores_fractions_and_phone_numbers_are_not_dates() {
    assert!(
        list_dates("She scored 9/10, ate 1/2 of it and rang 01632 960114. Up to 5 may come.")
            .is_empty()
    );
}

#[test]
fn one_month_serves_a_list() {
    assert_eq!(
        list_dates("4, 11 and 18 November"),
        ["2025-11-04", "2025-11-11", "2025-11-18"]
    );
}

#[test]
fn a_range_is_one_value_with_its_span() {
    let text = "Half term: Mon 27 - Fri 31 Oct.";
    let found = &find_dates(text, parse_date("2025-10-20"))[0];
    assert_eq!(
        (&text[found.span.clone()], found.value.end),
        ("Mon 27 - Fri 31 Oct", Some(parse_date("2025-10-31")))
    );
}

#[test]
fn a_time_is_found_in_each_form() {
    for text in [
        "2.30pm",
        "2:30 p.m.",
        "14:30",
        "at 2.30",
        "half past two",
        "2.30-4pm",
    ] {
        assert_eq!(
            find_times(text)[0].value.start,
            parse_time("14:30"),
            "{text}"
        );
    }
}

#[test]
fn amounts_are_in_pence() {
    let amounts: Vec<_> = find_amounts("£1,195, £9.50, 50p and 5 pounds")
        .iter()
        .map(|amount| amount.value)
        .collect();
    assert_eq!(amounts, [119_500, 950, 50, 500]);
}

#[test]
fn a_wrapped_sentence_is_one_sentence() {
    assert_eq!(
        list_sentences("Mr. Lal will take the class to the\nmuseum. Thanks"),
        ["Mr. Lal will take the class to the\nmuseum.", "Thanks"]
    );
}

#[test]
fn each_diary_row_is_a_sentence() {
    assert_eq!(
        list_sentences("5 Nov - Book fair\n7 Nov - Cake sale"),
        ["5 Nov - Book fair", "7 Nov - Cake sale"]
    );
}
