//! Prints, as JSON Lines, the answer to each question of a file of Ask cases: `evaluate_ask FILE`.
//!
//! It runs the server on a temporary database, which it makes on the PostgreSQL at `DATABASE_URL`.

#[path = "../tests/integration/ask/case.rs"]
mod case;
#[allow(dead_code, unused_imports)]
#[path = "../tests/integration/support/mod.rs"]
mod support;

use anyhow::Context;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let path = std::env::args()
        .nth(1)
        .context("usage: evaluate_ask FILE")?;
    let text = std::fs::read_to_string(&path).with_context(|| format!("cannot read {path}"))?;
    let app =
        support::TestApp::start_with(|config| config.language_model.language_model_url = None)
            .await;
    for case in serde_json::Deserializer::from_str(&text).into_iter::<case::Case>() {
        let case = case.with_context(|| format!("{path} is not a file of Ask cases"))?;
        for prediction in case.predict_answers(&app).await {
            println!("{}", serde_json::to_string(&prediction)?);
        }
    }
    Ok(())
}
