//! The command sequence of one SMTP connection.

use std::borrow::Cow;
use std::io;
use std::net::IpAddr;

use smtp_proto::Request;

use super::connection::{Connection, MAX_MESSAGE_BYTES};
use super::delivery::{Envelope, deliver_message};
use super::listener::SmtpListener;
use super::reply::{self, Reply};

const MAX_RECIPIENT_COUNT: usize = 10;
/// Ends a connection that keeps itself alive but delivers nothing.
const MAX_COMMANDS_PER_MESSAGE: usize = 50;

pub struct Session<'a> {
    listener: &'a SmtpListener,
    client_ip: IpAddr,
    helo_domain: Option<String>,
    /// The open mail transaction.
    envelope: Option<Envelope>,
    command_count: usize,
}

enum Action {
    Reply(Cow<'static, str>),
    ReceiveMessage(Envelope),
    StartTls,
    Close(Reply),
}

impl<'a> Session<'a> {
    pub fn new(listener: &'a SmtpListener, client_ip: IpAddr) -> Self {
        Self {
            listener,
            client_ip,
            helo_domain: None,
            envelope: None,
            command_count: 0,
        }
    }

    pub async fn run(mut self, mut connection: Connection) -> io::Result<()> {
        connection
            .send_reply(&format!("220 {} ESMTP Bookbag", self.get_domain()))
            .await?;
        loop {
            let result = match self.read_action(&mut connection).await {
                Ok(Action::Reply(reply)) => connection.send_reply(&reply).await,
                Ok(Action::ReceiveMessage(envelope)) => {
                    self.receive_message(&mut connection, envelope).await
                }
                Ok(Action::StartTls) => {
                    connection = self.start_tls(connection).await?;
                    Ok(())
                }
                Ok(Action::Close(reply)) => return connection.close(reply).await,
                Err(error) => Err(error),
            };
            match result.as_ref().map_err(io::Error::kind) {
                Err(io::ErrorKind::TimedOut) => return connection.close(reply::TIMED_OUT).await,
                Err(io::ErrorKind::Interrupted) => {
                    return connection.close(reply::SHUTTING_DOWN).await;
                }
                _ => result?,
            }
        }
    }

    fn get_domain(&self) -> &'a str {
        &self.listener.app.config.inbound_domain
    }

    async fn run_until_shutdown<T>(
        &self,
        read: impl Future<Output = io::Result<T>>,
    ) -> io::Result<T> {
        let result = self.listener.shutdown.run_until_cancelled(read).await;
        result.ok_or(io::ErrorKind::Interrupted)?
    }

    async fn read_action(&mut self, connection: &mut Connection) -> io::Result<Action> {
        let line = self.run_until_shutdown(connection.read_command()).await?;
        self.command_count += 1;
        Ok(match line {
            None => Action::Close(reply::LINE_TOO_LONG),
            Some(_) if self.command_count > MAX_COMMANDS_PER_MESSAGE => {
                Action::Close(reply::TOO_MANY_COMMANDS)
            }
            Some(line) => self.handle_command(&line, connection.is_encrypted),
        })
    }

    fn handle_command(&mut self, line: &[u8], is_encrypted: bool) -> Action {
        let is_tls_offered = self.listener.tls_acceptor.is_some() && !is_encrypted;
        let reply = match Request::parse(&mut line.iter()) {
            Ok(Request::Ehlo { host }) => {
                self.handle_greeting(&host);
                return Action::Reply(self.list_extensions(is_tls_offered).into());
            }
            Ok(Request::Helo { host }) => self.handle_greeting(&host),
            Ok(Request::Mail { from }) => self.start_transaction(&from.address, from.size),
            Ok(Request::Rcpt { to }) => self.add_recipient(&to.address),
            Ok(Request::Data) => match self
                .envelope
                .take_if(|envelope| !envelope.mailboxes.is_empty())
            {
                Some(envelope) => return Action::ReceiveMessage(envelope),
                None => reply::BAD_SEQUENCE,
            },
            Ok(Request::StartTls) if is_tls_offered => return Action::StartTls,
            Ok(Request::Rset) => {
                self.envelope = None;
                reply::OK
            }
            Ok(Request::Noop { .. }) => reply::OK,
            Ok(Request::Vrfy { .. }) => reply::CANNOT_VERIFY,
            Ok(Request::Quit) => return Action::Close(reply::CLOSING),
            // Its chunk follows at once, and must not be read as commands.
            Ok(Request::Bdat { .. }) => return Action::Close(reply::NOT_IMPLEMENTED),
            Ok(_) => reply::NOT_IMPLEMENTED,
            Err(smtp_proto::Error::UnknownCommand) => reply::UNKNOWN_COMMAND,
            Err(_) => reply::SYNTAX_ERROR,
        };
        Action::Reply(reply.into())
    }

