//! The SMTP session's sequence and limits.

use proptest::prelude::*;
use proptest::sample::select;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use tokio::io::AsyncWriteExt;

use super::{Inbox, LETTER, MEMBER, build_message};
use crate::support::{SmtpClient, TestApp, assert_reply};

async fn start_transaction(app: &TestApp) -> SmtpClient {
    let (mut client, _) = app.connect_smtp().await;
    client.send_command("EHLO client.example").await;
    client.send_command(&format!("MAIL FROM:<{MEMBER}>")).await;
    client
}

/// The same `count` values on every run.
fn generate_values<S: Strategy>(strategy: S, count: usize) -> Vec<S::Value> {
    let mut runner = TestRunner::deterministic();
    (0..count)
        .map(|_| strategy.new_tree(&mut runner).unwrap().current())
        .collect()
}

#[tokio::test]
async fn recipient_of_another_domain_is_refused() {
    let app = TestApp::start().await;
    let mut client = start_transaction(&app).await;
    assert_reply(
        &client.send_command("RCPT TO:<jo@other.example>").await,
        "550",
    );
}

#[tokio::test]
async fn eleventh_recipient_is_refused() {
    let app = TestApp::start().await;
    let mut client = start_transaction(&app).await;
    for index in 0..10 {
        assert_reply(
            &client
                .send_command(&format!("RCPT TO:<{index}@inbound.example>"))
                .await,
            "250",
        );
    }
    assert_reply(
        &client.send_command("RCPT TO:<10@inbound.example>").await,
        "452",
    );
}

#[tokio::test]
async fn declared_size_above_the_limit_is_refused_at_once() {
    let app = TestApp::start().await;
    let (mut client, _) = app.connect_smtp().await;
    client.send_command("EHLO client.example").await;
    assert_reply(
        &client
            .send_command("MAIL FROM:<sam@example.com> SIZE=20000000")
            .await,
        "552",
    );
}

#[tokio::test]
async fn oversized_message_is_refused_and_the_session_goes_on() {
    let inbox = Inbox::start().await;
    let (mut client, _) = inbox.app.connect_smtp().await;
    let oversized = build_message(MEMBER, &format!("{}\r\n", "a".repeat(998)).repeat(17_000));

    assert_reply(
        &client
            .send_message(MEMBER, &inbox.address, oversized.as_bytes())
            .await,
        "552",
    );
    assert_reply(
        &client
            .send_message(
                MEMBER,
                &inbox.address,
                build_message(MEMBER, LETTER).as_bytes(),
            )
            .await,
        "250",
    );
}

#[tokio::test]
async fn long_command_is_refused() {
    let app = TestApp::start().await;
    let (mut client, _) = app.connect_smtp().await;
    assert_reply(&client.send_command(&"A".repeat(3000)).await, "500");
}

#[tokio::test]
async fn long_data_line_is_refused() {
    let inbox = Inbox::start().await;
    // With this length, the limit falls between the line's CR and LF.
    assert_reply(
        &inbox
            .send(MEMBER, build_message(MEMBER, &"a".repeat(65_535)))
            .await,
        "500",
    );
}

#[tokio::test]
async fn deeply_nested_message_is_refused() {
    let inbox = Inbox::start().await;
    let message = format!(
        "From: {MEMBER}\r\n{}",
        "Content-Type: message/rfc822\r\n\r\n".repeat(50)
    );
    assert_reply(&inbox.send(MEMBER, message).await, "554");
}

#[tokio::test]
async fn connection_above_the_limit_is_refused_until_one_closes() {
    let app = TestApp::start_with(|config| config.inbound_mail.inbound_max_connections = 1).await;
    let (mut first_client, _) = app.connect_smtp().await;
    assert_reply(&app.connect_smtp().await.1, "421");

    first_client.send_command("QUIT").await;
    assert_eq!(first_client.read_reply().await, "");

    assert_reply(&app.connect_smtp().await.1, "220");
}

#[tokio::test]
async fn one_client_cannot_take_every_connection() {
    let app = TestApp::start().await;
    let mut open_connections = Vec::new();
    for _ in 0..20 {
        open_connections.push(app.connect_smtp().await);
    }
    assert_reply(&app.connect_smtp().await.1, "421");
}

