//! Tells a file's kind from its content, since clients often label files `application/octet-stream`.

use imagesize::ImageType;
use memchr::memmem;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum FileKind {
    Pdf,
    Docx,
    Calendar,
    Jpeg,
    Png,
    Webp,
    Gif,
    Tiff,
    Unsupported,
}

/// PDF and iCalendar readers accept a few bytes before the opening line.
const SIGNATURE_SEARCH_BYTES: usize = 1024;

impl FileKind {
    /// The extension of `name` decides only for content with no signature, so that a damaged
    /// "letter.pdf" is reported as corrupt and not as an unsupported kind.
    pub fn detect(content: &[u8], name: &str) -> Self {
        let start = &content[..content.len().min(SIGNATURE_SEARCH_BYTES)];
        match imagesize::image_type(content) {
            Ok(ImageType::Jpeg) => Self::Jpeg,
            Ok(ImageType::Png) => Self::Png,
            Ok(ImageType::Webp) => Self::Webp,
            Ok(ImageType::Gif) => Self::Gif,
            Ok(ImageType::Tiff) => Self::Tiff,
            _ if start.starts_with(b"PK")
                && memmem::find(content, b"word/document.xml").is_some() =>
            {
                Self::Docx
            }
            _ if memmem::find(start, b"%PDF-").is_some() => Self::Pdf,
            _ if memmem::find(start, b"BEGIN:VCALENDAR").is_some() => Self::Calendar,
            _ if has_extension(name, "pdf") => Self::Pdf,
            _ if has_extension(name, "docx") => Self::Docx,
            _ if has_extension(name, "ics") => Self::Calendar,
            _ => Self::Unsupported,
        }
    }

    pub fn get_content_type(self) -> &'static str {
        match self {
            Self::Pdf => "application/pdf",
            Self::Docx => "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
            Self::Calendar => "text/calendar",
            Self::Jpeg => "image/jpeg",
            Self::Png => "image/png",
            Self::Webp => "image/webp",
            Self::Gif => "image/gif",
            Self::Tiff => "image/tiff",
            Self::Unsupported => "application/octet-stream",
        }
    }
}

/// Reads width times height from an image's header, without decoding the image.
pub fn count_pixels(content: &[u8]) -> Option<usize> {
    let size = imagesize::blob_size(content).ok()?;
    Some(size.width.saturating_mul(size.height))
}

pub(crate) fn has_extension(name: &str, extension: &str) -> bool {
    name.rsplit_once('.')
        .is_some_and(|(_, actual)| actual.eq_ignore_ascii_case(extension))
}
