//! The list of sources, and one source's detail.

use serde_json::{Value, json};

use super::{LETTER, add_photo, get_file_path, get_source_path, start_household};

#[tokio::test]
async fn pages_hold_every_source_once_newest_first() {
    let (app, owner) = start_household().await;
    let mut expected_ids = Vec::new();
    for _ in 0..31 {
        expected_ids.insert(0, json!(app.add_letter(&owner, "Hello").await));
    }

    let first_page = owner.get("/sources").await.expect_success();
    let last_page = owner
        .get(&format!(
            "/sources?cursor={}",
            first_page["nextCursor"].as_str().unwrap()
        ))
        .await
        .expect_success();

    let sources = [&first_page, &last_page]
        .into_iter()
        .flat_map(|page| page["sources"].as_array().unwrap());
    assert_eq!(
        sources
            .map(|source| source["id"].clone())
            .collect::<Vec<_>>(),
        expected_ids
    );
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn malformed_cursor_is_refused() {
    let (_app, owner) = start_household().await;
    owner
        .get("/sources?cursor=tomorrow")
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn preview_is_one_line_of_160_characters() {
    let (app, owner) = start_household().await;
    app.add_letter(&owner, &format!("Dear all,\n\n{}", "é".repeat(200)))
        .await;
    assert_eq!(
        owner.list_sources().await[0]["preview"],
        format!("Dear all, {}", "é".repeat(150))
    );
}

#[tokio::test]
async fn detail_has_the_evidence_in_that_source() {
    let (app, owner) = start_household().await;
    let older_id = app.add_letter(&owner, LETTER).await;
    app.add_letter(&owner, &format!("Dear families,\n\n{LETTER}"))
        .await;

    let link = &owner
        .get(&format!("/sources/{older_id}"))
        .await
        .expect_success()["items"][0];

    let get_start = |evidence: &Value| evidence["start"].as_u64().unwrap();
    assert_eq!(
        get_start(&link["evidence"]) + 16,
        get_start(&link["item"]["evidence"])
    );
}

#[tokio::test]
async fn deleted_item_is_not_listed_or_counted() {
    let (app, owner) = start_household().await;
    app.add_letter(&owner, LETTER).await;
    owner
        .edit_item(&owner.list_items().await[0], json!({ "isDeleted": true }))
        .await
        .expect_success();

    let source = owner.get_newest_source().await;

    assert_eq!(
        (&source["items"], &source["itemCount"]),
        (&json!([]), &json!(0))
    );
}

#[tokio::test]
async fn another_household_reaches_nothing_of_a_source() {
    let (app, owner) = start_household().await;
    let source = add_photo(&app, &owner).await;
    let path = get_source_path(&source);
    let stranger = app.create_owner("jo@example.com").await;

    assert!(stranger.list_sources().await.is_empty());
    stranger.get(&path).await.assert_error(404, "not_found");
    stranger
        .get(&get_file_path(&source))
        .await
        .assert_error(404, "not_found");
    stranger
        .post(&format!("{path}/retry"), json!({}))
        .await
        .assert_error(404, "not_found");
    stranger.delete(&path).await.assert_error(404, "not_found");
}
