//! A server with every outside service on loopback, and households that have one of everything.

use axum::Router;
use axum::routing::get;
use bookbag_server::entity::member::Role;
use chrono::TimeDelta;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use uuid::Uuid;

use super::signing::{TestIdentityProvider, TestStore};
use super::{Client, Response, TestApp, serve_on_loopback};

const FEED: &str = "BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nUID:sports\r\nSUMMARY:Sports day\r\n\
                    DTSTART;VALUE=DATE:20270625\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n";
pub const LETTER_IMAGE: &[u8] = include_bytes!("../../fixtures/attachments/letter.png");

pub struct TestWorld {
    pub app: TestApp,
    pub store: TestStore,
    pub feed_url: String,
}

pub struct PopulatedHousehold {
    pub id: String,
    pub owner: Client,
    pub helper: Client,
    /// The helper's.
    pub member_id: String,
    pub child_id: String,
    /// A second school, which has a feed and no children.
    pub school_id: String,
    pub invite_id: String,
    pub item_id: String,
    pub source_id: String,
    pub file_id: String,
}

pub fn generate_email() -> String {
    format!("{}@example.com", Uuid::new_v4())
}

/// A photo with its recognised text.
pub fn build_upload() -> Form {
    Form::new()
        .text("id", Uuid::now_v7().to_string())
        .text("kind", "photo")
        .text("text", "Year 3 trip to the museum on 13 November.")
        .part("file", Part::bytes(LETTER_IMAGE).file_name("letter.png"))
}

impl TestWorld {
    pub async fn start() -> Self {
        let (provider, store) = (TestIdentityProvider::start().await, TestStore::generate());
        let feed_address = serve_on_loopback(Router::new().route("/feed.ics", get(FEED))).await;
        let app = TestApp::start_with(|config| {
            provider.configure(config);
            store.configure(config);
            config.feed_allowed_networks = vec![feed_address.ip().into()];
        })
        .await;
        Self {
            app,
            store,
            feed_url: format!("http://{feed_address}/feed.ics"),
        }
    }

    pub async fn create_household(&self) -> PopulatedHousehold {
        let app = &self.app;
        // Keeps any number of households within the hourly limits per client.
        app.clock.advance(TimeDelta::minutes(10));
        let owner = app.create_owner(&generate_email()).await;
        let helper = app
            .add_member(&owner, &generate_email(), Role::Helper)
            .await;
        let school = json!({ "name": "Riverside Academy", "calendarFeedUrl": self.feed_url });
        let school = owner.post("/schools", school).await.expect_success();
        let invite = json!({ "email": generate_email(), "role": "adult" });
        let invite = owner.post("/invites", invite).await.expect_success();
        let item = owner
            .add_item(json!({ "dueAt": app.state.now() + TimeDelta::days(20) }))
            .await;
        let upload = owner
            .build_request(Method::POST, "/sources")
            .multipart(build_upload());
        let source_id = get_id(&Response::receive(upload).await.expect_success());
        app.run_jobs().await;
        let source = owner
            .get(&format!("/sources/{source_id}"))
            .await
            .expect_success();
        let household = owner.get_household().await;
        PopulatedHousehold {
            id: get_id(&household),
            member_id: get_id(&household["members"][1]),
            child_id: get_id(&household["children"][0]),
            school_id: get_id(&school),
            invite_id: get_id(&invite),
            item_id: get_id(&item),
            file_id: get_id(&source["files"][0]),
            source_id,
            owner,
            helper,
        }
    }
}

impl PopulatedHousehold {
    /// Replaces the parameters of an OpenAPI path with this household's ids.
    pub fn fill_path(&self, template: &str) -> String {
        let path = template
            .replace("children/{id}", &format!("children/{}", self.child_id))
            .replace("invites/{id}", &format!("invites/{}", self.invite_id))
            .replace("items/{id}", &format!("items/{}", self.item_id))
            .replace("members/{id}", &format!("members/{}", self.member_id))
            .replace("schools/{id}", &format!("schools/{}", self.school_id))
            .replace("sources/{id}", &format!("sources/{}", self.source_id))
            .replace("{fileId}", &self.file_id);
        assert!(!path.contains('{'), "fill_path has no id for {template}");
        path
    }
}

fn get_id(resource: &Value) -> String {
    resource["id"].as_str().unwrap().to_owned()
}
