//! Reading Word documents.

use std::io::{Cursor, Write};

use bookbag_mail_reader::{DocxError, read_docx};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

fn build_docx(body: &str) -> Vec<u8> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file("word/document.xml", SimpleFileOptions::default())
        .unwrap();
    archive
        .write_all(format!("<w:document><w:body>{body}</w:body></w:document>").as_bytes())
        .unwrap();
    archive.finish().unwrap().into_inner()
}

#[test]
fn joins_runs_and_resolves_entities() {
    let docx = build_docx(
        "<w:p><w:r><w:t>Q&amp;A 2</w:t></w:r><w:r><w:t>3 Nov, &#163;5</w:t></w:r></w:p>",
    );

    assert_eq!(read_docx(&docx).unwrap(), "Q&A 23 Nov, £5");
}

#[test]
fn keeps_each_table_row_on_one_line() {
    let build_cell = |text| format!("<w:tc><w:p><w:r><w:t>{text}</w:t></w:r></w:p></w:tc>");
    let docx = build_docx(&format!(
        "<w:tbl><w:tr>{}{}</w:tr></w:tbl>",
        build_cell("5 Dec"),
        build_cell("Fair")
    ));

    assert_eq!(read_docx(&docx).unwrap(), "5 Dec | Fair");
}

#[test]
fn omits_deleted_and_struck_text() {
    let docx = build_docx(
        "<w:p><w:del><w:r><w:delText>2 May</w:delText></w:r></w:del><w:r><w:rPr><w:strike/></w:rPr><w:t>3 May</w:t></w:r><w:r><w:t>4 May</w:t></w:r></w:p>",
    );

    assert_eq!(read_docx(&docx).unwrap(), "4 May");
}

#[test]
fn reports_a_truncated_archive_as_corrupt() {
    assert_eq!(
        read_docx(&build_docx("<w:p/>")[..40]),
        Err(DocxError::Corrupt)
    );
}

#[test]
fn refuses_a_document_that_inflates_past_the_limit() {
    let docx = build_docx(&" ".repeat(21 * 1024 * 1024));

    assert_eq!(read_docx(&docx), Err(DocxError::TooLarge));
}
