//! No letter or question makes the answerer panic.

use bookbag_answerer::{answer_question, build_search, list_excerpts};
use proptest::prelude::*;

use crate::build_knowledge;

fn build_text(max_piece_count: usize) -> impl Strategy<Value = String> {
    let pieces = "trip|disco|Year 3|Amy|13 November|Friday|tomorrow|9am|4.30-5pm|£12.50|€|free|by|cancelled|moved to|bring:|term ends|when|how much|what time|where|next week|31st|.|,|\n|\n\n|🎉|é|İ|’s";
    let piece = prop_oneof![9 => prop::sample::select(pieces.split('|').collect::<Vec<_>>()).prop_map(str::to_owned), 1 => "\\PC{0,6}"];
    prop::collection::vec((piece, " ?"), 0..max_piece_count).prop_map(|pairs| {
        pairs
            .into_iter()
            .map(|(piece, space)| piece + &space)
            .collect()
    })
}

proptest! {
    #[test]
    fn any_text_gets_a_reply(first in build_text(120), second in build_text(40), question in build_text(6)) {
        let knowledge = build_knowledge(&[&first, &second]);
        build_search(&question, &knowledge.household, knowledge.today);
        list_excerpts(&question, &knowledge, 10);
        prop_assert!(!answer_question(&question, &knowledge).summary.is_empty());
    }
}
