//! Reads the text of a Word document.

use std::io::{BufReader, Cursor, Read};

use memchr::memmem;
use quick_xml::Reader;
use quick_xml::escape::unescape;
use quick_xml::events::{BytesStart, Event};
use zip::ZipArchive;

use crate::text_builder::TextBuilder;

/// Bounds the work on a small archive that inflates enormously.
const MAX_DOCUMENT_XML_BYTES: u64 = 20 * 1024 * 1024;

#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum DocxError {
    #[error("the document is encrypted")]
    PasswordProtected,
    #[error("the file is not a valid DOCX archive")]
    Corrupt,
    #[error("word/document.xml exceeds {MAX_DOCUMENT_XML_BYTES} bytes")]
    TooLarge,
}

pub fn read_docx(content: &[u8]) -> Result<String, DocxError> {
    if is_encrypted_package(content) {
        return Err(DocxError::PasswordProtected);
    }
    let mut archive = ZipArchive::new(Cursor::new(content)).map_err(|_| DocxError::Corrupt)?;
    let document = archive
        .by_name("word/document.xml")
        .map_err(|_| DocxError::Corrupt)?;
    if document.size() > MAX_DOCUMENT_XML_BYTES {
        return Err(DocxError::TooLarge);
    }
    convert_document(document.take(MAX_DOCUMENT_XML_BYTES)).map_err(|_| DocxError::Corrupt)
}

/// Word saves a document with a password as an OLE file with a stream of this UTF-16 name.
fn is_encrypted_package(content: &[u8]) -> bool {
    let stream_name: Vec<u8> = "EncryptedPackage"
        .encode_utf16()
        .flat_map(u16::to_le_bytes)
        .collect();
    content.starts_with(b"\xD0\xCF\x11\xE0") && memmem::find(content, &stream_name).is_some()
}

fn convert_document(xml: impl Read) -> quick_xml::Result<String> {
    let mut reader = Reader::from_reader(BufReader::new(xml));
    let mut builder = TextBuilder::default();
    let mut buffer = Vec::new();
    let mut is_in_text = false;
    let mut is_run_struck = false;
    loop {
        match reader.read_event_into(&mut buffer)? {
            Event::Start(element) => match element.local_name().as_ref() {
                b"r" => is_run_struck = false,
                b"t" => is_in_text = !is_run_struck,
                b"tbl" => builder.start_table(),
                // A second copy of a text box, for older versions of Word.
                b"Fallback" => {
                    reader.read_to_end_into(element.name(), &mut Vec::new())?;
                }
                _ => {}
            },
            Event::Empty(element) => match element.local_name().as_ref() {
                b"p" | b"br" | b"cr" => builder.break_line(),
                b"tab" => builder.push_text(" "),
                b"noBreakHyphen" => builder.push_text("-"),
                b"strike" | b"dstrike" => is_run_struck = is_switched_on(&element),
                _ => {}
            },
            Event::End(element) => match element.local_name().as_ref() {
                b"t" => is_in_text = false,
                b"p" => builder.break_line(),
                b"tc" => builder.end_cell(),
                b"tr" => builder.end_row(),
                b"tbl" => builder.end_table(),
                _ => {}
            },
            Event::Text(text) if is_in_text => builder.push_text(&text.decode()?),
            Event::GeneralRef(name) if is_in_text => {
                builder.push_text(&unescape(&format!("&{};", name.decode()?))?);
            }
            Event::Eof => return Ok(builder.finish()),
            _ => {}
        }
        buffer.clear();
    }
}

fn is_switched_on(property: &BytesStart) -> bool {
    !property
        .attributes()
        .flatten()
        .any(|attribute| matches!(&*attribute.value, b"0" | b"false" | b"off"))
}
