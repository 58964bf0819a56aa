//! The input of an evaluation case, and the items that extraction gives for it. The examples share it.

use std::path::Path;

use anyhow::Context;
use bookbag_extraction::{
    Change, Child, ExtractedItem, Household, ItemType, Letter, LetterKind, School, extract_items,
};
use bookbag_mail_reader::{ForwardedText, strip_forward_headers};
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Case {
    pub id: String,
    kind: String,
    received_at: DateTime<Utc>,
    time_zone: Tz,
    schools: Vec<CaseSchool>,
    children: Vec<CaseChild>,
    subject: Option<String>,
    pub body_text: String,
}

#[derive(Deserialize)]
struct CaseSchool {
    id: String,
    name: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CaseChild {
    id: String,
    first_name: String,
    year_group: Option<String>,
    class_name: Option<String>,
    school_id: String,
}

#[derive(Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Prediction {
    #[serde(rename = "type")]
    pub item_type: &'static str,
    pub title: String,
    pub date: Option<NaiveDate>,
    pub end_date: Option<NaiveDate>,
    pub start_time: Option<String>,
    pub child_ids: Vec<String>,
    pub amount_pence: Option<i32>,
    pub state: &'static str,
}

/// Reads a JSON Lines file.
pub fn read_lines<T: DeserializeOwned>(path: &Path) -> anyhow::Result<Vec<T>> {
    let text =
        std::fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))?;
    let lines = text
        .lines()
        .zip(1..)
        .filter(|(line, _)| !line.trim().is_empty());
    lines
        .map(|(line, number)| {
            serde_json::from_str(line).with_context(|| format!("invalid case on line {number}"))
        })
        .collect()
}

fn derive_uuid(id: &str) -> Uuid {
    Uuid::new_v5(&Uuid::NAMESPACE_OID, id.as_bytes())
}

impl Case {
    pub fn build_household(&self) -> Household {
        let schools = self.schools.iter().map(|school| School {
            id: derive_uuid(&school.id),
            name: school.name.clone(),
            sender_domains: Vec::new(),
        });
        let children = self.children.iter().map(|child| Child {
            id: derive_uuid(&child.id),
            first_name: child.first_name.clone(),
            year_group: child.year_group.clone(),
            class_name: child.class_name.clone(),
            school_id: derive_uuid(&child.school_id),
        });
        Household {
            time_zone: self.time_zone,
            schools: schools.collect(),
            children: children.collect(),
        }
    }

    pub fn build_letter<'a>(&'a self, body: &'a ForwardedText) -> Letter<'a> {
        Letter {
            kind: match self.kind.as_str() {
                "photo" => LetterKind::Photo,
                "text" => LetterKind::Text,
                _ => LetterKind::Email,
            },
            subject: self.subject.as_deref(),
            text: &body.text,
            received_at: self.received_at,
            original_sender: body.original_sender.as_deref(),
            original_date: body.original_date,
        }
    }

    pub fn predict_items(&self) -> Vec<Prediction> {
        let body = strip_forward_headers(&self.body_text);
        let items = extract_items(&self.build_letter(&body), &self.build_household());
        items.iter().map(|item| self.to_prediction(item)).collect()
    }

    /// Returns the ids that the case gives to the children with `child_ids`.
    pub fn to_case_ids(&self, child_ids: &[Uuid]) -> Vec<String> {
        self.children
            .iter()
            .filter(|child| child_ids.contains(&derive_uuid(&child.id)))
            .map(|child| child.id.clone())
            .collect()
    }

    pub fn to_prediction(&self, item: &ExtractedItem) -> Prediction {
        Prediction {
            item_type: match item.item_type {
                ItemType::Event => "event",
                ItemType::Deadline => "deadline",
                ItemType::Todo => "todo",
            },
            state: match item.change {
                Some(Change::Cancelled) => "cancelled",
                _ if item.is_confirmed() => "confirmed",
                _ => "needs_review",
            },
            date: item.date,
            end_date: item.end_date,
            start_time: item.start_time.map(|time| time.format("%H:%M").to_string()),
            child_ids: self.to_case_ids(&item.child_ids),
            amount_pence: item.amount_pence,
            title: item.title.clone(),
        }
    }
}
