//! Tests of the public functions, on letters that go through extraction.

mod agenda;
mod answers;
mod changes;
mod check;
mod confidence;
mod layout;
mod links;
mod locations;
mod near_misses;
mod payments;
mod robustness;
mod scope;
mod term_dates;
mod terms;
mod trimming;
mod yes_or_no;

use bookbag_answerer::{
    Evidence, Item, ItemState, Knowledge, Source, answer_question, describe_answers,
    join_answer_text,
};
use bookbag_extraction::{
    Child, DateRange, Household, Letter, LetterKind, School, TimeRange, extract_items,
};
use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

/// Amy is in Year 3 and Leo in Year 4. `letters` arrived a day apart, and today is Monday 19 October 2026.
fn build_knowledge(letters: &[&str]) -> Knowledge {
    let school = School {
        id: Uuid::new_v4(),
        name: "Oakfield Primary School".to_owned(),
        sender_domains: Vec::new(),
    };
    let build_child = |(first_name, year_group): (&str, &str)| Child {
        id: Uuid::new_v4(),
        first_name: first_name.to_owned(),
        year_group: Some(year_group.to_owned()),
        class_name: None,
        school_id: school.id,
    };
    let children = [("Amy", "Year 3"), ("Leo", "Year 4")]
        .map(build_child)
        .into();
    let household = Household {
        time_zone: chrono_tz::Europe::London,
        schools: vec![school],
        children,
    };
    let mut knowledge = Knowledge {
        household,
        today: "2026-10-19".parse().unwrap(),
        sources: Vec::new(),
        items: Vec::new(),
    };
    let first_received_at: DateTime<Utc> = "2026-10-12T09:00:00Z".parse().unwrap();
    for (day_count, text) in (0..).zip(letters) {
        add_letter(
            &mut knowledge,
            text,
            first_received_at + TimeDelta::days(day_count),
        );
    }
    knowledge
}

/// A first line of the form "Subject: …" is the letter's subject.
fn add_letter(knowledge: &mut Knowledge, text: &str, received_at: DateTime<Utc>) {
    let header = text
        .strip_prefix("Subject: ")
        .and_then(|rest| rest.split_once('\n'));
    let (subject, text) = header.map_or((None, text), |(subject, body)| (Some(subject), body));
    let source = Source {
        id: Uuid::new_v4(),
        subject: subject.map(str::to_owned),
        text: text.to_owned(),
        school_id: None,
        written_on: received_at.date_naive(),
        received_at,
    };
    let letter = Letter {
        kind: LetterKind::Email,
        subject,
        text,
        received_at,
        original_sender: None,
        original_date: None,
    };
    let new_items = extract_items(&letter, &knowledge.household)
        .into_iter()
        .filter(|item| item.change.is_none());
    knowledge.items.extend(new_items.map(|item| Item {
        id: Uuid::new_v4(),
        state: if item.is_confirmed() {
            ItemState::Confirmed
        } else {
            ItemState::NeedsReview
        },
        item_type: item.item_type,
        title: item.title,
        dates: item.date.map(|start| DateRange {
            start,
            end: item.end_date,
        }),
        time: item.start_time.map(|start| TimeRange {
            start,
            end: item.end_time,
        }),
        child_ids: item.child_ids,
        amount_pence: item.amount_pence,
        location: item.location,
        notes: item.notes,
        proposal: None,
        has_open_proposal: false,
        evidence: vec![Evidence {
            source_id: source.id,
            span: item.evidence,
        }],
        edits: Vec::new(),
        updated_at: received_at,
    }));
    knowledge.sources.push(source);
}

fn ask(letters: &[&str], question: &str) -> String {
    let answer = answer_question(question, &build_knowledge(letters));
    join_answer_text(
        &answer.summary,
        answer
            .citations
            .iter()
            .filter_map(|citation| citation.quotation.as_deref()),
    )
}

/// Returns the first quotation of each answer that the confidence model chooses from, that of the rules first.
fn list_quotations(letters: &[&str], question: &str) -> Vec<String> {
    let answers = describe_answers(&[question], &build_knowledge(letters)).remove(0);
    answers
        .into_iter()
        .filter_map(|(draft, _)| draft.citations[0].quotation.clone())
        .collect()
}

#[track_caller]
fn assert_answer(letters: &[&str], question: &str, expected: &str) {
    let answer = ask(letters, question);
    assert!(
        answer.contains(expected),
        "{question:?}: expected {expected:?} in {answer:?}"
    );
}

/// Asserts that `question` is answered, and that the answer lacks `unexpected`.
#[track_caller]
fn assert_omits(letters: &[&str], question: &str, unexpected: &str) {
    let answer = ask(letters, question);
    assert!(
        answer != bookbag_answerer::NOT_FOUND_REPLY && !answer.contains(unexpected),
        "{question:?}: expected an answer without {unexpected:?}, got {answer:?}"
    );
}

#[track_caller]
fn assert_refusal(letters: &[&str], question: &str) {
    assert_eq!(
        ask(letters, question),
        bookbag_answerer::NOT_FOUND_REPLY,
        "{question:?}"
    );
}
