//! Prints one JSON line for each `.ics` file in a directory: `evaluate_feed DIRECTORY`.

use std::{env, fs};

use anyhow::Context;
use bookbag_calendar_feed::{DateWindow, Occurrence, parse_feed};
use chrono_tz::Europe::London;
use serde_json::{Value, json};

const FIRST_DATE: &str = "2026-09-01";

fn main() -> anyhow::Result<()> {
    let directory = (env::args().nth(1)).context("usage: evaluate_feed DIRECTORY")?;
    let window = DateWindow::starting_on(FIRST_DATE.parse()?);
    let mut paths = fs::read_dir(&directory)
        .with_context(|| format!("cannot read directory {directory}"))?
        .map(|entry| Ok(entry?.path()))
        .collect::<anyhow::Result<Vec<_>>>()?;
    paths.retain(|path| path.extension().is_some_and(|extension| extension == "ics"));
    paths.sort();
    for path in paths {
        let result = parse_feed(&fs::read(&path)?, London, window);
        let occurrences = result.iter().flat_map(|feed| &feed.occurrences);
        let line = json!({
            "id": path.file_name().map(|name| name.to_string_lossy()),
            "error": result.is_err(),
            "items": occurrences.map(format_item).collect::<Vec<_>>(),
        });
        println!("{line}");
    }
    Ok(())
}

fn format_item(occurrence: &Occurrence) -> Value {
    json!({
        "title": occurrence.title,
        "date": occurrence.date,
        "endDate": occurrence.end_date,
        "startTime": occurrence.start_time.map(|time| time.format("%H:%M").to_string()),
        "state": if occurrence.is_cancelled { "cancelled" } else { "confirmed" },
        "notes": occurrence.notes,
    })
}
