//! Stand-ins for the services that the server is given.

use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use bookbag_server::clock::Clock;
use bookbag_server::mailer::{Mailer, OutboundMail};
use chrono::{DateTime, TimeDelta, Utc};

/// Stands still until a test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new(now: DateTime<Utc>) -> Self {
        Self(Mutex::new(now))
    }

    pub fn set(&self, now: &str) {
        *self.0.lock().unwrap() = now.parse().unwrap();
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

#[derive(Default)]
pub struct TestMailer {
    sent_mail: Mutex<Vec<OutboundMail>>,
    is_down: AtomicBool,
}

impl TestMailer {
    pub fn set_down(&self, is_down: bool) {
        self.is_down.store(is_down, Ordering::SeqCst);
    }

    pub fn find_last_mail(&self, to: &str) -> Option<OutboundMail> {
        self.sent_mail
            .lock()
            .unwrap()
            .iter()
            .rfind(|mail| mail.to == to)
            .cloned()
    }

    /// The 6-digit code in the last mail to this address.
    pub fn get_last_code(&self, to: &str) -> String {
        self.find_last_mail(to).expect("a mail was sent").subject[..6].to_owned()
    }
}

#[async_trait]
impl Mailer for TestMailer {
    async fn send(&self, mail: OutboundMail) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_down.load(Ordering::SeqCst), "the relay is down");
        self.sent_mail.lock().unwrap().push(mail);
        Ok(())
    }
}
