//! Prints the median time of `POST /ask` in a household of 200 sources, and again with 2,000.
//!
//! The letters of the shared cases arrive twice a day, over and over. Their questions alternate between the households.

#[allow(dead_code)]
#[path = "../tests/integration/ask/case.rs"]
mod case;
#[allow(dead_code, unused_imports)]
#[path = "../tests/integration/support/mod.rs"]
mod support;

use std::time::Instant;

use case::Case;
use chrono::TimeDelta;
use sea_orm::ConnectionTrait;
use serde_json::json;

const SOURCE_COUNTS: [usize; 2] = [200, 2000];
const LETTER_INTERVAL: TimeDelta = TimeDelta::hours(12);

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let lines = include_str!("../tests/fixtures/ask/shared.jsonl").lines();
    let cases: Vec<Case> = lines.map(serde_json::from_str).collect::<Result<_, _>>()?;
    let app =
        support::TestApp::start_with(|config| config.language_model.language_model_url = None)
            .await;

    let mut owners = Vec::new();
    for source_count in SOURCE_COUNTS {
        let owner = cases[0].create_household(&app).await;
        app.clock.advance(-LETTER_INTERVAL * source_count as i32);
        // Both households end with the same letters, so that only their older ones differ.
        let letters: Vec<_> = cases
            .iter()
            .flat_map(|case| &case.sources)
            .cycle()
            .take(source_count)
            .collect();
        for letter in letters.into_iter().rev() {
            letter.receive(&app, &owner).await;
            app.clock.advance(LETTER_INTERVAL);
        }
        owners.push(owner);
    }
    app.state.database.execute_unprepared("ANALYZE").await?;

    let mut durations = [Vec::new(), Vec::new()];
    for question in cases.iter().flat_map(|case| &case.questions) {
        for (owner, durations) in owners.iter().zip(&mut durations) {
            let start = Instant::now();
            question.ask(&app, owner).await;
            durations.push(start.elapsed());
        }
    }
    let [small_ms, large_ms] = durations.map(|mut durations| {
        durations.sort();
        durations[durations.len() / 2].as_secs_f64() * 1000.0
    });
    println!(
        "{}",
        json!({ "medianMsWith200Sources": small_ms, "medianMsWith2000Sources": large_ms, "ratio": large_ms / small_ms })
    );
    Ok(())
}
