//! Who may send to a household's address.

use base64::prelude::{BASE64_STANDARD, Engine};
use mail_auth::common::crypto::Ed25519Key;
use mail_auth::common::headers::HeaderWriter;
use mail_auth::dkim::DkimSigner;

use super::{Inbox, LETTER, MEMBER, build_message};
use crate::support::{TestApp, assert_reply};

const SCHOOL: &str = "office@oakfield.example";
const STRANGER: &str = "someone@other.example";

/// Publishes a new DKIM key for `domain`, and signs `message` with it.
fn sign_message(app: &TestApp, domain: &str, message: &str) -> String {
    let key = Ed25519Key::from_pkcs8_der(&Ed25519Key::generate_pkcs8().unwrap()).unwrap();
    let record = format!(
        "v=DKIM1; k=ed25519; p={}",
        BASE64_STANDARD.encode(key.public_key())
    );
    app.dns
        .set_txt_record(&format!("mail._domainkey.{domain}"), &record);
    let signer = DkimSigner::from_key(key)
        .domain(domain)
        .selector("mail")
        .headers(["From", "Subject"]);
    signer.sign(message.as_bytes()).unwrap().to_header() + message
}

async fn start_with_failing_spf() -> Inbox {
    let inbox = Inbox::start().await;
    inbox.app.dns.set_txt_record("example.com", "v=spf1 -all");
    inbox
}

async fn start_with_trusted_relay() -> Inbox {
    let app = TestApp::start_with(|config| {
        config.inbound_mail.trusted_relays = vec!["127.0.0.0/8".parse().unwrap()]
    })
    .await;
    app.dns.set_txt_record("example.com", "v=spf1 -all");
    Inbox::create(app).await
}

#[tokio::test]
async fn forged_sender_is_refused() {
    let inbox = start_with_failing_spf().await;
    assert_reply(
        &inbox.send(MEMBER, build_message(MEMBER, LETTER)).await,
        "550",
    );
}

#[tokio::test]
async fn spf_of_a_subdomain_aligns_with_the_from_address() {
    let inbox = start_with_failing_spf().await;
    inbox.app.dns.authorise_loopback("bounces.example.com");
    assert_reply(
        &inbox
            .send("id7@bounces.example.com", build_message(MEMBER, LETTER))
            .await,
        "250",
    );
}

#[tokio::test]
async fn spf_of_another_domain_does_not_vouch_for_the_from_address() {
    let inbox = Inbox::start().await;
    inbox.app.dns.authorise_loopback("other.example");
    assert_reply(
        &inbox.send(STRANGER, build_message(MEMBER, LETTER)).await,
        "550",
    );
}

#[tokio::test]
async fn domains_that_share_only_a_public_suffix_do_not_align() {
    let app = TestApp::start().await;
    let address = app
        .create_owner("sam@example.co.uk")
        .await
        .get_inbound_address()
        .await;
    app.dns.authorise_loopback("other-example.co.uk");

    let reply = app
        .send_mail(
            "a@other-example.co.uk",
            &address,
            build_message("sam@example.co.uk", LETTER),
        )
        .await;

    assert_reply(&reply, "550");
}

#[tokio::test]
async fn aligned_signature_vouches_for_the_from_address() {
    let inbox = start_with_failing_spf().await;
    let message = sign_message(&inbox.app, "example.com", &build_message(MEMBER, LETTER));
    assert_reply(&inbox.send(STRANGER, message).await, "250");
}

#[tokio::test]
async fn signature_of_another_domain_is_refused() {
    let inbox = start_with_failing_spf().await;
    let message = sign_message(&inbox.app, "other.example", &build_message(MEMBER, LETTER));
    assert_reply(&inbox.send(MEMBER, message).await, "550");
}

#[tokio::test]
async fn signed_message_with_a_changed_body_is_refused() {
    let inbox = start_with_failing_spf().await;
    let message = sign_message(&inbox.app, "example.com", &build_message(MEMBER, LETTER));
    assert_reply(
        &inbox
            .send(MEMBER, message.replace("museum", "castle"))
            .await,
        "550",
    );
}

