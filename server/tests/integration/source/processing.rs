//! A source's status, retries and school.

use bookbag_server::file_store::upload_staged_files;
use serde_json::json;

use super::{LETTER, get_source_path, start_household, upload};
use crate::support::{Client, TestApp, build_new_household, read_fixture};

/// Uploads a PDF while no item can be stored, and uses up the job's retries.
async fn add_failing_source(app: &TestApp, owner: &Client) {
    app.execute_sql("ALTER TABLE plan_item ADD CONSTRAINT outage CHECK (false)")
        .await;
    upload(
        owner,
        "text",
        "",
        vec![read_fixture("attachments/dates-table.pdf")],
    )
    .await
    .expect_success();
    while app.count_rows("apalis.jobs").await > 0 {
        app.run_retries().await;
    }
    app.execute_sql("ALTER TABLE plan_item DROP CONSTRAINT outage")
        .await;
}

#[tokio::test]
async fn source_with_no_items_is_empty() {
    let (app, owner) = start_household().await;
    app.add_letter(&owner, "Thank you all for coming.").await;
    assert_eq!(owner.list_sources().await[0]["status"], "empty");
}

#[tokio::test]
async fn source_that_keeps_failing_ends_as_failed() {
    let (app, owner) = start_household().await;

    add_failing_source(&app, &owner).await;

    let source = &owner.list_sources().await[0];
    assert_eq!(
        (&source["status"], &source["error"]),
        (&json!("failed"), &json!("processing_failed"))
    );
}

#[tokio::test]
async fn retry_processes_a_failed_source_from_the_object_store() {
    let (app, owner) = start_household().await;
    add_failing_source(&app, &owner).await;
    upload_staged_files(&app.state).await.unwrap();

    let path = get_source_path(&owner.list_sources().await[0]);
    owner
        .post(&format!("{path}/retry"), json!({}))
        .await
        .expect_success();
    app.run_jobs().await;

    let source = owner.get_newest_source().await;
    assert_eq!(
        (&source["status"], &source["error"], &source["itemCount"]),
        (&json!("done"), &json!(null), &json!(3))
    );
}

#[tokio::test]
async fn retry_leaves_a_finished_source_alone() {
    let (app, owner) = start_household().await;
    let id = app.add_letter(&owner, LETTER).await;

    let source = owner
        .post(&format!("/sources/{id}/retry"), json!({}))
        .await
        .expect_success();

    assert_eq!(source["status"], "done");
}

#[tokio::test]
async fn school_is_recognised_by_the_domain_of_its_earlier_letter() {
    let app = TestApp::start().await;
    let owner = app.sign_in("sam@example.com").await;
    let mut household = build_new_household();
    household["schools"] =
        json!([{ "name": "Oakfield Primary School" }, { "name": "Wexcombe Junior School" }]);
    household["children"][1]["schoolIndex"] = json!(1);
    let household = owner.post("/households", household).await.expect_success();
    let headers = "From: office@trust.example\nSent: 19 October 2026 09:00\nSubject: News";

    for letter in [
        "Wexcombe Junior School is closed on 2 November.",
        "The book fair is on 18 November.",
    ] {
        upload(&owner, "text", &format!("{headers}\n\n{letter}"), vec![])
            .await
            .expect_success();
        app.run_jobs().await;
    }

    assert_eq!(
        owner.list_sources().await[0]["schoolId"],
        household["schools"][1]["id"]
    );
}
