//! Turns an attachment or an uploaded file into text.

mod ocr;
mod pdf;
mod subprocess;

use anyhow::Context;
use bookbag_mail_reader::{DocxError, FileKind, normalise_text, read_docx};
use bytes::Bytes;
use tokio::task::spawn_blocking;

use crate::entity::source_file::FileError;

/// What was read from a file. A long PDF has both text and an error.
#[derive(Debug, Default)]
pub struct FileText {
    pub text: String,
    pub error: Option<FileError>,
}

impl From<FileError> for FileText {
    fn from(error: FileError) -> Self {
        Self {
            text: String::new(),
            error: Some(error),
        }
    }
}

#[derive(Debug, thiserror::Error)]
enum ReadError {
    #[error("the file cannot be read: {0:?}")]
    File(FileError),
    /// The server's fault, such as a missing program.
    #[error(transparent)]
    Server(#[from] anyhow::Error),
}

/// An error means that the server failed, not the file, so the caller should retry.
pub async fn read_file_text(kind: FileKind, content: Bytes) -> anyhow::Result<FileText> {
    let without_error = |text| FileText { text, error: None };
    let result = match kind {
        FileKind::Pdf => pdf::read_pdf(&content).await,
        FileKind::Docx => read_word_document(content).await.map(without_error),
        FileKind::Jpeg | FileKind::Png | FileKind::Webp | FileKind::Gif | FileKind::Tiff => {
            ocr::recognise_image(&content).await.map(without_error)
        }
        FileKind::Calendar | FileKind::Unsupported => Err(ReadError::File(FileError::Unsupported)),
    };
    match result {
        Ok(file) => Ok(FileText {
            text: normalise_text(&file.text).trim().to_owned(),
            ..file
        }),
        Err(ReadError::File(error)) => Ok(error.into()),
        Err(ReadError::Server(error)) => Err(error),
    }
}

async fn read_word_document(content: Bytes) -> Result<String, ReadError> {
    let result = spawn_blocking(move || read_docx(&content))
        .await
        .context("DOCX reader panicked")?;
    result.map_err(|error| {
        ReadError::File(match error {
            DocxError::PasswordProtected => FileError::PasswordProtected,
            DocxError::Corrupt => FileError::Corrupt,
            DocxError::TooLarge => FileError::TooLarge,
        })
    })
}
