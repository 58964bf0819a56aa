//! Measures extraction on one thread over the cases of a JSON Lines file, and prints one JSON line.

#[expect(dead_code, reason = "the benchmark needs no predictions")]
#[path = "../tests/extraction/case.rs"]
mod case;

use std::hint::black_box;
use std::path::PathBuf;
use std::time::{Duration, Instant};

use anyhow::{Context, ensure};
use bookbag_extraction::extract_items;
use bookbag_mail_reader::strip_forward_headers;
use serde_json::json;

use case::Case;

/// The allocator of the server.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

const MEASURING_TIME: Duration = Duration::from_secs(1);

fn main() -> anyhow::Result<()> {
    let path: PathBuf = std::env::args_os()
        .nth(1)
        .context("usage: benchmark_extraction FILE")?
        .into();
    let cases: Vec<Case> = case::read_lines(&path)?;
    ensure!(!cases.is_empty(), "{} has no cases", path.display());
    let [once, ten_times, hundred_times] =
        [1, 10, 100].map(|factor| measure_microseconds(&cases, factor));
    let report = json!({
        "lettersPerSecond": (1e6 / once).round(),
        "microsecondsByLengthFactor": { "1": once.round(), "10": ten_times.round(), "100": hundred_times.round() },
    });
    println!("{report}");
    Ok(())
}

/// Returns the mean time per letter in the median pass, with each body repeated `length_factor` times.
fn measure_microseconds(cases: &[Case], length_factor: usize) -> f64 {
    let prepare = |case: &Case| {
        let mut body = strip_forward_headers(&case.body_text);
        body.text = vec![body.text; length_factor].join("\n\n");
        (body, case.build_household())
    };
    let inputs: Vec<_> = cases.iter().map(prepare).collect();
    let run_pass = || {
        let start = Instant::now();
        for (case, (body, household)) in cases.iter().zip(&inputs) {
            black_box(extract_items(
                black_box(&case.build_letter(body)),
                household,
            ));
        }
        start.elapsed()
    };
    run_pass();
    let mut durations = Vec::new();
    while durations.iter().sum::<Duration>() < MEASURING_TIME {
        durations.push(run_pass());
    }
    durations.sort();
    durations[durations.len() / 2].as_secs_f64() * 1e6 / cases.len() as f64
}
