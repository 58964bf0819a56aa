//! Reads commands and message data from one SMTP client, within the limits on size and time.

use std::io;
use std::time::Duration;

use bookbag_mail_reader::MAX_ATTACHMENT_BYTES;
use tokio::io::{AsyncBufReadExt, AsyncRead, AsyncReadExt, AsyncWrite, AsyncWriteExt, BufReader};
use tokio::sync::{Semaphore, SemaphorePermit};
use tokio::time::timeout;
use tokio_rustls::TlsAcceptor;

use super::reply::{self, Reply};

const MEBIBYTE: usize = 1024 * 1024;
/// Base64 turns 57 bytes into a line of 78. The rest is for the body and inline images.
pub const MAX_MESSAGE_BYTES: usize = MAX_ATTACHMENT_BYTES * 78 / 57 + 2 * MEBIBYTE;
const MAX_COMMAND_BYTES: usize = 2048;
/// RFC 5321 allows 1,000, but mailing systems send far longer lines of HTML.
const MAX_DATA_LINE_BYTES: usize = 64 * 1024;
/// A message takes shared memory in blocks of this size. Its first block is free.
const MEMORY_BLOCK_BYTES: u32 = 256 * 1024;
const DATA_TIMEOUT: Duration = Duration::from_secs(600);

trait Stream: AsyncRead + AsyncWrite + Send + Unpin {}
impl<T: AsyncRead + AsyncWrite + Send + Unpin> Stream for T {}

pub struct Connection {
    stream: BufReader<Box<dyn Stream>>,
    idle_timeout: Duration,
    pub is_encrypted: bool,
}

/// A message, and its share of the listener's memory.
#[derive(Default)]
pub struct MessageData<'a> {
    pub bytes: Vec<u8>,
    memory_blocks: Vec<SemaphorePermit<'a>>,
}

impl Connection {
    pub fn new(
        stream: impl AsyncRead + AsyncWrite + Send + Unpin + 'static,
        idle_timeout: Duration,
    ) -> Self {
        Self {
            stream: BufReader::new(Box::new(stream)),
            idle_timeout,
            is_encrypted: false,
        }
    }

    /// Discards buffered input, so that no command sent in plain text runs as an encrypted one.
    pub async fn start_tls(self, acceptor: &TlsAcceptor) -> io::Result<Self> {
        let stream =
            timeout(self.idle_timeout, acceptor.accept(self.stream.into_inner())).await??;
        Ok(Self {
            is_encrypted: true,
            ..Self::new(stream, self.idle_timeout)
        })
    }

    pub async fn send_reply(&mut self, reply: &str) -> io::Result<()> {
        let write = async {
            self.stream
                .write_all(format!("{reply}\r\n").as_bytes())
                .await?;
            self.stream.flush().await
        };
        timeout(self.idle_timeout, write).await?
    }

    pub async fn close(&mut self, reply: Reply) -> io::Result<()> {
        self.send_reply(reply).await?;
        timeout(self.idle_timeout, self.stream.shutdown()).await?
    }

    /// Returns `None` for a line that is too long.
    pub async fn read_command(&mut self) -> io::Result<Option<Vec<u8>>> {
        let mut line = Vec::new();
        self.read_line(&mut line, MAX_COMMAND_BYTES).await?;
        Ok(line.ends_with(b"\n").then_some(line))
    }

    /// Reads up to CRLF.CRLF, which alone ends the data. A refused message is read to its end too,
    /// so that none of it is taken for commands.
    pub async fn read_data<'a>(
        &mut self,
        memory: &'a Semaphore,
    ) -> io::Result<Result<MessageData<'a>, Reply>> {
        let read = async {
            let mut message = Ok(MessageData::default());
            let mut line = Vec::new();
            let mut last_bytes = *b"\r\n";
            loop {
                self.read_line(&mut line, MAX_DATA_LINE_BYTES).await?;
                let is_line_start = &last_bytes == b"\r\n";
                let content = match line.as_slice() {
                    b".\r\n" if is_line_start => return Ok(message),
                    [b'.', unstuffed @ ..] if is_line_start => unstuffed,
                    content => content,
                };
                message = message.and_then(|data| data.append_line(content, memory));
                last_bytes = line
                    .last_chunk()
                    .copied()
                    .unwrap_or([last_bytes[1], line[0]]);
            }
        };
        timeout(DATA_TIMEOUT, read).await?
    }

    /// Replaces `line` with 1 to `max_length` bytes, up to and including the next LF.
    async fn read_line(&mut self, line: &mut Vec<u8>, max_length: usize) -> io::Result<()> {
        line.clear();
        let mut reader = (&mut self.stream).take(max_length as u64);
        let length = timeout(self.idle_timeout, reader.read_until(b'\n', line)).await??;
        if length < max_length && !line.ends_with(b"\n") {
            return Err(io::ErrorKind::UnexpectedEof.into());
        }
        Ok(())
    }
}

impl<'a> MessageData<'a> {
    fn append_line(mut self, line: &[u8], memory: &'a Semaphore) -> Result<Self, Reply> {
        let length = self.bytes.len() + line.len();
        if !line.ends_with(b"\n") {
            return Err(reply::LINE_TOO_LONG);
        }
        if length > MAX_MESSAGE_BYTES {
            return Err(reply::MESSAGE_TOO_LARGE);
        }
        if length / MEMORY_BLOCK_BYTES as usize > self.memory_blocks.len() {
            let block = memory.try_acquire_many(MEMORY_BLOCK_BYTES);
            self.memory_blocks
                .push(block.map_err(|_| reply::OUT_OF_MEMORY)?);
            // Reserved pages are not resident until written, whereas each outgrown buffer would be.
            self.bytes
                .reserve_exact(MAX_MESSAGE_BYTES - self.bytes.len());
        }
        self.bytes.extend_from_slice(line);
        Ok(self)
    }
}
