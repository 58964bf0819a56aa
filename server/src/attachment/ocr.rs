//! Recognises the text of a photographed or scanned page with tesseract.

use std::time::Duration;

use bookbag_mail_reader::count_pixels;

use super::ReadError;
use super::subprocess::Program;
use crate::entity::source_file::FileError;

const TESSERACT: Program = Program {
    name: "tesseract",
    timeout: Duration::from_secs(60),
    max_output_bytes: 1024 * 1024,
};
/// Admits a 50-megapixel phone photo, and bounds the memory that decoding takes.
const MAX_PIXEL_COUNT: usize = 52_000_000;

pub(super) async fn recognise_image(image: &[u8]) -> Result<String, ReadError> {
    match count_pixels(image) {
        None => Err(ReadError::File(FileError::Corrupt)),
        Some(count) if count > MAX_PIXEL_COUNT => Err(ReadError::File(FileError::TooLarge)),
        Some(_) => recognise_page(image).await,
    }
}

/// `--psm 1` also reads a page that lies on its side. Of a TIFF, only the first page is read.
pub(super) async fn recognise_page(image: &[u8]) -> Result<String, ReadError> {
    let arguments = [
        "stdin",
        "stdout",
        "-l",
        "eng",
        "--psm",
        "1",
        "-c",
        "tessedit_page_number=0",
    ];
    let output = TESSERACT.run(&arguments, image).await?;
    Ok(String::from_utf8_lossy(&output).into_owned())
}
