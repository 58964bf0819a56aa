//! Reads and validates the multipart form of a snapped, typed or shared letter.

use axum::extract::multipart::{Field, MultipartError, MultipartRejection};
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use bookbag_mail_reader::{
    FileKind, ForwardedText, MAX_ATTACHMENT_BYTES, normalise_text, strip_forward_headers,
};
use percent_encoding::percent_decode_str;
use utoipa::ToSchema;
use uuid::Uuid;

use super::intake::{MAX_BODY_LENGTH, NewFile, NewSource};
use crate::entity::source::SourceKind;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::input::check_length;

/// The files, with room for the text and the form's own headers.
pub(super) const MAX_UPLOAD_BYTES: usize = MAX_ATTACHMENT_BYTES + 512 * 1024;
const MAX_FILE_COUNT: usize = 10;
/// Less recognised text than this means a blurred photo.
const MIN_PHOTO_TEXT_LENGTH: usize = 20;

#[derive(ToSchema)]
pub(super) struct SourceUpload {
    /// Made by the client, so that a retry stores nothing twice.
    id: Uuid,
    /// `photo` or `text`.
    kind: SourceKind,
    /// Without it, the server recognises the text of the images. It always reads a PDF.
    #[schema(required = false, max_length = 100_000)]
    text: String,
    /// JPEG, PNG, WebP or PDF, 10 MB in all.
    #[schema(required = false, rename = "file", value_type = Vec<String>, max_items = 10)]
    files: Vec<NewFile>,
}

impl<S: Send + Sync> FromRequest<S> for SourceUpload {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let mut form = Multipart::from_request(request, state).await?;
        let (mut id, mut kind, mut text, mut files) = (None, None, String::new(), Vec::new());
        while let Some(field) = form.next_field().await? {
            match field.name() {
                Some("id") => id = field.text().await?.parse().ok(),
                Some("kind") => kind = parse_kind(&field.text().await?),
                Some("text") => text = normalise_text(&field.text().await?).trim().to_owned(),
                Some("file") => add_file(&mut files, field).await?,
                _ => {}
            }
        }
        let upload = Self {
            id: id.ok_or_else(|| ApiError::invalid_input("id: expected a UUID"))?,
            kind: kind.ok_or_else(|| ApiError::invalid_input("kind: expected photo or text"))?,
            text: check_length(text, 0..=MAX_BODY_LENGTH)
                .map_err(|message| ApiError::invalid_input(format!("text: {message}")))?,
            files,
        };
        upload.check_text_length()?;
        Ok(upload)
    }
}

impl SourceUpload {
    fn check_text_length(&self) -> ApiResult<()> {
        let min_length = if self.kind == SourceKind::Photo {
            MIN_PHOTO_TEXT_LENGTH
        } else {
            1
        };
        let is_read_on_server = self.text.is_empty() && !self.files.is_empty();
        if is_read_on_server || self.text.chars().count() >= min_length {
            return Ok(());
        }
        Err(ApiError::new(
            ErrorCode::TextTooShort,
            format!("text: expected at least {min_length} characters"),
        ))
    }

    pub fn into_source(mut self) -> NewSource {
        for file in &mut self.files {
            file.needs_reading = self.text.is_empty() || file.kind == FileKind::Pdf;
        }
        let letter = match self.kind {
            // Pasted text may be a whole email.
            SourceKind::Text => strip_forward_headers(&self.text),
            _ => ForwardedText {
                text: self.text,
                ..ForwardedText::default()
            },
        };
        NewSource {
            id: self.id,
            kind: self.kind,
            sender_address: None,
            subject: letter.original_subject,
            body_text: letter.text,
            original_sender: letter.original_sender,
            original_date: letter.original_date,
            delivery_hash: None,
            files: self.files,
        }
    }
}

fn parse_kind(text: &str) -> Option<SourceKind> {
    match text {
        "photo" => Some(SourceKind::Photo),
        "text" => Some(SourceKind::Text),
        _ => None,
    }
}

async fn add_file(files: &mut Vec<NewFile>, field: Field<'_>) -> ApiResult<()> {
    // React Native percent-encodes a part's file name.
    let name = field
        .file_name()
        .map(|name| percent_decode_str(name).decode_utf8_lossy().into_owned());
    let content = Vec::from(field.bytes().await?);
    let byte_count = content.len() + files.iter().map(|file| file.content.len()).sum::<usize>();
    if files.len() == MAX_FILE_COUNT || byte_count > MAX_ATTACHMENT_BYTES {
        let message = format!(
            "file: expected at most {MAX_FILE_COUNT} files of {MAX_ATTACHMENT_BYTES} bytes in all"
        );
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    // No name is passed, so that only the content can make a file acceptable.
    let kind = FileKind::detect(&content, "");
    if !matches!(
        kind,
        FileKind::Jpeg | FileKind::Png | FileKind::Webp | FileKind::Pdf
    ) {
        return Err(ApiError::new(
            ErrorCode::UnsupportedFile,
            "file: expected JPEG, PNG, WebP or PDF",
        ));
    }
    files.push(NewFile {
        name,
        kind,
        content,
        needs_reading: true,
    });
    Ok(())
}

impl From<MultipartRejection> for ApiError {
    fn from(rejection: MultipartRejection) -> Self {
        Self::invalid_input(rejection.body_text())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::new(
                ErrorCode::PayloadTooLarge,
                format!("the form exceeds {MAX_UPLOAD_BYTES} bytes"),
            ),
            _ => Self::invalid_input(error.body_text()),
        }
    }
}
