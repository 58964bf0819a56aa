//! Reads all the files of one source, within one time budget.

use std::time::Duration;

use bookbag_calendar_feed::{DateWindow, Occurrence, parse_feed};
use bookbag_mail_reader::FileKind;
use chrono::NaiveDate;
use chrono_tz::Tz;
use tokio::task::spawn_blocking;
use tokio::time::{Instant, timeout_at};

use crate::attachment::read_file_text;
use crate::entity::source_file::{self, FileError};
use crate::file_store::load_file;
use crate::state::App;

/// Shorter than the job's own timeout, so that slow files fail alone and the letter is processed.
const READING_BUDGET: Duration = Duration::from_secs(240);

#[derive(Default)]
pub(super) struct FileContents {
    /// The files that were read, each with its `error`.
    pub files: Vec<source_file::Model>,
    pub texts: Vec<String>,
    pub occurrences: Vec<Occurrence>,
}

pub(super) async fn read_files(
    app: &App,
    files: Vec<source_file::Model>,
    received_date: NaiveDate,
    time_zone: Tz,
) -> anyhow::Result<FileContents> {
    let deadline = Instant::now() + READING_BUDGET;
    let mut contents = FileContents::default();
    for mut file in files {
        let content = load_file(app, file.id).await?;
        file.error = match FileKind::detect(&content, &file.name) {
            FileKind::Calendar => {
                let window = DateWindow::starting_on(received_date);
                match spawn_blocking(move || parse_feed(&content, time_zone, window)).await? {
                    Ok(feed) => {
                        contents.occurrences.extend(feed.occurrences);
                        None
                    }
                    Err(_) => Some(FileError::Corrupt),
                }
            }
            kind => match timeout_at(deadline, read_file_text(kind, content)).await {
                Ok(result) => {
                    let file_text = result?;
                    contents.texts.push(file_text.text);
                    file_text.error
                }
                Err(_) => Some(FileError::TimedOut),
            },
        };
        contents.files.push(file);
    }
    Ok(contents)
}
