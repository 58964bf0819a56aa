//! Prints the items of each case in a JSON Lines file, one case a line.

#[path = "../tests/extraction/case.rs"]
mod case;

use std::io::Write;
use std::path::PathBuf;

use anyhow::Context;
use serde_json::json;

fn main() -> anyhow::Result<()> {
    let path: PathBuf = std::env::args_os()
        .nth(1)
        .context("usage: evaluate_extraction FILE")?
        .into();
    let mut output = std::io::stdout().lock();
    for case in case::read_lines::<case::Case>(&path)? {
        writeln!(
            output,
            "{}",
            json!({ "id": case.id, "items": case.predict_items() })
        )?;
    }
    Ok(())
}
