//! Runs an evaluation case: one household's letters go through the real pipeline, then it asks its questions.

use bookbag_mail_reader::strip_forward_headers;
use bookbag_server::auth::find_member;
use bookbag_server::database::build_statement;
use bookbag_server::entity::source::SourceKind;
use bookbag_server::source::{NewSource, receive_source};
use sea_orm::ConnectionTrait;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Case {
    pub asked_at: String,
    time_zone: String,
    schools: Vec<Value>,
    children: Vec<Value>,
    pub sources: Vec<CaseSource>,
    pub questions: Vec<CaseQuestion>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CaseSource {
    id: String,
    kind: SourceKind,
    pub received_at: String,
    subject: Option<String>,
    body_text: String,
}

#[derive(Deserialize)]
pub struct CaseQuestion {
    pub id: String,
    pub text: String,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Prediction {
    pub id: String,
    pub answer: String,
    pub cited_source_ids: Vec<String>,
}

impl Case {
    pub async fn predict_answers(&self, app: &TestApp) -> Vec<Prediction> {
        let owner = self.create_household(app).await;
        let stored_ids = self.receive_sources(app, &owner).await;
        let mut predictions = Vec::new();
        for question in &self.questions {
            let reply = question.ask(app, &owner).await;
            let cited_ids: Vec<Uuid> =
                serde_json::from_value(reply["citedSourceIds"].clone()).unwrap();
            predictions.push(Prediction {
                id: question.id.clone(),
                answer: reply["answer"].as_str().unwrap().to_owned(),
                cited_source_ids: self.list_source_ids(&stored_ids, &cited_ids),
            });
        }
        predictions
    }

    /// Returns the id under which each source is stored, and leaves the clock at `asked_at`.
    pub async fn receive_sources(&self, app: &TestApp, owner: &Client) -> Vec<Uuid> {
        let mut stored_ids = Vec::new();
        for source in &self.sources {
            app.clock.set(&source.received_at);
            stored_ids.push(source.receive(app, owner).await);
        }
        app.clock.set(&self.asked_at);
        stored_ids
    }

    /// Returns the case's own ids for `cited_ids`.
    pub fn list_source_ids(&self, stored_ids: &[Uuid], cited_ids: &[Uuid]) -> Vec<String> {
        let sources = self.sources.iter().zip(stored_ids);
        sources
            .filter(|(_, id)| cited_ids.contains(id))
            .map(|(source, _)| source.id.clone())
            .collect()
    }

    /// The household is made at `asked_at`, so that its trial has not ended at any time in the case.
    pub async fn create_household(&self, app: &TestApp) -> Client {
        app.clock.set(&self.asked_at);
        let owner = app
            .sign_in(&format!("{}@example.com", Uuid::new_v4()))
            .await;
        let children = self.children.iter().map(|child| {
            let mut child = child.clone();
            child["colour"] = json!("#1f6f6b");
            child["schoolIndex"] = json!(
                self.schools
                    .iter()
                    .position(|school| school["id"] == child["schoolId"])
            );
            child
        });
        let household = json!({ "name": "Case", "displayName": "Sam", "schools": self.schools, "children": Value::from_iter(children) });
        owner.post("/households", household).await.expect_success();
        let statement = build_statement(
            "UPDATE household SET time_zone = $1",
            [self.time_zone.as_str().into()],
        );
        app.state.database.execute_raw(statement).await.unwrap();
        app.state
            .database
            .execute_unprepared("DELETE FROM rate_limit")
            .await
            .unwrap();
        owner
    }
}

impl CaseSource {
    pub async fn receive(&self, app: &TestApp, owner: &Client) -> Uuid {
        let letter = strip_forward_headers(&self.body_text);
        let id = Uuid::now_v7();
        let source = NewSource {
            id,
            kind: self.kind,
            sender_address: None,
            subject: self.subject.clone().or(letter.original_subject),
            body_text: if self.kind == SourceKind::Photo {
                self.body_text.clone()
            } else {
                letter.text
            },
            original_sender: letter.original_sender,
            original_date: letter.original_date,
            delivery_hash: None,
            files: Vec::new(),
        };
        let sender = find_member(&app.state, owner.get_user_id()).await.unwrap();
        receive_source(&app.state, &sender, source).await.unwrap();
        app.run_jobs().await;
        id
    }
}

impl CaseQuestion {
    /// Clears the history afterwards, which sets the daily limit aside.
    pub async fn ask(&self, app: &TestApp, owner: &Client) -> Value {
        let reply = owner
            .post("/ask", json!({ "text": self.text }))
            .await
            .expect_success();
        app.state
            .database
            .execute_unprepared("DELETE FROM question")
            .await
            .unwrap();
        reply
    }
}
