//! Runs one mail fixture end to end, for its test and for the `evaluate_mail` example.

use std::fs;
use std::path::Path;

use anyhow::Context;
use chrono::{DateTime, Utc};
use chrono_tz::Europe::London;
use serde_json::{Map, Value, json};

use super::{TestApp, build_new_household};

/// The cases of `expected.json` in `directory`, by file name.
pub fn load_mail_cases(directory: &Path) -> anyhow::Result<Map<String, Value>> {
    let path = directory.join("expected.json");
    let json = fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
    Ok(serde_json::from_slice(&json)?)
}

/// Returns `{ accepted, text, items }`. Of `case`, only the envelope is read.
///
/// The household is sam@example.com's, at h-testhome@inbound.example, with Amy in Year 3. SPF
/// passes for the envelope sender.
pub async fn evaluate_mail_case(case: &Value, message: &[u8]) -> Value {
    let app = TestApp::start().await;
    let owner = app.sign_in("sam@example.com").await;
    let mut household = build_new_household();
    household["children"].as_array_mut().unwrap().truncate(1);
    owner.post("/households", household).await.expect_success();
    app.execute_sql("UPDATE household SET inbound_alias = 'testhome'")
        .await;
    let [envelope_from, envelope_to] =
        ["envelopeFrom", "envelopeTo"].map(|key| case[key].as_str().unwrap());
    if let Some((_, domain)) = envelope_from.rsplit_once('@') {
        app.dns.authorise_loopback(&domain.to_lowercase());
    }

    app.send_mail(envelope_from, envelope_to, message).await;
    app.run_jobs().await;

    if owner.list_sources().await.is_empty() {
        return json!({ "accepted": false, "text": "", "items": [] });
    }
    let source = owner.get_newest_source().await;
    let items = source["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|link| &link["item"]);
    let items: Vec<Value> = items
        .filter(|item| item["state"] != "cancelled")
        .map(summarise_item)
        .collect();
    json!({ "accepted": true, "text": source["bodyText"], "items": items })
}

/// `{ type, date, startTime }` in local time.
fn summarise_item(item: &Value) -> Value {
    let instant = item["startAt"].as_str().or(item["dueAt"].as_str());
    let local = instant.map(|instant| {
        instant
            .parse::<DateTime<Utc>>()
            .unwrap()
            .with_timezone(&London)
    });
    let start_time = local
        .filter(|_| item["allDay"] == false)
        .map(|local| local.format("%H:%M").to_string());
    json!({ "type": item["type"], "date": local.map(|local| local.date_naive()), "startTime": start_time })
}
