//! A raw SMTP client for the test server.

use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncWrite, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::{Client, TestApp};

pub struct SmtpClient<S = TcpStream>(pub BufReader<S>);

impl<S: AsyncRead + AsyncWrite + Unpin> SmtpClient<S> {
    /// All the lines of one reply. Empty once the server has closed the connection.
    pub async fn read_reply(&mut self) -> String {
        let mut reply = String::new();
        loop {
            let line_start = reply.len();
            self.0.read_line(&mut reply).await.unwrap_or_default();
            if reply.as_bytes().get(line_start + 3) != Some(&b'-') {
                return reply;
            }
        }
    }

    pub async fn send_bytes(&mut self, bytes: &[u8]) -> String {
        self.0.write_all(bytes).await.unwrap();
        self.0.flush().await.unwrap();
        self.read_reply().await
    }

    pub async fn send_command(&mut self, command: &str) -> String {
        self.send_bytes(format!("{command}\r\n").as_bytes()).await
    }

    /// Sends the commands up to DATA, and returns the first refusal or DATA's reply.
    pub async fn start_data(&mut self, envelope_from: &str, envelope_to: &str) -> String {
        for command in [
            "EHLO client.example".to_owned(),
            format!("MAIL FROM:<{envelope_from}>"),
            format!("RCPT TO:<{envelope_to}>"),
        ] {
            let reply = self.send_command(&command).await;
            if !reply.starts_with("250") {
                return reply;
            }
        }
        self.send_command("DATA").await
    }

    /// Returns the final reply.
    pub async fn send_message(
        &mut self,
        envelope_from: &str,
        envelope_to: &str,
        message: &[u8],
    ) -> String {
        let reply = self.start_data(envelope_from, envelope_to).await;
        if !reply.starts_with("354") {
            return reply;
        }
        let mut data = Vec::new();
        for line in message.split_inclusive(|byte| *byte == b'\n') {
            let line = line.strip_suffix(b"\n").unwrap_or(line);
            let stuffing: &[u8] = if line.starts_with(b".") { b"." } else { b"" };
            data.extend([stuffing, line.strip_suffix(b"\r").unwrap_or(line), b"\r\n"].concat());
        }
        data.extend(b".\r\n");
        self.send_bytes(&data).await
    }
}

impl TestApp {
    /// Returns the client and the server's greeting.
    pub async fn connect_smtp(&self) -> (SmtpClient, String) {
        let mut client = SmtpClient(BufReader::new(
            TcpStream::connect(self.smtp_address).await.unwrap(),
        ));
        let greeting = client.read_reply().await;
        (client, greeting)
    }

    /// Sends one message on a new connection, and returns the final reply.
    pub async fn send_mail(
        &self,
        envelope_from: &str,
        envelope_to: &str,
        message: impl AsRef<[u8]>,
    ) -> String {
        let (mut client, _) = self.connect_smtp().await;
        client
            .send_message(envelope_from, envelope_to, message.as_ref())
            .await
    }

    /// Sends `text` as a plain email, runs its jobs, and returns the final reply.
    pub async fn forward_letter(&self, from: &str, to: &str, text: &str) -> String {
        let message = format!("From: {from}\nTo: {to}\nSubject: Fwd: School news\n\n{text}\n");
        let reply = self.send_mail(from, to, message).await;
        self.run_jobs().await;
        reply
    }
}

impl Client {
    pub async fn get_inbound_address(&self) -> String {
        self.get_household().await["inboundAddress"]
            .as_str()
            .unwrap()
            .to_owned()
    }
}

#[track_caller]
pub fn assert_reply(reply: &str, code: &str) {
    assert!(reply.starts_with(code), "expected {code}, got {reply:?}");
}
