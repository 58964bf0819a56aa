//! One MIME part, parsed a level at a time.
//!
//! mail-parser has no depth limit and copies the whole message for each nested one, so it is given
//! only headers, and the caller decides how deep to go.

use std::borrow::Cow;
use std::sync::LazyLock;

use mail_parser::decoders::base64::base64_decode;
use mail_parser::decoders::charsets::map::charset_decoder;
use mail_parser::{Message, MessageParser, MimeHeaders};
use memchr::memmem;
use regex::bytes::{Captures, Regex};

static QUOTED_PRINTABLE_ESCAPE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"=(?:(?<hex>[0-9A-Fa-f]{2})|[ \t]*(?:\r?\n|$))")
        .expect("QUOTED_PRINTABLE_ESCAPE is a valid pattern")
});

pub(crate) struct MimePart<'a> {
    pub headers: Message<'a>,
    pub body: &'a [u8],
}

impl<'a> MimePart<'a> {
    pub fn parse(raw: &'a [u8]) -> Self {
        let header_length: usize = raw
            .split_inclusive(|byte| *byte == b'\n')
            .take_while(|line| !strip_line_ending(line).is_empty())
            .map(<[u8]>::len)
            .sum();
        let rest = &raw[header_length..];
        let rest = rest.strip_prefix(b"\r").unwrap_or(rest);
        let body = rest.strip_prefix(b"\n").unwrap_or(rest);
        let headers = MessageParser::new().parse_headers(&raw[..raw.len() - body.len()]);
        Self {
            headers: headers.unwrap_or_default(),
            body,
        }
    }

    fn get_mime_headers(&self) -> Option<&impl MimeHeaders<'a>> {
        self.headers.parts.first()
    }

    /// The lower-case type and subtype.
    pub fn get_media_type(&self) -> (&str, &str) {
        match self.get_mime_headers().and_then(|part| part.content_type()) {
            Some(media_type) => (media_type.ctype(), media_type.subtype().unwrap_or("")),
            None => ("text", "plain"),
        }
    }

    pub fn get_parameter(&self, name: &str) -> Option<&str> {
        self.get_mime_headers()?.content_type()?.attribute(name)
    }

    pub fn has_parameter(&self, name: &str, value: &str) -> bool {
        self.get_parameter(name)
            .is_some_and(|actual| actual.eq_ignore_ascii_case(value))
    }

    pub fn get_file_name(&self) -> Option<&str> {
        self.get_mime_headers()?.attachment_name()
    }

    /// Whether the part is shown within the body. Gmail forwards a logo as an attachment that
    /// keeps its Content-ID.
    pub fn is_embedded(&self) -> bool {
        self.get_mime_headers().is_none_or(|part| {
            part.content_id().is_some()
                || part
                    .content_disposition()
                    .is_none_or(|disposition| !disposition.is_attachment())
        })
    }

    /// The body without its transfer encoding.
    pub fn decode_bytes(&self) -> Cow<'a, [u8]> {
        let encoding = self
            .get_mime_headers()
            .and_then(|part| part.content_transfer_encoding());
        let decoded = match encoding.map(str::to_ascii_lowercase).as_deref() {
            Some("base64") => base64_decode(self.body),
            Some("quoted-printable") => Some(decode_quoted_printable(self.body)),
            _ => None,
        };
        decoded.map_or(Cow::Borrowed(self.body), Cow::Owned)
    }

    /// The body of a `text/*` part, converted from its declared charset.
    pub fn decode_text(&self) -> String {
        let bytes = self.decode_bytes();
        match self
            .get_parameter("charset")
            .and_then(|charset| charset_decoder(charset.as_bytes()))
        {
            Some(decode) => decode(&bytes),
            None => String::from_utf8_lossy(&bytes).into_owned(),
        }
    }

    /// The raw children of a multipart, up to `max_count`. The closing delimiter may be missing.
    pub fn split_children(&self, max_count: usize) -> Vec<&'a [u8]> {
        let Some(boundary) = self.get_parameter("boundary") else {
            return Vec::new();
        };
        let delimiter = format!("--{boundary}");
        let mut children = Vec::new();
        let mut child_start = None;
        for offset in memmem::find_iter(self.body, &delimiter) {
            let (before, rest) = (&self.body[..offset], &self.body[offset + delimiter.len()..]);
            if !before.is_empty() && !before.ends_with(b"\n") {
                continue;
            }
            let line_length = memchr::memchr(b'\n', rest).map_or(rest.len(), |index| index + 1);
            let suffix = rest[..line_length].trim_ascii();
            if !matches!(suffix, b"" | b"--") {
                continue;
            }
            if let Some(start) = child_start {
                children.push(strip_line_ending(before.get(start..).unwrap_or_default()));
            }
            if suffix == b"--" || children.len() == max_count {
                return children;
            }
            child_start = Some(offset + delimiter.len() + line_length);
        }
        children.extend(child_start.map(|start| &self.body[start..]));
        children
    }
}

fn strip_line_ending(bytes: &[u8]) -> &[u8] {
    let bytes = bytes.strip_suffix(b"\n").unwrap_or(bytes);
    bytes.strip_suffix(b"\r").unwrap_or(bytes)
}

/// Leaves a stray `=` or an 8-bit byte as it is. mail-parser gives up on the whole part instead.
fn decode_quoted_printable(body: &[u8]) -> Vec<u8> {
    let decode_escape = |captures: &Captures| {
        let hex = str::from_utf8(captures.name("hex")?.as_bytes()).ok()?;
        u8::from_str_radix(hex, 16).ok()
    };
    QUOTED_PRINTABLE_ESCAPE
        .replace_all(body, |captures: &Captures| {
            Vec::from_iter(decode_escape(captures))
        })
        .into_owned()
}
