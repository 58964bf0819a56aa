//! Runs poppler and tesseract on untrusted input, with a timeout and a cap on their output.
//! The file goes to standard input, so no user's text is ever an argument.

use std::process::Stdio;
use std::time::Duration;
use std::{env, io};

use anyhow::Context;
use tokio::io::{AsyncRead, AsyncReadExt, AsyncWriteExt};
use tokio::process::Command;

use super::ReadError;
use crate::entity::source_file::FileError;

const MAX_STDERR_BYTES: u64 = 16 * 1024;
/// The rest of the environment holds the server's secrets.
const INHERITED_VARIABLES: [&str; 2] = ["PATH", "TESSDATA_PREFIX"];

pub(super) struct Program {
    pub name: &'static str,
    pub timeout: Duration,
    pub max_output_bytes: u64,
}

impl Program {
    /// Returns the program's standard output.
    pub async fn run(&self, arguments: &[&str], input: &[u8]) -> Result<Vec<u8>, ReadError> {
        let mut child = Command::new(self.name)
            .args(arguments)
            .env_clear()
            .envs(env::vars_os().filter(|(name, _)| {
                INHERITED_VARIABLES
                    .iter()
                    .any(|inherited| name == inherited)
            }))
            // tesseract's threads slow it down when the cores are busy.
            .env("OMP_THREAD_LIMIT", "1")
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .with_context(|| {
                format!("cannot start {}; install it and put it on PATH", self.name)
            })?;
        let (mut stdin, stdout, mut stderr) = (
            child.stdin.take().expect("stdin is piped"),
            child.stdout.take().expect("stdout is piped"),
            child.stderr.take().expect("stderr is piped"),
        );
        let write_input = async move {
            // A program that rejects its input closes the pipe early, and its exit status says so.
            stdin.write_all(input).await.ok();
            Ok(())
        };
        let read_output = async {
            match read_prefix(stdout, self.max_output_bytes + 1).await? {
                output if output.len() as u64 > self.max_output_bytes => {
                    Err(ReadError::File(FileError::TooLarge))
                }
                output => Ok(output),
            }
        };
        let read_diagnostics = async {
            let diagnostics = read_prefix(&mut stderr, MAX_STDERR_BYTES).await?;
            tokio::io::copy(&mut stderr, &mut tokio::io::sink()).await?;
            Ok(String::from_utf8_lossy(&diagnostics).into_owned())
        };
        let wait_for_exit = async { Ok(child.wait().await?) };
        let run =
            async { tokio::try_join!(write_input, read_output, read_diagnostics, wait_for_exit) };
        let ((), output, diagnostics, status) = tokio::time::timeout(self.timeout, run)
            .await
            .map_err(|_| ReadError::File(FileError::TimedOut))??;
        if status.success() {
            Ok(output)
        } else if diagnostics.contains("Incorrect password") {
            Err(ReadError::File(FileError::PasswordProtected))
        } else if diagnostics.contains("Could not initialize tesseract") {
            Err(anyhow::anyhow!("tesseract lacks its English language data").into())
        } else {
            Err(ReadError::File(FileError::Corrupt))
        }
    }
}

async fn read_prefix(reader: impl AsyncRead + Unpin, max_length: u64) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    reader.take(max_length).read_to_end(&mut bytes).await?;
    Ok(bytes)
}

impl From<io::Error> for ReadError {
    fn from(error: io::Error) -> Self {
        Self::Server(error.into())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_program(name: &'static str) -> Program {
        Program {
            name,
            timeout: Duration::from_secs(60),
            max_output_bytes: 1024,
        }
    }

    #[tokio::test]
    async fn program_that_hangs_times_out() {
        let program = Program {
            timeout: Duration::from_millis(50),
            ..build_program("sleep")
        };
        let result = program.run(&["600"], b"").await;
        assert!(matches!(result, Err(ReadError::File(FileError::TimedOut))));
    }

    #[tokio::test]
    async fn endless_output_is_too_large() {
        let result = build_program("yes").run(&[], b"").await;
        assert!(matches!(result, Err(ReadError::File(FileError::TooLarge))));
    }

    #[tokio::test]
    async fn missing_program_is_a_server_error() {
        let result = build_program("bookbag-missing-program").run(&[], b"").await;
        assert!(matches!(result, Err(ReadError::Server(_))));
    }
}
