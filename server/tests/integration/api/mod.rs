//! Tests that cover every operation in `openapi.json`.

mod access;
mod generated_requests;
mod generator;

use std::sync::LazyLock;

use reqwest::Method;
use serde_json::Value;

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../openapi.json")).unwrap());

struct Operation {
    /// For example "GET /items/{id}".
    name: String,
    method: Method,
    path: &'static str,
    definition: &'static Value,
}

fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, methods) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            let method: Method = method.to_uppercase().parse().unwrap();
            operations.push(Operation {
                name: format!("{method} {path}"),
                method,
                path,
                definition,
            });
        }
    }
    operations
}
