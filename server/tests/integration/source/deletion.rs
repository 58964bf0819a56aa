//! Deleting a source.

use serde_json::{Value, json};

use super::{LETTER, get_source_path, start_household, upload};

#[tokio::test]
async fn items_stay_without_their_evidence() {
    let (app, owner) = start_household().await;
    let id = app.add_letter(&owner, LETTER).await;

    owner
        .delete(&format!("/sources/{id}"))
        .await
        .expect_success();

    let item = &owner.list_items().await[0];
    assert_eq!(
        (&item["sourceId"], &item["evidence"]),
        (&Value::Null, &Value::Null)
    );
    assert_eq!(app.count_rows("plan_item_source").await, 0);
}

#[tokio::test]
async fn items_go_too_on_request() {
    let (app, owner) = start_household().await;
    let id = app.add_letter(&owner, LETTER).await;

    owner
        .delete(&format!("/sources/{id}?deleteItems=true"))
        .await
        .expect_success();

    assert!(owner.list_items().await.is_empty());
}

#[tokio::test]
async fn item_that_another_source_mentions_falls_back_to_it() {
    let (app, owner) = start_household().await;
    let older_id = app.add_letter(&owner, LETTER).await;
    let older_evidence = owner.list_items().await[0]["evidence"].clone();
    let newer_id = app
        .add_letter(&owner, &format!("Dear families,\n\n{LETTER}"))
        .await;

    owner
        .delete(&format!("/sources/{newer_id}?deleteItems=true"))
        .await
        .expect_success();

    let item = &owner.list_items().await[0];
    assert_eq!(
        (&item["sourceId"], &item["evidence"]),
        (&json!(older_id), &older_evidence)
    );
}

#[tokio::test]
async fn source_deleted_while_processing_adds_no_items() {
    let (app, owner) = start_household().await;
    let source = upload(&owner, "text", LETTER, vec![])
        .await
        .expect_success();

    owner
        .delete(&get_source_path(&source))
        .await
        .expect_success();
    app.run_jobs().await;

    assert_eq!(
        (
            app.count_rows("plan_item").await,
            app.count_rows("apalis.jobs").await
        ),
        (0, 0)
    );
}
