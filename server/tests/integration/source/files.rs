//! A file's way from the database to the object store, and out again.

use std::fs;

use bookbag_server::file_store::{delete_unused_objects, upload_staged_files};
use futures::StreamExt;
use reqwest::{Method, Response};
use serde_json::Value;

use super::{
    LETTER, add_photo, get_file_path, get_source_path, read_photo, start_household, upload,
};
use crate::support::{Client, TestApp};

async fn download_file(client: &Client, source: &Value) -> Response {
    let request = client.build_request(Method::GET, &get_file_path(source));
    request.send().await.unwrap()
}

async fn assert_photo_is_served(client: &Client, source: &Value) {
    let response = download_file(client, source).await;
    assert_eq!(response.headers()["content-type"], "image/png");
    assert_eq!(response.bytes().await.unwrap(), read_photo());
}

async fn count_objects(app: &TestApp) -> usize {
    app.state.services.object_store.list(None).count().await
}

#[tokio::test]
async fn file_is_served_from_the_object_store_once_moved() {
    let (app, owner) = start_household().await;
    let source = add_photo(&app, &owner).await;

    upload_staged_files(&app.state).await.unwrap();

    assert_eq!(app.count_rows("staged_file").await, 0);
    assert_photo_is_served(&owner, &source).await;
}

#[tokio::test]
async fn file_of_several_megabytes_is_served_unchanged() {
    let (_app, owner) = start_household().await;
    let mut photo = read_photo();
    photo.extend((0..700_000_u32).flat_map(u32::to_be_bytes));
    upload(&owner, "photo", LETTER, vec![photo.clone()])
        .await
        .expect_success();

    let response = download_file(&owner, &owner.get_newest_source().await).await;

    assert!(response.bytes().await.unwrap() == photo);
}

#[tokio::test]
async fn letter_is_processed_and_served_while_the_object_store_is_down() {
    let (app, owner) = start_household().await;
    // A file in place of the store's directory makes every write fail.
    fs::remove_dir(&app.file_directory).unwrap();
    fs::write(&app.file_directory, "").unwrap();

    let source = add_photo(&app, &owner).await;
    let upload_result = upload_staged_files(&app.state).await;
    fs::remove_file(&app.file_directory).unwrap();

    assert!(upload_result.is_err());
    assert_eq!(source["status"], "done");
    assert_photo_is_served(&owner, &source).await;
}

#[tokio::test]
async fn deleting_a_source_deletes_its_objects() {
    let (app, owner) = start_household().await;
    let source = add_photo(&app, &owner).await;
    upload_staged_files(&app.state).await.unwrap();
    assert_eq!(count_objects(&app).await, 1);

    owner
        .delete(&get_source_path(&source))
        .await
        .expect_success();
    delete_unused_objects(&app.state).await.unwrap();

    assert_eq!(count_objects(&app).await, 0);
}

#[tokio::test]
async fn deleting_a_household_deletes_its_objects() {
    let (app, owner) = start_household().await;
    add_photo(&app, &owner).await;
    upload_staged_files(&app.state).await.unwrap();

    app.execute_sql("DELETE FROM household").await;
    delete_unused_objects(&app.state).await.unwrap();

    assert_eq!(count_objects(&app).await, 0);
}
