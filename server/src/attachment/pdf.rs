//! Reads a PDF's text with poppler, and passes its scanned pages to text recognition.

use std::time::Duration;

use super::subprocess::Program;
use super::{FileText, ReadError, ocr};
use crate::entity::source_file::FileError;

const PDFTOTEXT: Program = Program {
    name: "pdftotext",
    timeout: Duration::from_secs(20),
    max_output_bytes: 2 * 1024 * 1024,
};
const PDFTOPPM: Program = Program {
    name: "pdftoppm",
    timeout: Duration::from_secs(30),
    max_output_bytes: 10 * 1024 * 1024,
};

const MAX_PAGE_COUNT: usize = 30;
const MAX_SCANNED_PAGE_COUNT: usize = 10;
/// A page with less text than this is a scan, which may carry a scanner's stamp.
const MIN_PAGE_CHARACTERS: usize = 60;
/// The longer side of a rendered page: 250 dpi on A4.
const RENDER_PIXELS: &str = "2920";
/// `pdftotext -layout` separates columns with at least this gap.
const COLUMN_GAP: &str = "   ";
const MIN_PROSE_WORD_COUNT: usize = 5;
const MIN_PROSE_COLUMN_LINES: usize = 4;

pub(super) async fn read_pdf(pdf: &[u8]) -> Result<FileText, ReadError> {
    let mut pages = read_text_layer(pdf).await?;
    let mut error = (pages.len() > MAX_PAGE_COUNT).then_some(FileError::TooManyPages);
    pages.truncate(MAX_PAGE_COUNT);

    let scanned_pages = (1..)
        .zip(&mut pages)
        .filter(|(_, page)| count_characters(page) < MIN_PAGE_CHARACTERS);
    for (scanned_index, (page_number, page)) in scanned_pages.enumerate() {
        if scanned_index == MAX_SCANNED_PAGE_COUNT {
            error = Some(FileError::TooManyPages);
            break;
        }
        match recognise_pdf_page(pdf, page_number).await {
            // On a page that is just short, the text layer is the more exact.
            Ok(text) if count_characters(&text) > count_characters(page) * 3 / 2 => *page = text,
            Ok(_) => {}
            Err(ReadError::File(page_error)) => error = Some(page_error),
            Err(server_error) => return Err(server_error),
        }
    }
    Ok(FileText {
        text: pages.join("\n\n"),
        error,
    })
}

/// Keeps the layout, and so a table's rows, except on a page of prose in columns.
async fn read_text_layer(pdf: &[u8]) -> Result<Vec<String>, ReadError> {
    let mut pages = run_pdftotext(pdf, &["-layout"]).await?;
    if pages.iter().any(|page| has_prose_columns(page)) {
        for (page, reading_order_page) in pages.iter_mut().zip(run_pdftotext(pdf, &[]).await?) {
            if has_prose_columns(page) {
                *page = reading_order_page;
            }
        }
    }
    Ok(pages.iter().map(|page| collapse_gaps(page)).collect())
}

/// Reads one page past the cap, which shows whether there are more.
async fn run_pdftotext(pdf: &[u8], options: &[&str]) -> Result<Vec<String>, ReadError> {
    let last_page = (MAX_PAGE_COUNT + 1).to_string();
    let arguments = [options, &["-enc", "UTF-8", "-l", &last_page, "-", "-"]].concat();
    let output = PDFTOTEXT.run(&arguments, pdf).await?;
    Ok(String::from_utf8_lossy(&output)
        .split_terminator('\u{c}')
        .map(str::to_owned)
        .collect())
}

async fn recognise_pdf_page(pdf: &[u8], page_number: usize) -> Result<String, ReadError> {
    let page = page_number.to_string();
    let arguments = [
        "-f",
        &page,
        "-l",
        &page,
        "-gray",
        "-scale-to",
        RENDER_PIXELS,
        "-",
    ];
    ocr::recognise_page(&PDFTOPPM.run(&arguments, pdf).await?).await
}

fn split_columns(line: &str) -> impl Iterator<Item = &str> {
    line.split(COLUMN_GAP)
        .map(str::trim)
        .filter(|column| !column.is_empty())
}

/// Table rows start with a capital or a digit, whereas wrapped prose mostly starts in lower case.
fn has_prose_columns(page: &str) -> bool {
    let is_prose = |column: &&str| column.split(' ').count() >= MIN_PROSE_WORD_COUNT;
    let prose_lines = page.lines().filter(|line| {
        split_columns(line).filter(is_prose).count() >= 2
            && split_columns(line).any(|column| column.starts_with(char::is_lowercase))
    });
    prose_lines.count() >= MIN_PROSE_COLUMN_LINES
}

fn collapse_gaps(page: &str) -> String {
    let lines: Vec<String> = page
        .lines()
        .map(|line| split_columns(line).collect::<Vec<_>>().join(COLUMN_GAP))
        .collect();
    lines.join("\n").trim().to_owned()
}

fn count_characters(text: &str) -> usize {
    text.chars()
        .filter(|character| character.is_alphanumeric())
        .count()
}
