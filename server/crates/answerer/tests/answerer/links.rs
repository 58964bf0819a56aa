//! Which event, and which children, a later letter concerns.

use bookbag_answerer::{Evidence, Item, Knowledge, Proposal, answer_question};
use uuid::Uuid;

use crate::{assert_answer, assert_omits, assert_refusal, build_knowledge, list_quotations};

const COMMUNION: &str = "Subject: First Communion\nFirst Communion is on Saturday 21 November at 11am in the church.\n\nThere will be a meeting for parents on Tuesday 3 November at 7pm.";
const NEW_MEETING_TIME: &str =
    "Subject: Communion meeting\nThe meeting will begin at 7.45pm rather than 7pm.";

/// Adds a proposal for the first item, with the whole of the last letter as its evidence.
fn add_proposal(knowledge: &mut Knowledge, is_cancellation: bool) -> &mut Item {
    let source = knowledge.sources.last().unwrap();
    let target = &mut knowledge.items[0];
    target.has_open_proposal = true;
    let proposal = Item {
        id: Uuid::new_v4(),
        proposal: Some(Proposal {
            target_id: target.id,
            is_cancellation,
        }),
        has_open_proposal: false,
        evidence: vec![Evidence {
            source_id: source.id,
            span: Some(0..source.text.len()),
        }],
        updated_at: source.received_at,
        ..target.clone()
    };
    knowledge.items.push(proposal);
    knowledge.items.last_mut().unwrap()
}

#[test]
fn move_proposed_for_one_child_holds_for_the_other() {
    let mut knowledge = build_knowledge(&[
        "Sports day is on Tuesday 3 November.",
        "Sports day has moved from Tuesday 3 November to Tuesday 17 November.",
    ]);
    let proposal = add_proposal(&mut knowledge, false);
    proposal.child_ids.truncate(1);
    proposal.dates = None;
    let summary = answer_question("when is leo's sports day", &knowledge).summary;
    assert!(summary.contains("17 November"), "{summary}");
}

#[test]
fn cancellation_proposed_for_the_wrong_event_is_ignored() {
    let mut knowledge = build_knowledge(&[
        "Recorders begin on Tuesday 3 November and cost £4.",
        "The cross country has been cancelled.",
    ]);
    add_proposal(&mut knowledge, true);
    let summary = answer_question("how much are recorders", &knowledge).summary;
    assert!(summary.contains("£4"), "{summary}");
}

#[test]
fn proposal_to_cancel_does_not_restore_the_old_date() {
    let mut knowledge = build_knowledge(&[
        "The disco is on Thursday 5 November.",
        "The disco is postponed until Thursday 19 November.",
    ]);
    add_proposal(&mut knowledge, true).evidence[0].span = None;
    let summary = answer_question("when is the disco", &knowledge).summary;
    assert!(summary.contains("19 November"), "{summary}");
}

#[test]
fn change_to_a_meeting_joins_the_meeting() {
    assert_answer(
        &[COMMUNION, NEW_MEETING_TIME],
        "what time is the communion meeting",
        "3 November",
    );
}

#[test]
fn change_to_a_meeting_leaves_the_main_event() {
    assert_omits(
        &[COMMUNION, NEW_MEETING_TIME],
        "what time is first communion",
        "7.45",
    );
}

#[test]
fn change_may_name_a_part_of_its_event() {
    let letters = [
        "The fete is on Friday 6 November. Year 3 will dance round the maypole on the green at 2pm.",
        "Subject: Maypole\nThe maypole dancing on Friday 6 November will now be in the rectory garden.",
    ];
    let quotations = list_quotations(&letters, "where is the fete");
    assert!(quotations[0].contains("rectory garden"), "{quotations:?}");
}

#[test]
fn pronoun_carries_a_move_to_the_event_before_it() {
    assert_answer(
        &[
            "The disco is on Thursday 5 November.",
            "The disco will not be on Thursday 5 November. It is rearranged for Thursday 19 November, after the concert.",
        ],
        "when is the disco",
        "19 November. This has changed.",
    );
}

#[test]
fn move_to_an_earlier_day_is_not_a_range() {
    assert_answer(
        &[
            "Tree planting is on Tuesday 24 November.",
            "We have to bring tree planting forward from 24 November to Thursday 19 November.",
        ],
        "when is tree planting",
        "Thursday 19 November. This has changed.",
    );
}

#[test]
fn substitute_host_takes_a_cancellation_back() {
    assert_omits(
        &[
            "Subject: Work experience\nWork experience is from Monday 9 November to Friday 13 November.",
            "Subject: Work experience\nThe garage is shut, so that placement is off. The cycle shop will take Leo for the same dates.",
        ],
        "when is work experience",
        "This is cancelled",
    );
}

#[test]
fn later_time_supersedes_a_change_in_the_first_letter() {
    assert_omits(
        &[
            "Subject: Carol service\nThe carol service is on Thursday 10 December. Pupils will be dismissed at 12.30pm, and there will be no afternoon lessons.",
            "Subject: Carol service\nThe carol service on Thursday 10 December has been brought forward. Pupils will be dismissed at 11.45am.",
        ],
        "what time do they finish after the carol service",
        "12.30",
    );
}

#[test]
fn own_group_in_the_reason_does_not_narrow_a_change() {
    assert_answer(
        &[
            "The disco is on Thursday 5 November at 6pm.",
            "The disco on Thursday 5 November will now start at 7pm, so that Year 3 can finish their swim.",
        ],
        "what time is leo's disco",
        "7pm",
    );
}

#[test]
fn moved_event_that_mentions_the_topic_is_no_second_answer() {
    assert_omits(
        &[
            "Study leave begins on Monday 2 November.",
            "A masterclass will be held during study leave on Thursday 10 December.",
            "The masterclass has moved from Thursday 10 December to Friday 11 December.",
        ],
        "when is study leave",
        "December",
    );
}

#[test]
fn event_that_causes_a_clash_is_not_named_by_the_change() {
    assert_refusal(
        &["The masterclass clashes with an exam and has been moved to Friday 13 November."],
        "when is the exam",
    );
}

#[test]
fn change_to_a_known_event_does_not_lead_the_answer_for_another() {
    assert_answer(
        &[
            "The physics exam is on Tuesday 17 November at 1pm.",
            "A physics masterclass will be held on Thursday 12 November at 10am.",
            "The physics masterclass has moved from Thursday 12 November to Friday 13 November at 2pm.",
        ],
        "what time is the physics exam",
        "17 November, 1pm",
    );
}
