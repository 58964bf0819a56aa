//! Seeded property tests: no input panics, and every item keeps the promises of its type.

use std::sync::LazyLock;

use bookbag_extraction::{
    Letter, LetterKind, extract_items, find_amounts, find_dates, find_times, is_closure,
    needs_preparation, next_year_group, resolve_audience, split_sentences,
};
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;

use crate::corpus::read_cases;
use crate::support::{
    AMY, OAKFIELD, build_child, build_household, build_letter, build_two_school_household,
    parse_date,
};

static BODIES: LazyLock<Vec<String>> = LazyLock::new(|| {
    read_cases("base")
        .into_iter()
        .map(|case| case.body_text)
        .collect()
});

const FRAGMENTS: &str = "Friday|Mon|next|the|14|3rd|31|0|2025|999999999|May|Nov|/|.|,|-|:|;|(|)|'|\"|£|pm|\n|\n\n|\t|and|to|from|by|on|for|Year|Y3|KS2|5R|class|Amy|\
trip|disco|term|school|closed|moved|cancelled|instead|not|please|pay|return|form|week|before|every|tomorrow|that day|Dear|Date|[|]|•|é|🎉|’|-\n|lO|E|a@b.org|ends|due|if|is";

fn generate_fragments() -> impl Strategy<Value = String> {
    let fragment = (
        select(FRAGMENTS.split('|').collect::<Vec<_>>()),
        select(vec![" ", " ", ""]),
    );
    prop::collection::vec(fragment, 0..40).prop_map(|parts| {
        parts
            .into_iter()
            .flat_map(|(word, gap)| [word, gap])
            .collect()
    })
}

/// The start of one labelled letter, some fragments, and the end of another.
fn generate_spliced_letter() -> impl Strategy<Value = String> {
    (any::<[Index; 4]>(), generate_fragments()).prop_map(|([first, second, end, start], middle)| {
        let (head, tail) = (first.get(&BODIES), second.get(&BODIES));
        let (end, start) = (
            head.floor_char_boundary(end.index(head.len())),
            tail.floor_char_boundary(start.index(tail.len())),
        );
        [&head[..end], &middle, &tail[start..]].concat()
    })
}

/// Some sentences and lines of labelled letters, in any order.
fn generate_recombined_letter() -> impl Strategy<Value = String> {
    let part = (any::<[Index; 2]>(), select(vec![" ", "\n", "\n\n"])).prop_map(
        |([body, sentence], gap)| {
            let sentences: Vec<_> = body.get(&BODIES).split_inclusive(['.', '\n']).collect();
            [*sentence.get(&sentences), gap].concat()
        },
    );
    prop::collection::vec(part, 1..8).prop_map(|parts| parts.concat())
}

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![
        any::<String>(),
        generate_fragments(),
        generate_fragments(),
        generate_spliced_letter(),
        generate_recombined_letter()
    ]
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::with_cases(1000) })]

    #[test]
    fn every_item_is_well_formed(text in generate_text(), subject in prop::option::of(generate_fragments()), kind in select(vec![LetterKind::Email, LetterKind::Photo, LetterKind::Text])) {
        let letter = Letter { kind, subject: subject.as_deref(), ..build_letter(&text) };
        for item in extract_items(&letter, &build_two_school_household()) {
            prop_assert!(item.evidence.clone().is_none_or(|span| text.get(span).is_some_and(|evidence| !evidence.is_empty())));
            prop_assert!((1..=120).contains(&item.title.chars().count()), "{:?}", item.title);
            prop_assert_eq!(item.is_confirmed(), item.review.is_none());
            prop_assert!(item.end_date.is_none() || item.end_date > item.date);
        }
    }

    #[test]
    fn every_span_lies_on_character_boundaries(text in generate_text()) {
        let dates = find_dates(&text, parse_date("2025-10-20")).into_iter().map(|date| date.span);
        let times = find_times(&text).into_iter().map(|time| time.span);
        let amounts = find_amounts(&text).into_iter().map(|amount| amount.span);
        for span in dates.chain(times).chain(amounts).chain(split_sentences(&text)) {
            prop_assert!(text.get(span).is_some());
        }
    }

    #[test]
    fn any_household_text_is_accepted(text in generate_fragments(), name in generate_fragments()) {
        let mut household = build_household();
        household.schools[0].name.clone_from(&name);
        household.children = vec![build_child(AMY, &name, &name, OAKFIELD)];
        household.children[0].class_name = Some(name.clone());
        prop_assert!(resolve_audience(&[text.as_str(), &name].concat(), None, &household).child_ids.len() <= 1);
        prop_assert!(next_year_group(&name).is_none_or(|next| next != name));
        prop_assert!(!is_closure(&text) || needs_preparation(&text, Some(&name), None));
    }
}

/// Work that grew with the square of the length would not finish.
#[test]
fn long_repeated_text_is_read() {
    for (unit, item_count) in [
        ("a.", 0),
        ("1, ", 0),
        ("saleMonday", 1),
        ("Disco\n", 0),
        ("The disco is on 7 November.\n", 1),
    ] {
        let text = unit.repeat(200_000 / unit.len());
        assert!(
            extract_items(&build_letter(&text), &build_household()).len() <= item_count + 1,
            "{unit}"
        );
    }
}
