//! The Sources routes and the files behind them.

mod deletion;
mod files;
mod listing;
mod processing;
mod upload;

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::Value;
use uuid::Uuid;

use crate::support::{Client, Response, TestApp, read_fixture};

const LETTER: &str = "The Year 3 museum trip is on Friday 13 November.";

async fn start_household() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let owner = app.create_owner("sam@example.com").await;
    (app, owner)
}

fn build_form(id: Uuid, kind: &'static str, text: &str, files: Vec<Vec<u8>>) -> Form {
    let form = Form::new()
        .text("id", id.to_string())
        .text("kind", kind)
        .text("text", text.to_owned());
    files.into_iter().fold(form, |form, content| {
        form.part("file", Part::bytes(content).file_name("Page%201.png"))
    })
}

async fn post_form(client: &Client, form: Form) -> Response {
    Response::receive(
        client
            .build_request(Method::POST, "/sources")
            .multipart(form),
    )
    .await
}

async fn upload(client: &Client, kind: &'static str, text: &str, files: Vec<Vec<u8>>) -> Response {
    post_form(client, build_form(Uuid::now_v7(), kind, text, files)).await
}

/// Uploads and processes a photo of `LETTER`, and returns its `SourceDetail`.
async fn add_photo(app: &TestApp, client: &Client) -> Value {
    upload(client, "photo", LETTER, vec![read_photo()])
        .await
        .expect_success();
    app.run_jobs().await;
    client.get_newest_source().await
}

fn read_photo() -> Vec<u8> {
    read_fixture("attachments/letter.png")
}

fn get_source_path(source: &Value) -> String {
    format!("/sources/{}", source["id"].as_str().unwrap())
}

fn get_file_path(source: &Value) -> String {
    format!(
        "{}/files/{}",
        get_source_path(source),
        source["files"][0]["id"].as_str().unwrap()
    )
}
