//! STARTTLS.

use std::fs;
use std::sync::Arc;

use rustls::crypto::aws_lc_rs;
use rustls::{ClientConfig, RootCertStore};
use tempfile::TempDir;
use tokio::io::BufReader;
use tokio::net::TcpStream;
use tokio_rustls::TlsConnector;
use tokio_rustls::client::TlsStream;

use super::{Inbox, LETTER, MEMBER, build_message};
use crate::support::{SmtpClient, TestApp, assert_reply};

/// Starts a server with a new certificate, sends `plain_text` after EHLO, and shakes hands.
async fn connect_with_tls(plain_text: &str) -> (Inbox, SmtpClient<TlsStream<TcpStream>>) {
    let certified = rcgen::generate_simple_self_signed(["inbound.example".to_owned()]).unwrap();
    let directory = TempDir::new().unwrap();
    let [certificate_file, key_file] =
        ["certificate.pem", "key.pem"].map(|name| directory.path().join(name));
    fs::write(&certificate_file, certified.cert.pem()).unwrap();
    fs::write(&key_file, certified.signing_key.serialize_pem()).unwrap();
    let app = TestApp::start_with(|config| {
        config.inbound_mail.inbound_tls_certificate_file = Some(certificate_file);
        config.inbound_mail.inbound_tls_key_file = Some(key_file);
    });
    let inbox = Inbox::create(app.await).await;

    let (mut client, _) = inbox.app.connect_smtp().await;
    assert!(
        client
            .send_command("EHLO client.example")
            .await
            .contains("STARTTLS")
    );
    assert_reply(&client.send_command(plain_text).await, "220");
    let mut roots = RootCertStore::empty();
    roots.add(certified.cert.der().clone()).unwrap();
    let config = ClientConfig::builder_with_provider(Arc::new(aws_lc_rs::default_provider()))
        .with_safe_default_protocol_versions()
        .unwrap()
        .with_root_certificates(roots)
        .with_no_client_auth();
    let stream = TlsConnector::from(Arc::new(config))
        .connect("inbound.example".try_into().unwrap(), client.0.into_inner());
    (inbox, SmtpClient(BufReader::new(stream.await.unwrap())))
}

#[tokio::test]
async fn message_is_accepted_over_tls() {
    let (inbox, mut client) = connect_with_tls("STARTTLS").await;
    let message = build_message(MEMBER, LETTER);
    assert_reply(
        &client
            .send_message(MEMBER, &inbox.address, message.as_bytes())
            .await,
        "250",
    );
}

#[tokio::test]
async fn plain_text_from_before_the_handshake_is_forgotten() {
    let (_inbox, mut client) = connect_with_tls("STARTTLS\r\nEHLO client.example").await;
    assert_reply(
        &client.send_command("MAIL FROM:<sam@example.com>").await,
        "503",
    );
}

#[tokio::test]
async fn starttls_is_not_offered_without_a_certificate() {
    let app = TestApp::start().await;
    let (mut client, _) = app.connect_smtp().await;
    assert!(
        !client
            .send_command("EHLO client.example")
            .await
            .contains("STARTTLS")
    );
    assert_reply(&client.send_command("STARTTLS").await, "502");
}
