//! `POST /ask`.

use chrono::TimeDelta;
use serde_json::json;

use super::{NOT_FOUND, TRIP_LETTER, assert_contains, start_with_trip};

#[tokio::test]
async fn acceptance_check_8_unmentioned_end_of_term_gets_the_cant_find_reply() {
    let (_app, owner) = start_with_trip().await;
    assert!(!owner.list_items().await.is_empty());
    let reply = owner.ask("When does term end?").await;
    assert_eq!(
        (
            &reply["answer"],
            &reply["citedSourceIds"],
            &reply["citations"]
        ),
        (&json!(NOT_FOUND), &json!([]), &json!([]))
    );
}

#[tokio::test]
async fn citation_gives_the_quotation_and_its_utf16_span() {
    let (_app, owner) = start_with_trip().await;
    let reply = owner.ask("what does amy need for the trip").await;
    let citation = &reply["citations"][0];
    let span =
        citation["start"].as_u64().unwrap() as usize..citation["end"].as_u64().unwrap() as usize;
    let highlighted =
        String::from_utf16(&TRIP_LETTER.encode_utf16().collect::<Vec<_>>()[span]).unwrap();
    assert_contains(&highlighted, "Children need a packed lunch.");
    assert_eq!(citation["quotation"], highlighted);
    assert_eq!(
        reply["citedSourceIds"],
        json!([owner.list_sources().await[0]["id"]])
    );
}

#[tokio::test]
async fn another_households_letters_are_not_used() {
    let (app, _owner) = start_with_trip().await;
    let neighbour = app.create_owner("kim@example.com").await;
    assert_eq!(
        neighbour.ask_for_text("when is the museum trip").await,
        NOT_FOUND
    );
}

#[tokio::test]
async fn older_letter_is_found_behind_many_newer_ones() {
    let (app, owner) = start_with_trip().await;
    app.add_letter(&owner, "Violin lessons cost £9 each.").await;
    for index in 0..30 {
        app.clock.advance(TimeDelta::minutes(1));
        app.add_letter(&owner, &format!("Well done to our stars of week {index}."))
            .await;
    }
    assert_contains(
        &owner.ask_for_text("how much are violin lessons").await,
        "£9",
    );
}

#[tokio::test]
async fn search_operators_in_a_question_are_only_text() {
    let (_app, owner) = start_with_trip().await;
    assert_eq!(
        owner.ask_for_text(r#"(zebra:* | !"yak\ [') -- %_"#).await,
        NOT_FOUND
    );
}

#[tokio::test]
async fn blank_or_overlong_question_is_refused() {
    let (_app, owner) = start_with_trip().await;
    for text in [" \n".to_owned(), "é".repeat(501)] {
        owner
            .post("/ask", json!({ "text": text }))
            .await
            .assert_error(422, "invalid_input");
    }
}

#[tokio::test]
async fn read_only_household_cannot_ask_but_keeps_its_history() {
    let (app, owner) = start_with_trip().await;
    owner.ask("when is the trip").await;
    app.clock.advance(TimeDelta::days(8));
    owner
        .post("/ask", json!({ "text": "when is the trip" }))
        .await
        .assert_error(402, "subscription_required");
    assert_eq!(
        owner.get("/questions").await.expect_success()["questions"][0]["text"],
        "when is the trip"
    );
}