#[tokio::test]
async fn client_that_falls_silent_during_data_is_disconnected() {
    let app =
        TestApp::start_with(|config| config.inbound_mail.inbound_idle_timeout_seconds = 2).await;
    let (mut client, _) = app.connect_smtp().await;
    client
        .start_data(MEMBER, "h-00000000@inbound.example")
        .await;
    assert_reply(&client.send_bytes(b"From: ").await, "421");
}

#[tokio::test]
async fn client_that_only_sends_noop_is_disconnected() {
    let app = TestApp::start().await;
    let (mut client, _) = app.connect_smtp().await;
    for _ in 0..50 {
        client.send_command("NOOP").await;
    }
    assert_reply(&client.send_command("NOOP").await, "421");
}

#[tokio::test]
async fn message_cut_off_before_its_final_dot_is_not_stored() {
    let inbox = Inbox::start().await;
    let (mut client, _) = inbox.app.connect_smtp().await;
    client.start_data(MEMBER, &inbox.address).await;

    client
        .0
        .write_all(build_message(MEMBER, LETTER).as_bytes())
        .await
        .unwrap();
    client.0.shutdown().await.unwrap();

    assert_eq!(client.read_reply().await, "");
    assert_eq!(inbox.app.count_rows("source").await, 0);
}

#[tokio::test]
async fn only_crlf_dot_crlf_ends_data() {
    let inbox = Inbox::start().await;
    let (mut client, _) = inbox.app.connect_smtp().await;
    let fragments = select(
        &[
            "\n", "\r", "\r\n", ".", "\n.\n", "\n.\r\n", "\r.\r\n", "\r\n.\n", "QUIT",
        ][..],
    );

    for (index, fragments) in generate_values(prop::collection::vec(fragments, 1..8), 60)
        .iter()
        .enumerate()
    {
        let body = fragments.concat().replace("\r\n.", "\r\n..");
        client.start_data(MEMBER, &inbox.address).await;
        let reply = client
            .send_bytes(
                format!("From: {MEMBER}\r\n\r\nStart{body}\r\nEnd {index}\r\n.\r\n").as_bytes(),
            )
            .await;

        assert_reply(&reply, "250");
        let stored_count = inbox
            .app
            .count_rows(&format!("source WHERE body_text LIKE 'Start%End {index}'"))
            .await;
        assert_eq!(stored_count, 1, "{body:?}");
    }
}

#[tokio::test]
async fn data_is_accepted_exactly_after_a_greeting_a_sender_and_a_recipient() {
    const COMMANDS: [&str; 6] = [
        "EHLO a.example",
        "MAIL FROM:<a@a.example>",
        "RCPT TO:<a@inbound.example>",
        "DATA",
        "RSET",
        "NOOP",
    ];
    let app = TestApp::start().await;

    for indexes in generate_values(prop::collection::vec(0..COMMANDS.len(), 1..40), 200) {
        let (mut client, _) = app.connect_smtp().await;
        // 0: new, 1: greeted, 2: has a sender, 3: has a recipient.
        let mut stage = 0;
        for index in indexes {
            let (expected_code, next_stage) = match (&COMMANDS[index][..4], stage) {
                ("EHLO", _) => ("250", 1),
                ("MAIL", 1) => ("250", 2),
                ("RCPT", 2 | 3) => ("250", 3),
                ("DATA", 3) => ("354", 1),
                ("RSET", _) => ("250", stage.min(1)),
                ("NOOP", _) => ("250", stage),
                _ => ("503", stage),
            };
            assert_reply(&client.send_command(COMMANDS[index]).await, expected_code);
            if expected_code == "354" {
                assert_reply(&client.send_command(".").await, "550");
            }
            stage = next_stage;
        }
        client.send_command("QUIT").await;
    }
}

#[tokio::test]
async fn each_malformed_command_gets_one_reply() {
    let app = TestApp::start().await;
    let line = "(MAIL FROM:|RCPT TO:|EHLO |VRFY |AUTH |)[<>@\"\\\\ a.=+é\u{0}\r\t]{0,20}( SIZE=[0-9]{0,25})?";

    for line in generate_values(line, 300) {
        let mut client = start_transaction(&app).await;
        let reply = client.send_command(&line).await;

        assert!(reply.starts_with(['2', '5']), "{line:?} got {reply:?}");
        assert_reply(&client.send_command("QUIT").await, "221");
    }
}
