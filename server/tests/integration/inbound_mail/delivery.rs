//! What becomes of an accepted message.

use bookbag_server::auth::find_member;
use bookbag_server::source::start_next_queued_source;
use chrono::TimeDelta;
use sea_orm::TransactionTrait;
use serde_json::json;

use super::{Inbox, LETTER, MEMBER, build_message};
use crate::support::{TestApp, assert_reply};

const REFUSE_ITEMS_SQL: &str = "ALTER TABLE plan_item ADD CONSTRAINT outage CHECK (false)";

#[tokio::test]
async fn acceptance_2_forwarded_email_gives_an_event_and_a_deadline_for_amy() {
    let app = TestApp::start().await;
    app.clock.set("2025-10-20T08:15:00Z");
    let inbox = Inbox::create(app).await;

    let source = inbox
        .forward(build_message(MEMBER, "Year 3 trip Fri 14 Nov, £5 by 7 Nov"))
        .await;

    assert_eq!(source["status"], "done");
    let amy_id = &inbox.owner.get_household().await["children"][0]["id"];
    let items = inbox.owner.list_items().await;
    assert_eq!(items.len(), 2);
    let find_item = |item_type| items.iter().find(|item| item["type"] == item_type).unwrap();
    assert_eq!(find_item("event")["startAt"], "2025-11-14T00:00:00Z");
    assert_eq!(find_item("deadline")["dueAt"], "2025-11-07T23:59:00Z");
    assert!(items.iter().all(|item| item["childIds"] == json!([amy_id])));
}

#[tokio::test]
async fn acceptance_3_email_from_a_non_member_creates_no_source() {
    let inbox = Inbox::start().await;

    let reply = inbox
        .send("jo@example.com", build_message("jo@example.com", LETTER))
        .await;

    assert_reply(&reply, "550");
    assert!(inbox.owner.list_sources().await.is_empty());
}

#[tokio::test]
async fn plain_email_is_in_the_plan_before_the_reply() {
    let inbox = Inbox::start().await;

    let reply = inbox.send(MEMBER, build_message(MEMBER, LETTER)).await;

    assert_reply(&reply, "250");
    assert_eq!(inbox.owner.list_sources().await[0]["status"], "done");
    assert_eq!(inbox.owner.list_items().await.len(), 1);
    assert_eq!(inbox.app.count_rows("apalis.jobs").await, 0);
}

#[tokio::test]
async fn email_that_cannot_be_processed_on_receipt_is_left_to_a_job() {
    let inbox = Inbox::start().await;
    inbox.app.execute_sql(REFUSE_ITEMS_SQL).await;
    let reply = inbox.send(MEMBER, build_message(MEMBER, LETTER)).await;
    assert_reply(&reply, "250");
    assert_eq!(inbox.owner.list_sources().await[0]["status"], "processing");

    let sql = "ALTER TABLE plan_item DROP CONSTRAINT outage";
    inbox.app.execute_sql(sql).await;
    inbox.app.run_jobs().await;

    assert_eq!(inbox.owner.list_items().await.len(), 1);
}

#[tokio::test]
async fn failure_to_store_both_the_items_and_the_job_gives_451_and_no_source() {
    let inbox = Inbox::start().await;
    inbox.app.execute_sql(REFUSE_ITEMS_SQL).await;
    let sql = "ALTER TABLE apalis.jobs ADD CHECK (false)";
    inbox.app.execute_sql(sql).await;

    let reply = inbox.send(MEMBER, build_message(MEMBER, LETTER)).await;

    assert_reply(&reply, "451");
    assert_eq!(inbox.app.count_rows("source").await, 0);
}

#[tokio::test]
async fn redelivery_makes_no_second_source() {
    let inbox = Inbox::start().await;
    let message = format!(
        "Message-ID: <1@example.com>\r\n{}",
        build_message(MEMBER, LETTER)
    );
    let redelivery = format!("Received: from another relay\r\n{message}");

    let replies = tokio::join!(inbox.send(MEMBER, message), inbox.send(MEMBER, redelivery));

    assert_reply(&replies.0, "250");
    assert_reply(&replies.1, "250");
    assert_eq!(inbox.app.count_rows("source").await, 1);
}

#[tokio::test]
async fn reused_message_id_with_another_body_is_a_new_source() {
    let inbox = Inbox::start().await;

    for body in [LETTER, "The fair is on 5 December."] {
        inbox
            .forward(format!(
                "Message-ID: <1@example.com>\r\n{}",
                build_message(MEMBER, body)
            ))
            .await;
    }

    assert_eq!(inbox.app.count_rows("source").await, 2);
}

#[tokio::test]
async fn original_sender_and_date_are_kept() {
    let inbox = Inbox::start().await;
    let headers =
        "From: Oakfield <office@oakfield.example>\nSent: 16 October 2026 15:42\nSubject: Trip";

    let source = inbox
        .forward(build_message(MEMBER, &format!("{headers}\n\n{LETTER}")))
        .await;

    assert_eq!(
        source["originalSender"],
        "Oakfield <office@oakfield.example>"
    );
    assert_eq!(source["originalDate"], "2026-10-16");
    assert_eq!(source["senderAddress"], MEMBER);
}

#[tokio::test]
async fn automatic_forward_has_the_school_as_its_original_sender() {
    let source = Inbox::start()
        .await
        .forward(build_message("office@oakfield.example", LETTER))
        .await;

    assert_eq!(source["originalSender"], "office@oakfield.example");
}

#[tokio::test]
async fn nul_bytes_in_headers_and_body_are_dropped() {
    let source = Inbox::start()
        .await
        .forward(format!(
            "From: {MEMBER}\r\nSubject: =?utf-8?q?Tr=00ip?=\r\n\r\nHel\0lo"
        ))
        .await;

    assert_eq!(
        (&source["subject"], &source["bodyText"]),
        (&json!("Trip"), &json!("Hello"))
    );
}

#[tokio::test]
async fn expired_household_queues_its_mail_unprocessed() {
    let inbox = Inbox::start().await;
    inbox.app.clock.advance(TimeDelta::days(8));

    let source = inbox.forward(build_message(MEMBER, LETTER)).await;

    assert_eq!(
        (&source["status"], &source["itemCount"]),
        (&json!("queued"), &json!(0))
    );
}

#[tokio::test]
async fn queued_mail_is_processed_in_order_after_subscribing() {
    let inbox = Inbox::start().await;
    let state = &inbox.app.state;
    inbox.app.clock.advance(TimeDelta::days(8));
    inbox.forward(build_message(MEMBER, LETTER)).await;
    let reminder = inbox
        .forward(build_message(MEMBER, &format!("{LETTER}\nThank you.")))
        .await;
    inbox
        .app
        .execute_sql("UPDATE household SET subscription_ends_at = '2027-10-01'")
        .await;
    let household = find_member(state, inbox.owner.get_user_id())
        .await
        .unwrap()
        .household;

    let transaction = state.database.begin().await.unwrap();
    start_next_queued_source(&transaction, &household, state.now())
        .await
        .unwrap();
    transaction.commit().await.unwrap();
    inbox.app.run_jobs().await;

    assert_eq!(
        inbox.app.count_rows("source WHERE status = 'done'").await,
        2
    );
    assert_eq!(
        inbox.owner.list_items().await[0]["sourceId"],
        reminder["id"]
    );
}