#[tokio::test]
async fn signature_does_not_vouch_for_the_envelope_sender() {
    let inbox = start_with_failing_spf().await;
    let message = sign_message(
        &inbox.app,
        "example.com",
        &build_message("jo@example.com", LETTER),
    );
    assert_reply(&inbox.send("sam+caf_=x@example.com", message).await, "550");
}

#[tokio::test]
async fn message_with_two_from_addresses_is_refused() {
    let inbox = Inbox::start().await;
    for from in [
        format!("{MEMBER}, {SCHOOL}"),
        format!("{MEMBER}\r\nFrom: {SCHOOL}"),
        format!("{SCHOOL}\r\nFrom: {MEMBER}"),
    ] {
        assert_reply(
            &inbox
                .send("jo@example.com", build_message(&from, LETTER))
                .await,
            "550",
        );
    }
}

#[tokio::test]
async fn dns_failure_in_spf_gives_451() {
    let inbox = Inbox::start().await;
    inbox.app.dns.set_server_failure("example.com");
    assert_reply(
        &inbox.send(MEMBER, build_message(MEMBER, LETTER)).await,
        "451",
    );
}

#[tokio::test]
async fn dns_failure_in_dkim_gives_451() {
    let inbox = start_with_failing_spf().await;
    let message = sign_message(&inbox.app, "example.com", &build_message(MEMBER, LETTER));
    inbox
        .app
        .dns
        .set_server_failure("mail._domainkey.example.com");
    assert_reply(&inbox.send(MEMBER, message).await, "451");
}

#[tokio::test]
async fn trusted_relay_skips_spf_and_dkim() {
    let inbox = start_with_trusted_relay().await;
    assert_reply(
        &inbox.send(MEMBER, build_message(MEMBER, LETTER)).await,
        "250",
    );
}

#[tokio::test]
async fn trusted_relay_still_needs_a_member() {
    let inbox = start_with_trusted_relay().await;
    assert_reply(
        &inbox.send(STRANGER, build_message(STRANGER, LETTER)).await,
        "550",
    );
}

#[tokio::test]
async fn further_verified_address_is_accepted() {
    let inbox = Inbox::start().await;
    let sql = "INSERT INTO user_email (email, user_id, is_primary, verified_at)
               SELECT 'sam.work@example.com', user_id, false, verified_at FROM user_email";
    inbox.app.execute_sql(sql).await;

    let reply = inbox
        .send(
            "sam.work@example.com",
            build_message("sam.work@example.com", LETTER),
        )
        .await;

    assert_reply(&reply, "250");
}

#[tokio::test]
async fn member_of_another_household_is_refused() {
    let inbox = Inbox::start().await;
    inbox.app.create_owner("jo@example.com").await;
    assert_reply(
        &inbox
            .send("jo@example.com", build_message("jo@example.com", LETTER))
            .await,
        "550",
    );
}

#[tokio::test]
async fn alias_of_a_deleted_household_is_refused() {
    let inbox = Inbox::start().await;
    inbox
        .app
        .execute_sql("UPDATE household SET deleted_at = now()")
        .await;
    assert_reply(
        &inbox.send(MEMBER, build_message(MEMBER, LETTER)).await,
        "550",
    );
}

#[tokio::test]
async fn unknown_alias_and_non_member_get_the_same_reply() {
    let inbox = Inbox::start().await;

    let unknown_alias_reply = inbox
        .app
        .send_mail(
            MEMBER,
            "h-00000000@inbound.example",
            build_message(MEMBER, LETTER),
        )
        .await;
    let non_member_reply = inbox.send(STRANGER, build_message(STRANGER, LETTER)).await;

    assert_eq!(unknown_alias_reply, non_member_reply);
    assert!(non_member_reply.contains("send from the email address that you sign in with"));
}
