//! Uploading a snapped, typed or shared letter.

use bookbag_mail_reader::MAX_ATTACHMENT_BYTES;
use chrono::TimeDelta;
use serde_json::json;
use uuid::Uuid;

use super::{LETTER, add_photo, build_form, post_form, read_photo, start_household, upload};
use crate::support::read_fixture;

#[tokio::test]
async fn typed_text_becomes_items() {
    let (app, owner) = start_household().await;

    let response = upload(&owner, "text", LETTER, vec![]).await;
    app.run_jobs().await;

    assert_eq!(
        (response.status, &response.body["status"]),
        (201, &json!("processing"))
    );
    assert_eq!(owner.list_items().await[0]["sourceId"], response.body["id"]);
}

#[tokio::test]
async fn photo_keeps_the_text_that_the_phone_recognised() {
    let (app, owner) = start_household().await;
    assert_eq!(add_photo(&app, &owner).await["bodyText"], LETTER);
}

#[tokio::test]
async fn file_name_is_percent_decoded() {
    let (app, owner) = start_household().await;
    assert_eq!(
        add_photo(&app, &owner).await["files"][0]["name"],
        "Page 1.png"
    );
}

#[tokio::test]
async fn shared_pdf_is_read_on_the_server() {
    let (app, owner) = start_household().await;

    upload(
        &owner,
        "photo",
        "",
        vec![read_fixture("attachments/dates-table.pdf")],
    )
    .await
    .expect_success();
    app.run_jobs().await;

    assert_eq!(owner.get_newest_source().await["itemCount"], 3);
}

#[tokio::test]
async fn repeated_upload_stores_one_source() {
    let (app, owner) = start_household().await;
    let id = Uuid::now_v7();

    for _ in 0..2 {
        post_form(&owner, build_form(id, "photo", LETTER, vec![read_photo()]))
            .await
            .expect_success();
    }

    assert_eq!(
        (
            app.count_rows("source").await,
            app.count_rows("source_file").await
        ),
        (1, 1)
    );
}

#[tokio::test]
async fn id_of_another_households_source_is_not_found() {
    let (app, owner) = start_household().await;
    let id = app.add_letter(&owner, LETTER).await;
    let stranger = app.create_owner("jo@example.com").await;

    post_form(&stranger, build_form(id, "text", "Hello", vec![]))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn photo_with_under_20_characters_is_refused() {
    let (_app, owner) = start_household().await;
    upload(&owner, "photo", &"a".repeat(19), vec![read_photo()])
        .await
        .assert_error(422, "text_too_short");
}

#[tokio::test]
async fn blank_text_is_refused() {
    let (_app, owner) = start_household().await;
    upload(&owner, "text", " \0\n", vec![])
        .await
        .assert_error(422, "text_too_short");
}

#[tokio::test]
async fn text_above_the_limit_is_refused() {
    let (_app, owner) = start_household().await;
    upload(&owner, "text", &"a".repeat(100_001), vec![])
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn kind_other_than_photo_or_text_is_refused() {
    let (_app, owner) = start_household().await;
    upload(&owner, "email", LETTER, vec![])
        .await
        .assert_error(422, "invalid_input");
}

#[tokio::test]
async fn file_that_is_only_named_as_an_image_is_refused() {
    let (_app, owner) = start_household().await;
    upload(&owner, "photo", LETTER, vec![b"<html></html>".to_vec()])
        .await
        .assert_error(415, "unsupported_file");
}

#[tokio::test]
async fn files_above_the_total_size_are_refused() {
    let (_app, owner) = start_household().await;
    let mut photo = read_photo();
    photo.resize(MAX_ATTACHMENT_BYTES / 2 + 1, 0);
    upload(&owner, "photo", LETTER, vec![photo; 2])
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn eleventh_file_is_refused() {
    let (_app, owner) = start_household().await;
    upload(&owner, "photo", LETTER, vec![read_photo(); 11])
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn expired_household_cannot_upload() {
    let (app, owner) = start_household().await;
    app.clock.advance(TimeDelta::days(8));
    upload(&owner, "text", LETTER, vec![])
        .await
        .assert_error(402, "subscription_required");
}
