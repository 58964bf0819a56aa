//! Requests generated from the OpenAPI document, valid and invalid, never fail the server.

use bookbag_server::job::Queue;
use chrono::TimeDelta;
use reqwest::header::CONTENT_TYPE;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use sea_orm::ConnectionTrait;
use serde_json::{Value, json};
use url::form_urlencoded::byte_serialize;

use super::generator::Generator;
use super::{Operation, list_operations};
use crate::support::populated::{LETTER_IMAGE, PopulatedHousehold, TestWorld};
use crate::support::{Response, TestApp};

/// Above the server's limit, but short enough to be sent in full before the server refuses it.
const MAX_BODY_BYTES: usize = 70_000;
const CASES_PER_BODY: u64 = 120;
const CASES_PER_PARAMETER: u64 = 25;

/// These need a secret, a WebSocket, or a caller other than the owner. Every other operation must
/// succeed at least once, which shows that the requests get past validation.
const ALWAYS_REFUSED: [&str; 10] = [
    "DELETE /household/membership",
    "DELETE /me",
    "GET /live",
    "POST /auth/apple",
    "POST /auth/google",
    "POST /auth/refresh",
    "POST /auth/verify",
    "POST /billing/transactions",
    "POST /invites/accept",
    "POST /me/addresses/verify",
];

/// Set `REQUEST_SEED` to try other requests.
fn get_base_seed() -> u64 {
    std::env::var("REQUEST_SEED").map_or(0, |seed| seed.parse::<u64>().unwrap() << 32)
}

#[tokio::test]
async fn generated_requests_cause_no_server_error_and_no_failed_job() {
    let world = TestWorld::start().await;
    let operations = list_operations();
    let mut failures = Vec::new();
    for operation in &operations {
        let name = &operation.name;
        let household = world.create_household().await;
        let mut has_succeeded = false;
        for seed in (get_base_seed()..).take(count_cases(operation) as usize) {
            // Keeps the requests within the hourly rate limits.
            world.app.clock.advance(TimeDelta::minutes(10));
            if name == "POST /households" {
                household.owner.delete("/household").await;
            }
            let (request, description) = build_request(operation, &household, seed);
            let response = Response::receive(request).await;
            has_succeeded |= response.status < 300;
            if response.status >= 500 {
                failures.push(format!("{name}, seed {seed}: {description:.600}"));
            }
        }
        if !has_succeeded && !ALWAYS_REFUSED.contains(&name.as_str()) {
            failures.push(format!("{name}: no generated request succeeded"));
        }
        if count_failed_jobs(&world.app).await > 0 {
            failures.push(format!("{name}: a job failed"));
        }
        for path in list_failing_reads(&operations, &household).await {
            failures.push(format!("{name}: GET {path} fails on what it stored"));
        }
    }
    assert!(failures.is_empty(), "{failures:#?}");
}

fn count_cases(operation: &Operation) -> u64 {
    let parameter_count = operation.definition["parameters"]
        .as_array()
        .map_or(0, Vec::len);
    let has_body = operation.definition["requestBody"].is_object();
    1 + parameter_count as u64 * CASES_PER_PARAMETER + u64::from(has_body) * CASES_PER_BODY
}

/// Runs the queued jobs, and removes the retries of those that failed.
async fn count_failed_jobs(app: &TestApp) -> u64 {
    let database = &app.state.database;
    // A generated feed URL may name any host, so it must never be fetched.
    let sql = format!(
        "DELETE FROM apalis.jobs WHERE job_type = '{}'",
        Queue::Feeds.get_name()
    );
    database.execute_unprepared(&sql).await.unwrap();
    app.run_jobs().await;
    database
        .execute_unprepared("DELETE FROM apalis.jobs")
        .await
        .unwrap()
        .rows_affected()
}

async fn list_failing_reads(
    operations: &[Operation],
    household: &PopulatedHousehold,
) -> Vec<&'static str> {
    let mut paths = Vec::new();
    for operation in operations
        .iter()
        .filter(|operation| operation.method == Method::GET)
    {
        if household
            .owner
            .get(&household.fill_path(operation.path))
            .await
            .status
            >= 500
        {
            paths.push(operation.path);
        }
    }
    paths
}

/// Returns the request and its description.
fn build_request(
    operation: &Operation,
    household: &PopulatedHousehold,
    seed: u64,
) -> (RequestBuilder, String) {
    let mut generator = Generator::new(seed, household);
    let path = build_path(operation, household, &mut generator);
    let request = household
        .owner
        .build_request(operation.method.clone(), &path);
    let content = &operation.definition["requestBody"]["content"];
    if let Some(media) = content.get("application/json") {
        let json = generator.generate_value(&media["schema"], "").to_string();
        let description = format!("{path} {json}");
        let mut body = json.into_bytes();
        body.truncate(MAX_BODY_BYTES);
        (
            request.header(CONTENT_TYPE, "application/json").body(body),
            description,
        )
    } else if let Some(media) = content.get("multipart/form-data") {
        let fields = generator.generate_value(&media["schema"], "");
        (
            request.multipart(build_form(&fields, &mut generator)),
            format!("{path} {fields}"),
        )
    } else {
        (request, path)
    }
}

fn build_path(
    operation: &Operation,
    household: &PopulatedHousehold,
    generator: &mut Generator,
) -> String {
    let encode = |text: &str| byte_serialize(text.as_bytes()).collect::<String>();
    let (mut template, mut query) = (operation.path.to_owned(), String::new());
    for parameter in operation.definition["parameters"]
        .as_array()
        .into_iter()
        .flatten()
    {
        let name = parameter["name"].as_str().unwrap();
        if parameter["in"] == "query" {
            let value = generator.generate_value(&parameter["schema"], name);
            if generator.should_include(parameter["required"] == true) {
                query += &format!("{name}={}&", encode(&format_value(&value)));
            }
        } else if generator.is_edge_case() {
            let text = generator.generate_edge_text(&json!({}));
            template = template.replace(&format!("{{{name}}}"), &encode(&format!("{text:.1000}")));
        }
    }
    format!("{}?{query:.30000}", household.fill_path(&template))
}

/// Each element of an array is the name of a file, whose content is damaged or not an image.
fn build_form(fields: &Value, generator: &mut Generator) -> Form {
    let mut form = Form::new();
    for (name, value) in fields.as_object().into_iter().flatten() {
        let Some(file_names) = value.as_array() else {
            form = form.text(name.clone(), format_value(value));
            continue;
        };
        for file_name in file_names.iter().take(11) {
            let content = generator.choose(&[&LETTER_IMAGE[..100], b"%PDF-1.7", b"\0", b""]);
            form = form.part(
                name.clone(),
                Part::bytes(content).file_name(format_value(file_name)),
            );
        }
    }
    form
}

fn format_value(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
