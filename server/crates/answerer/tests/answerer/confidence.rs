//! Answers that the confidence model takes from a sentence that the rules passed over, and their limits.

use bookbag_answerer::describe_answers;

use crate::{build_knowledge, list_quotations};

#[test]
fn each_sentence_with_the_fact_may_answer() {
    let letter = "The disco is on 5 November. Doors open at 6pm. The disco ends at 8pm.";
    let mut quotations = list_quotations(&[letter], "what time is the disco");
    quotations.sort();
    assert_eq!(quotations, ["Doors open at 6pm.", "The disco ends at 8pm."]);
}

#[test]
fn sentence_for_the_other_child_may_not_answer() {
    let letter = "Year 4 will visit the farm on 17 November. The trip costs £8.";
    assert_eq!(list_quotations(&[letter], "how much is amys trip"), [""; 0]);
}

#[test]
fn superseded_sentence_may_not_answer() {
    let letters = [
        "The disco is on 5 November. Disco tickets cost £3.",
        "Tickets for the disco now cost £2.",
    ];
    assert_eq!(
        list_quotations(&letters, "how much is the disco"),
        ["Tickets for the disco now cost £2."]
    );
}

#[test]
fn sentence_that_lacks_an_essential_term_may_not_answer() {
    let letter = "Year 3 will visit the museum on 13 November. The trip costs £8.";
    assert_eq!(
        list_quotations(&[letter], "how much is the zoo trip"),
        [""; 0]
    );
}

#[test]
fn number_of_possible_answers_is_bounded() {
    let letter: String = (1..=100)
        .map(|pounds| format!("Raffle strip {pounds} costs £{pounds}.\n\n"))
        .collect();
    assert_eq!(
        list_quotations(&[&letter], "how much is the raffle").len(),
        20
    );
}

#[test]
fn each_sentence_that_changes_the_fact_says_so() {
    let letters = [
        "The disco is on 5 November. Disco tickets cost £3.",
        "Tickets for the disco now cost £2. Disco tickets at the door now cost £2.50.",
    ];
    let answers =
        describe_answers(&["how much is the disco"], &build_knowledge(&letters)).remove(0);
    let says_changed: Vec<_> = answers
        .iter()
        .map(|(draft, _)| draft.summary.contains("This has changed."))
        .collect();
    assert_eq!(says_changed, [true, true]);
}
