//! Helpers for JSON bodies.

use serde_json::Value;

/// `base` with the fields of `overrides`.
pub fn merge_fields(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

/// `{collection}/{resource.id}`.
pub fn build_path(collection: &str, resource: &Value) -> String {
    format!("{collection}/{}", resource["id"].as_str().unwrap())
}

/// One field of each element of `array`.
pub fn collect_field(array: &Value, field_name: &str) -> Vec<Value> {
    array
        .as_array()
        .unwrap()
        .iter()
        .map(|element| element[field_name].clone())
        .collect()
}
