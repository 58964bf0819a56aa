//! Attachments, read by the real poppler and tesseract.

use base64::prelude::{BASE64_STANDARD, Engine};
use bookbag_mail_reader::MAX_ATTACHMENT_BYTES;
use serde_json::Value;

use super::{Inbox, LETTER, MEMBER, build_message};
use crate::support::{assert_reply, read_fixture};

fn build_message_with_file(body: &str, name: &str, content: &[u8]) -> String {
    let lines: Vec<String> = content
        .chunks(57)
        .map(|chunk| BASE64_STANDARD.encode(chunk))
        .collect();
    format!(
        "From: {MEMBER}\nSubject: Fwd: Letter\nContent-Type: multipart/mixed; boundary=b\n\n\
         --b\n\n{body}\n--b\nContent-Type: application/octet-stream\nContent-Transfer-Encoding: base64\n\
         Content-Disposition: attachment; filename=\"{name}\"\n\n{}\n--b--\n",
        lines.join("\n")
    )
}

async fn forward_fixture(name: &str) -> Value {
    let message = build_message_with_file("", name, &read_fixture(&format!("attachments/{name}")));
    Inbox::start().await.forward(message).await
}

async fn assert_letter_is_recognised(name: &str) {
    let source = forward_fixture(name).await;

    assert_eq!(source["itemCount"], 2, "{}", source["bodyText"]);
    assert_eq!(source["items"][0]["item"]["dueAt"], "2026-11-06T23:59:00Z");
    assert_eq!(source["items"][0]["item"]["amountPence"], 500);
    assert_eq!(
        source["items"][1]["item"]["startAt"],
        "2026-11-13T00:00:00Z"
    );
}

async fn assert_file_fails_alone(name: &str, content: &[u8], expected_error: &str) {
    let source = Inbox::start()
        .await
        .forward(build_message_with_file(LETTER, name, content))
        .await;

    assert_eq!(source["files"][0]["name"], name);
    assert_eq!(source["files"][0]["error"], expected_error);
    assert_eq!(source["status"], "done");
    assert_eq!(source["itemCount"], 1);
}

#[tokio::test]
async fn letter_as_an_image_yields_its_items() {
    assert_letter_is_recognised("letter.png").await;
}

#[tokio::test]
async fn file_name_is_never_an_argument_of_a_subprocess() {
    let name = "--version; $(exit 1) `exit 1`.pdf";
    let pdf = read_fixture("attachments/scanned-letter.pdf");

    let source = Inbox::start()
        .await
        .forward(build_message_with_file("", name, &pdf))
        .await;

    assert_eq!(source["files"][0]["name"], name);
    assert_eq!(source["itemCount"], 2);
}

#[tokio::test]
async fn letter_photographed_on_its_side_yields_its_items() {
    assert_letter_is_recognised("letter-on-its-side.jpg").await;
}

#[tokio::test]
async fn letter_as_a_scanned_pdf_yields_its_items() {
    assert_letter_is_recognised("scanned-letter.pdf").await;
}

#[tokio::test]
async fn pdf_table_keeps_each_row_on_one_line() {
    let source = forward_fixture("dates-table.pdf").await;
    let text = source["bodyText"].as_str().unwrap();
    assert!(
        text.contains("Wed 11 Nov   10.45am   Remembrance assembly\n"),
        "{text}"
    );
}

#[tokio::test]
async fn pdf_columns_are_read_in_turn() {
    let source = forward_fixture("two-columns.pdf").await;
    let text = source["bodyText"].as_str().unwrap().replace('\n', " ");
    assert!(
        text.contains("they will visit the town museum on Friday 13 November"),
        "{text}"
    );
}

#[tokio::test]
async fn long_pdf_is_read_up_to_the_page_cap() {
    let source = forward_fixture("31-pages.pdf").await;
    let text = source["bodyText"].as_str().unwrap();
    assert!(text.contains("page 30 ") && !text.contains("page 31 "));
    assert_eq!(source["files"][0]["error"], "too_many_pages");
}

#[tokio::test]
async fn password_protected_pdf_fails_alone() {
    assert_file_fails_alone(
        "Report.pdf",
        &read_fixture("attachments/password-protected.pdf"),
        "password_protected",
    )
    .await;
}

