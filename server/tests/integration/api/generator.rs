//! Generates valid and invalid JSON values from OpenAPI schemas.

use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{Rng, SeedableRng};
use serde_json::{Map, Value, json};
use uuid::Uuid;

use super::DOCUMENT;
use crate::support::populated::PopulatedHousehold;

const TEXTS: &[&str] = &[
    "Oak",
    "Year 3",
    "Trip on 13 November, £5",
    "When is the trip?",
    "29 February 9999 at 25:61",
    "",
    " ",
    "\0",
    "a\0b",
    "a\r\nb",
    "'; --",
    "%_\\",
    "& | ! :* (",
    "<b>{}</b>",
    "\u{202e}İß\u{fffd}",
    "👨‍👩‍👧",
    "e\u{301}\u{301}\u{301}",
    "\u{feff}\u{2028}",
];
const EMAILS: &[&str] = &[
    "\"a b\"@example.com",
    "a\0@example.com",
    "é@example.com",
    "a@[127.0.0.1]",
    "a@",
    "@",
];
const DATES: &[&str] = &[
    "2026-11-13",
    "2027-03-28",
    "2026-10-25",
    "2000-01-01",
    "2100-12-31",
    "1999-12-31",
    "0000-01-01",
    "9999-12-31",
    "+262142-12-31",
    "-262143-01-01",
    "2027-02-29",
];
const TIMES: &[&str] = &[
    "00:00:00Z",
    "01:30:00Z",
    "23:59:59.999999999Z",
    "23:59:60Z",
    "00:00:00+23:59",
    "23:59:59-23:59",
];
const INTEGERS: &[i64] = &[
    0,
    1,
    14,
    15,
    -1,
    32_767,
    32_768,
    10_000_000,
    2_147_483_647,
    2_147_483_648,
    i64::MAX,
    i64::MIN,
];

pub struct Generator<'a> {
    random: StdRng,
    household: &'a PopulatedHousehold,
    /// The probability that a value is an edge case, and not an ordinary one.
    edge_probability: f64,
}

impl<'a> Generator<'a> {
    /// The same seed gives the same values, apart from the household's own ids.
    pub fn new(seed: u64, household: &'a PopulatedHousehold) -> Self {
        let mut random = StdRng::seed_from_u64(seed);
        let edge_probability = *[0.0, 0.15, 0.3, 0.9].choose(&mut random).unwrap();
        Self {
            random,
            household,
            edge_probability,
        }
    }

    pub fn is_edge_case(&mut self) -> bool {
        self.random.random_bool(self.edge_probability)
    }

    /// Whether to send a field. A required one is sometimes left out.
    pub fn should_include(&mut self, is_required: bool) -> bool {
        let probability = if is_required {
            1.0 - self.edge_probability / 10.0
        } else {
            0.4
        };
        self.random.random_bool(probability)
    }

    /// `name` is the property's, and selects which of the household's ids a UUID is.
    pub fn generate_value(&mut self, schema: &Value, name: &str) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.generate_value(DOCUMENT.pointer(&reference[1..]).unwrap(), name);
        }
        if let Some(variants) = schema["oneOf"].as_array() {
            let variant = self.choose(variants);
            return self.generate_value(&variant, name);
        }
        if let Some(parts) = schema["allOf"].as_array() {
            let objects = parts.iter().map(|part| self.generate_object(part));
            return objects.flatten().collect::<Map<_, _>>().into();
        }
        if self.is_edge_case() && self.random.random_bool(0.25) {
            return self.choose(&[
                json!(null),
                json!(true),
                json!(-1),
                json!(1e308),
                json!("1"),
                json!([[]]),
                json!({ "\0": {} }),
            ]);
        }
        if let Some(values) = schema["enum"].as_array() {
            return self.choose(values);
        }
        let type_name = match &schema["type"] {
            Value::Array(names) => self.choose(names),
            name => name.clone(),
        };
        match type_name.as_str().unwrap() {
            "null" => Value::Null,
            "boolean" => self.random.random::<bool>().into(),
            "integer" | "number" => self.choose_case(INTEGERS, 2).into(),
            "string" => self.generate_string(schema, name).into(),
            "array" => {
                let length = self.choose_case(&[1, 2, 0, 13, 300], 2);
                (0..length)
                    .map(|_| self.generate_value(&schema["items"], name))
                    .collect()
            }
            "object" => self.generate_object(schema).into(),
            other => panic!("generate_value does not support type {other}"),
        }
    }

    fn generate_object(&mut self, schema: &Value) -> Map<String, Value> {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.generate_object(DOCUMENT.pointer(&reference[1..]).unwrap());
        }
        let mut object = Map::new();
        for (name, property) in schema["properties"].as_object().unwrap() {
            let is_required = schema["required"]
                .as_array()
                .is_some_and(|names| names.contains(&json!(name)));
            if self.should_include(is_required) {
                object.insert(name.clone(), self.generate_value(property, name));
            }
        }
        object
    }

    fn generate_string(&mut self, schema: &Value, name: &str) -> String {
        match schema["format"].as_str() {
            Some("uuid") => self.generate_id(name),
            Some("date") => self.choose_case(DATES, 5).to_owned(),
            Some("date-time") => format!(
                "{}T{}",
                self.choose_case(DATES, 5),
                self.choose_case(TIMES, 3)
            ),
            Some("email") if self.is_edge_case() => self.choose(EMAILS).to_owned(),
            Some("email") => format!("user{}@example.com", self.random.random::<u32>()),
            _ if self.is_edge_case() => self.generate_edge_text(schema),
            _ => schema["example"]
                .as_str()
                .unwrap_or(self.choose(&TEXTS[..4]))
                .to_owned(),
        }
    }

    pub fn generate_edge_text(&mut self, schema: &Value) -> String {
        if self.random.random_bool(0.7) {
            return self.choose(TEXTS).to_owned();
        }
        let max_length = schema["maxLength"].as_u64().unwrap_or(5_000) as usize;
        let length = self.choose(&[max_length, max_length + 1, 12_000]);
        self.choose(&["a", "9", "İ", "😀"]).repeat(length)
    }

    fn generate_id(&mut self, name: &str) -> String {
        let household = self.household;
        let random_id = Uuid::from_u128(self.random.random()).to_string();
        if self.is_edge_case() {
            let nil_id = Uuid::nil().to_string();
            return self
                .choose(&[
                    &random_id,
                    &nil_id,
                    &household.item_id,
                    &household.source_id,
                ])
                .clone();
        }
        match name {
            "childIds" => household.child_id.clone(),
            "schoolId" => household.school_id.clone(),
            "sourceId" => household.source_id.clone(),
            "memberId" | "assigneeId" => household.member_id.clone(),
            _ => random_id,
        }
    }

    /// The first `ordinary_count` of `values` are ordinary, and the rest are edge cases.
    fn choose_case<T: Clone>(&mut self, values: &[T], ordinary_count: usize) -> T {
        let (ordinary_values, edge_values) = values.split_at(ordinary_count);
        let is_edge_case = self.is_edge_case();
        self.choose(if is_edge_case {
            edge_values
        } else {
            ordinary_values
        })
    }

    pub fn choose<T: Clone>(&mut self, values: &[T]) -> T {
        values.choose(&mut self.random).unwrap().clone()
    }
}
