//! Reads the letter and its attachments from a forwarded email. No IO and no clock.

mod docx;
mod file_kind;
mod forward;
mod html;
mod identity;
mod mail;
mod mime_part;
mod plain_text;
mod text_builder;

pub use docx::{DocxError, read_docx};
pub use file_kind::{FileKind, count_pixels};
pub use forward::{ForwardedText, strip_forward_headers};
pub use identity::{MailIdentity, read_identity};
pub use mail::{Attachment, MAX_ATTACHMENT_BYTES, Mail, MailError, read_mail};
pub use plain_text::normalise_text;
