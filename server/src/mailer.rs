//! Outbound mail.

use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

/// Covers the whole exchange. lettre's own timeout covers only the TCP connection.
const SMTP_TIMEOUT: Duration = Duration::from_secs(15);

/// A plain-text message.
#[derive(Debug, Clone)]
pub struct OutboundMail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, mail: OutboundMail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is not a valid smtp:// or smtps:// URL")?
            .build();
        Ok(Self { transport, from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: OutboundMail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.from.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            // lettre leaves ASCII as it is, and a mail reader would decode `=?…?=` in a user's name.
            .subject(mail.subject.replace("=?", "= ?"))
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        // A relay's reply can quote the recipient, so only its status code reaches the log.
        tokio::time::timeout(SMTP_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| anyhow!("the SMTP relay did not answer within {SMTP_TIMEOUT:?}"))?
            .map_err(|error| match error.status() {
                Some(status) => anyhow!("the SMTP relay replied with status {status}"),
                None => error.into(),
            })?;
        Ok(())
    }
}
