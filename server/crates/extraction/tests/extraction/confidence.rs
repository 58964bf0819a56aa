//! What the trained weights decide: an item's confidence, and the words added to its title.

use bookbag_extraction::{
    AudienceFeature, ExtractedItem, Feature, ItemFeature, ItemFeatures, Letter, LetterKind,
    ReviewReason, Weights, describe_items, extract_items,
};

use crate::support::*;

#[test]
fn a_plainly_named_event_is_confirmed() {
    assert!(extract_one("The school disco is on Friday 14 November at 6pm.").is_confirmed());
}

#[test]
fn a_typed_note_is_confirmed() {
    let letter = Letter {
        kind: LetterKind::Text,
        ..build_letter("Amy dentist 14 Nov 3.30pm")
    };
    assert!(take_only(extract_items(&letter, &build_household())).is_confirmed());
}

#[test]
fn an_event_with_no_clear_name_needs_review() {
    let item = extract_one(
        "Dear Parents,\n\nWe expect the scaffolding to be down on Friday 14 November at 2pm, all being well.",
    );
    assert_eq!(get_reason(&item), Some(ReviewReason::LowConfidence));
}

#[test]
fn an_item_for_review_is_below_the_threshold() {
    let item = extract_one("The school disco is on Monday 14 November at 6pm.");
    assert!(item.confidence < 0.8, "{item:?}");
}

#[test]
fn training_sees_the_items_that_extraction_returns() {
    let text = "Year 3 trip Fri 14 Nov, £5 by 7 Nov";
    let described = describe_items(
        &build_letter(text),
        &build_household(),
        Weights::get_trained(),
    );
    let items: Vec<_> = described.into_iter().map(|(item, _)| item).collect();
    assert_eq!(items, extract_all(text));
}

#[test]
fn a_title_gains_the_keyword_that_it_lacks() {
    let text =
        "Year 3 - National Space Centre\nWe will be travelling to Leicester on Friday 14 November.";
    assert!(extract_one(text).title.contains("National Space Centre"));
}

#[test]
fn a_title_loses_a_topic_that_has_no_likely_keyword() {
    let feature: Feature = serde_json::from_str(r#"{"Word":{"Stem":"huzzah"}}"#).unwrap();
    let weights = Weights::from_iter([(feature, -3.0)]);
    let letter = build_letter("Huzzah!\n\nWe visit Caerphilly Castle on 14 November.");
    let items = describe_items(&letter, &build_household(), &weights);
    let (item, features) = &items[0];
    assert_eq!(features.draft_title, "Huzzah: visit to Caerphilly Castle");
    assert_eq!(item.title, "Visit to Caerphilly Castle");
}

fn describe_with_low_confidence(text: &str) -> Vec<(ExtractedItem, ItemFeatures)> {
    let weights = Weights::from_iter([(Feature::Item(ItemFeature::Bias), -3.0)]);
    describe_items(&build_letter(text), &build_household(), &weights)
}

fn describe_with_unlikely_children(text: &str) -> ExtractedItem {
    let weights = Weights::from_iter([
        (Feature::Item(ItemFeature::Bias), 5.0),
        (Feature::Audience(AudienceFeature::UnlistedAmong(1)), 5.0),
    ]);
    let mut items = describe_items(&build_letter(text), &build_household(), &weights);
    items.pop().unwrap().0
}

#[test]
fn an_item_with_unlikely_children_asks_about_them() {
    let item = describe_with_unlikely_children("The disco is on 14 November.");
    assert_eq!(get_reason(&item), Some(ReviewReason::UnknownChild));
}

#[test]
fn an_item_is_not_dropped_for_its_unlikely_children() {
    let item = describe_with_unlikely_children("The disco is on Friday.");
    assert_eq!(item.child_ids, [AMY, LEO]);
}

#[test]
fn another_group_nearby_lowers_the_confidence() {
    let extract_quiz = |text| extract_all(text).pop().unwrap();
    let alone = extract_quiz("The trip is on 7 November. The quiz is on 14 November.");
    let beside_group =
        extract_quiz("The Year 6 trip is on 7 November. The quiz is on 14 November.");
    assert!(beside_group.confidence < alone.confidence);
}

#[test]
fn an_unlikely_item_on_a_bare_weekday_is_dropped() {
    assert!(describe_with_low_confidence("The disco is on Friday.").is_empty());
}

#[test]
fn an_unlikely_item_with_a_calendar_date_is_kept() {
    assert_eq!(
        describe_with_low_confidence("The disco is on 14 November.").len(),
        1
    );
}