    fn handle_greeting(&mut self, helo_domain: &str) -> Reply {
        self.helo_domain = Some(helo_domain.to_owned());
        self.envelope = None;
        reply::OK
    }

    fn list_extensions(&self, is_tls_offered: bool) -> String {
        let domain = self.get_domain();
        let start_tls = if is_tls_offered {
            "250-STARTTLS\r\n"
        } else {
            ""
        };
        format!(
            "250-{domain}\r\n250-SIZE {MAX_MESSAGE_BYTES}\r\n{start_tls}250-8BITMIME\r\n\
             250-SMTPUTF8\r\n250-PIPELINING\r\n250 ENHANCEDSTATUSCODES"
        )
    }

    fn start_transaction(&mut self, sender: &str, declared_size: usize) -> Reply {
        let (Some(helo_domain), None) = (&self.helo_domain, &self.envelope) else {
            return reply::BAD_SEQUENCE;
        };
        if declared_size > MAX_MESSAGE_BYTES {
            return reply::MESSAGE_TOO_LARGE;
        }
        self.envelope = Some(Envelope {
            client_ip: self.client_ip,
            helo_domain: helo_domain.clone(),
            sender: sender.to_owned(),
            mailboxes: Vec::new(),
        });
        reply::OK
    }

    /// Accepts any mailbox of the inbound domain, so that aliases cannot be discovered here.
    fn add_recipient(&mut self, address: &str) -> Reply {
        let inbound_domain = self.get_domain();
        let Some(envelope) = &mut self.envelope else {
            return reply::BAD_SEQUENCE;
        };
        match address.rsplit_once('@') {
            _ if envelope.mailboxes.len() == MAX_RECIPIENT_COUNT => reply::TOO_MANY_RECIPIENTS,
            Some((mailbox, domain)) if domain.eq_ignore_ascii_case(inbound_domain) => {
                envelope.mailboxes.push(mailbox.to_lowercase());
                reply::OK
            }
            _ => reply::RELAY_DENIED,
        }
    }

    async fn receive_message(
        &mut self,
        connection: &mut Connection,
        envelope: Envelope,
    ) -> io::Result<()> {
        connection.send_reply(reply::START_DATA).await?;
        let read = connection.read_data(&self.listener.message_memory);
        let reply = match self.run_until_shutdown(read).await? {
            Ok(data) => deliver_message(&self.listener.app, &envelope, data.bytes.into()).await,
            Err(reply) => reply,
        };
        tracing::info!(code = &reply[..3], "inbound message");
        if reply == reply::ACCEPTED {
            self.command_count = 0;
        }
        connection.send_reply(reply).await
    }

    /// RFC 3207: what the client said before the handshake is forgotten.
    async fn start_tls(&mut self, mut connection: Connection) -> io::Result<Connection> {
        let acceptor = self
            .listener
            .tls_acceptor
            .as_ref()
            .ok_or(io::ErrorKind::Unsupported)?;
        (self.helo_domain, self.envelope) = (None, None);
        connection.send_reply(reply::READY_FOR_TLS).await?;
        connection.start_tls(acceptor).await
    }
}
