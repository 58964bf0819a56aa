//! Walks a message's MIME tree, collecting the letter's text and its attachments.

use chrono::NaiveDate;
use mail_parser::Message;

use crate::file_kind::{FileKind, count_pixels, has_extension};
use crate::forward::{ForwardedText, is_forward_subject, strip_forward_headers_with_subject};
use crate::html::convert_html;
use crate::mime_part::MimePart;
use crate::plain_text::{normalise_text, remove_image_placeholders, unwrap_flowed};

/// The total decoded size of a message's attachments.
pub const MAX_ATTACHMENT_BYTES: usize = 10 * 1024 * 1024;
const MAX_MIME_DEPTH: usize = 20;
const MAX_PART_COUNT: usize = 200;
/// An embedded image with fewer pixels (about 450 by 450) is a logo, not a page of a letter.
const MIN_EMBEDDED_PAGE_PIXELS: usize = 200_000;

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Mail {
    pub subject: Option<String>,
    /// The `From` value, display name included.
    pub sender: Option<String>,
    /// The `Date` header's date, in the sender's time zone.
    pub date: Option<NaiveDate>,
    pub letter: ForwardedText,
    pub attachments: Vec<Attachment>,
}

impl Mail {
    /// For a message that was passed on unchanged, whose own headers are the school's.
    pub fn take_origin_from_headers(&mut self) {
        if self.letter.original_sender.is_none()
            || !self.subject.as_deref().is_some_and(is_forward_subject)
        {
            self.letter.original_sender = self.sender.take();
            self.letter.original_date = self.date.take();
        }
    }
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Attachment {
    pub name: Option<String>,
    pub kind: FileKind,
    pub content: Vec<u8>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum MailError {
    #[error("attachments exceed {MAX_ATTACHMENT_BYTES} bytes")]
    AttachmentsTooLarge,
    #[error("MIME structure exceeds {MAX_MIME_DEPTH} levels or {MAX_PART_COUNT} parts")]
    TooComplex,
}

pub fn read_mail(raw_message: &[u8]) -> Result<Mail, MailError> {
    let mut reader = Reader::default();
    let mail = reader.read_message(raw_message, 0)?;
    Ok(Mail {
        attachments: reader.attachments,
        ..mail
    })
}

#[derive(Default)]
struct Reader {
    attachments: Vec<Attachment>,
    attachment_byte_count: usize,
    part_count: usize,
}

impl Reader {
    fn read_message(&mut self, raw_message: &[u8], depth: usize) -> Result<Mail, MailError> {
        let root = MimePart::parse(raw_message);
        let mut enclosed_mails = Vec::new();
        let body = normalise_text(&self.read_part(&root, depth, &mut enclosed_mails)?);
        let mut mail = read_headers(&root.headers);
        mail.letter = strip_forward_headers_with_subject(&body, mail.subject.as_deref());
        for enclosed_mail in enclosed_mails {
            append_enclosed_mail(&mut mail.letter, enclosed_mail);
        }
        Ok(mail)
    }

    /// Returns the part's text. Its files go to `self` and its messages to `enclosed_mails`.
    fn read_part(
        &mut self,
        part: &MimePart,
        depth: usize,
        enclosed_mails: &mut Vec<Mail>,
    ) -> Result<String, MailError> {
        self.part_count += 1;
        if depth > MAX_MIME_DEPTH || self.part_count > MAX_PART_COUNT {
            return Err(MailError::TooComplex);
        }
        let name = part.get_file_name().unwrap_or_default();
        let is_named_file = ["pdf", "docx", "ics"]
            .iter()
            .any(|extension| has_extension(name, extension));
        match part.get_media_type() {
            ("multipart", _) => return self.read_multipart(part, depth, enclosed_mails),
            media_type if is_message(media_type, name) => {
                enclosed_mails.push(self.read_message(&part.decode_bytes(), depth + 1)?);
            }
            ("text", "html") => return Ok(convert_html(&part.decode_text())),
            ("text", "plain") if !is_named_file => return Ok(read_plain_text(part)),
            ("application", "pkcs7-signature" | "x-pkcs7-signature" | "pgp-signature")
            | ("text", "x-amp-html" | "watch-html") => {}
            _ => self.add_attachment(part)?,
        }
        Ok(String::new())
    }

    fn read_multipart(
        &mut self,
        part: &MimePart,
        depth: usize,
        enclosed_mails: &mut Vec<Mail>,
    ) -> Result<String, MailError> {
        let children = part.split_children(MAX_PART_COUNT);
        if children.is_empty() {
            return Ok(part.decode_text());
        }
        let mut texts = Vec::new();
        for child in children {
            texts.push(self.read_part(&MimePart::parse(child), depth + 1, enclosed_mails)?);
        }
        texts.retain(|text| !text.trim().is_empty());
        Ok(match part.get_media_type() {
            // The last alternative is the richest: it keeps the table rows and line breaks.
            (_, "alternative") => texts.pop().unwrap_or_default(),
            _ => texts.join("\n\n"),
        })
    }

    fn add_attachment(&mut self, part: &MimePart) -> Result<(), MailError> {
        let content = part.decode_bytes();
        let is_logo = part.is_embedded()
            && count_pixels(&content).is_some_and(|count| count < MIN_EMBEDDED_PAGE_PIXELS);
        if is_logo {
            return Ok(());
        }
        let name = part.get_file_name().map(normalise_text);
        // An invitation arrives twice: as an alternative to the body and as a named file.
        if let Some(copy) = self
            .attachments
            .iter_mut()
            .find(|other| other.content.trim_ascii() == content.trim_ascii())
        {
            copy.name = copy.name.take().or(name);
            return Ok(());
        }
        self.attachment_byte_count += content.len();
        if self.attachment_byte_count > MAX_ATTACHMENT_BYTES {
            return Err(MailError::AttachmentsTooLarge);
        }
        self.attachments.push(Attachment {
            kind: FileKind::detect(&content, name.as_deref().unwrap_or_default()),
            name,
            content: content.into_owned(),
        });
        Ok(())
    }
}

fn is_message(media_type: (&str, &str), file_name: &str) -> bool {
    matches!(media_type, ("message", "rfc822" | "global")) || has_extension(file_name, "eml")
}

fn read_plain_text(part: &MimePart) -> String {
    let mut text = part.decode_text();
    if part.has_parameter("format", "flowed") {
        text = unwrap_flowed(&text, part.has_parameter("delsp", "yes"));
    }
    remove_image_placeholders(&text).into_owned()
}

fn read_headers(headers: &Message) -> Mail {
    let headers = Some(headers).filter(|headers| !headers.parts.is_empty());
    let sender = headers.and_then(|headers| {
        let mailbox = headers.from()?.first()?;
        let address = mailbox.address()?;
        Some(match mailbox.name() {
            Some(name) => format!("{name} <{address}>"),
            None => address.to_owned(),
        })
    });
    Mail {
        subject: headers.and_then(Message::subject).map(normalise_text),
        sender: sender.as_deref().map(normalise_text),
        date: headers.and_then(Message::date).and_then(|date| {
            NaiveDate::from_ymd_opt(date.year.into(), date.month.into(), date.day.into())
        }),
        letter: ForwardedText::default(),
        attachments: Vec::new(),
    }
}

/// Adds a message that was forwarded as an attachment.
fn append_enclosed_mail(letter: &mut ForwardedText, mail: Mail) {
    // Only one subject fits in `original_subject`, so each further one becomes a heading.
    let heading = mail
        .subject
        .clone()
        .filter(|_| letter.original_sender.is_some());
    for text in heading.iter().chain([&mail.letter.text]) {
        if !letter.text.is_empty() && !text.is_empty() {
            letter.text.push_str("\n\n");
        }
        letter.text.push_str(text);
    }
    letter.record_origin(mail.sender, mail.subject, mail.date);
    letter.record_origin(
        mail.letter.original_sender,
        mail.letter.original_subject,
        mail.letter.original_date,
    );
}