#[tokio::test]
async fn password_protected_docx_fails_alone() {
    assert_file_fails_alone(
        "Report.docx",
        &read_fixture("attachments/password-protected.docx"),
        "password_protected",
    )
    .await;
}

#[tokio::test]
async fn corrupt_pdf_fails_alone() {
    assert_file_fails_alone(
        "-h $(x); a.pdf",
        &read_fixture("attachments/dates-table.pdf")[..200],
        "corrupt",
    )
    .await;
}

#[tokio::test]
async fn empty_pdf_fails_alone() {
    assert_file_fails_alone("Letter.pdf", b"", "corrupt").await;
}

#[tokio::test]
async fn corrupt_docx_fails_alone() {
    assert_file_fails_alone("Letter.docx", b"PK\x03\x04 cut off", "corrupt").await;
}

#[tokio::test]
async fn corrupt_image_fails_alone() {
    assert_file_fails_alone(
        "Page.png",
        &read_fixture("attachments/letter.png")[..100],
        "corrupt",
    )
    .await;
}

#[tokio::test]
async fn corrupt_calendar_fails_alone() {
    assert_file_fails_alone("invite.ics", b"not a calendar", "corrupt").await;
}

#[tokio::test]
async fn image_with_too_many_pixels_fails_alone() {
    let mut image = read_fixture("attachments/letter.png");
    image[16..24].copy_from_slice(&[60_000_u32.to_be_bytes(); 2].concat());
    assert_file_fails_alone("Poster.png", &image, "too_large").await;
}

#[tokio::test]
async fn empty_file_fails_alone() {
    assert_file_fails_alone("letter.pdf", &[], "corrupt").await;
}

#[tokio::test]
async fn attachment_at_the_size_limit_is_accepted() {
    assert_file_fails_alone("winmail.dat", &vec![7; MAX_ATTACHMENT_BYTES], "unsupported").await;
}

#[tokio::test]
async fn attachment_above_the_size_limit_is_refused() {
    let inbox = Inbox::start().await;
    let message = build_message_with_file(LETTER, "Scan.pdf", &vec![7; MAX_ATTACHMENT_BYTES + 1]);

    assert_reply(&inbox.send(MEMBER, message).await, "552");
    assert_eq!(inbox.app.count_rows("source").await, 0);
}

#[tokio::test]
async fn email_with_a_file_is_stored_with_its_job_before_the_reply() {
    let inbox = Inbox::start().await;
    let message = build_message_with_file(LETTER, "Menu.bin", &[7; 10]);

    assert_reply(&inbox.send(MEMBER, message).await, "250");

    assert_eq!(inbox.owner.list_sources().await[0]["status"], "processing");
    assert_eq!(inbox.app.count_rows("apalis.jobs").await, 1);
}

#[tokio::test]
async fn plain_email_does_not_wait_for_the_attachment_queue() {
    let inbox = Inbox::start().await;
    // Postponing the queue's jobs stands for its workers being busy.
    let sql = "CREATE FUNCTION postpone() RETURNS trigger LANGUAGE plpgsql
                   AS 'BEGIN NEW.run_at = now() + interval ''1 day''; RETURN NEW; END';
               CREATE TRIGGER postpone BEFORE INSERT ON apalis.jobs
                   FOR EACH ROW WHEN (NEW.job_type = 'attachments') EXECUTE FUNCTION postpone()";
    inbox.app.execute_sql(sql).await;

    let with_file = inbox
        .forward(build_message_with_file(
            "",
            "Page.png",
            &read_fixture("attachments/letter.png"),
        ))
        .await;
    let plain = inbox.forward(build_message(MEMBER, LETTER)).await;

    assert_eq!(with_file["status"], "processing");
    assert_eq!(plain["status"], "done");
}

#[tokio::test]
async fn invitation_that_its_body_repeats_gives_one_event() {
    let invitation = "BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:1\nDTSTART:20261113T093000Z\nSUMMARY:Romans workshop\nEND:VEVENT\nEND:VCALENDAR\n";
    let message = build_message_with_file(
        "Our history morning is on Friday 13 November at 9.30am.",
        "invite.ics",
        invitation.as_bytes(),
    );

    let source = Inbox::start().await.forward(message).await;

    assert_eq!(source["itemCount"], 1);
    assert!(
        source["items"][0]["evidence"]["text"]
            .as_str()
            .unwrap()
            .starts_with("Romans workshop")
    );
}
