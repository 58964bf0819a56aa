//! Sends each `.eml` file of a directory through the SMTP listener and the jobs, on a temporary
//! database, and prints its text and items as JSON Lines.

#[allow(
    dead_code,
    unused_imports,
    reason = "this uses part of the tests' support"
)]
#[path = "../tests/integration/support/mod.rs"]
mod support;

use std::fs;
use std::path::PathBuf;

use anyhow::Context;
use clap::Parser;
use support::mail_case::{evaluate_mail_case, load_mail_cases};

#[derive(Parser)]
struct Arguments {
    /// Holds the messages, and an `expected.json` with each one's `envelopeFrom` and `envelopeTo`.
    directory: PathBuf,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Arguments { directory } = Arguments::parse();
    for (file_name, case) in load_mail_cases(&directory)? {
        let path = directory.join(&file_name);
        let message = fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
        let mut result = evaluate_mail_case(&case, &message).await;
        result["id"] = file_name.into();
        println!("{result}");
    }
    Ok(())
}
