//! A household whose plan is filled from given items, so that no test depends on a letter's wording.

use bookbag_extraction::{ExtractedItem, ItemType};
use bookbag_server::auth::find_member;
use bookbag_server::entity::source::{SourceKind, SourceStatus};
use bookbag_server::household::store::list_children;
use bookbag_server::plan::merge::merge_items;
use bookbag_server::source::{build_source, store_source};
use chrono::TimeDelta;
use sea_orm::TransactionTrait;
use serde_json::Value;
use uuid::Uuid;

use crate::support::{Client, TestApp};

pub struct Fixture {
    pub app: TestApp,
    pub owner: Client,
    pub amy_id: Uuid,
    pub leo_id: Uuid,
    school_id: Uuid,
}

impl Fixture {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let owner = app.create_owner("sam@example.com").await;
        let household = find_member(&app.state, owner.get_user_id())
            .await
            .unwrap()
            .household;
        let children = list_children(&app.state.database, household.id)
            .await
            .unwrap();
        Self {
            app,
            owner,
            amy_id: children[0].id,
            leo_id: children[1].id,
            school_id: children[0].school_id,
        }
    }

    /// A confirmed all-day event for Amy.
    pub fn build_event(&self, title: &str, date: &str) -> ExtractedItem {
        ExtractedItem {
            item_type: ItemType::Event,
            title: title.to_owned(),
            date: Some(date.parse().unwrap()),
            end_date: None,
            start_time: None,
            end_time: None,
            child_ids: vec![self.amy_id],
            school_id: Some(self.school_id),
            amount_pence: None,
            location: None,
            notes: None,
            confidence: 0.95,
            evidence: Some(0..6),
            review: None,
            change: None,
            recurrence: None,
        }
    }

    pub fn build_deadline(&self, title: &str, date: &str) -> ExtractedItem {
        ExtractedItem {
            item_type: ItemType::Deadline,
            ..self.build_event(title, date)
        }
    }

    /// Merges `items` as one letter, a minute after the last. Returns its source id.
    pub async fn merge_letter(&self, items: impl Into<Vec<ExtractedItem>>) -> String {
        self.app.clock.advance(TimeDelta::minutes(1));
        let state = &self.app.state;
        let household = find_member(state, self.owner.get_user_id())
            .await
            .unwrap()
            .household;
        let mut source = build_source(
            &household,
            SourceKind::Email,
            "Letter text".to_owned(),
            state.now(),
        );
        source.status = SourceStatus::Done;
        let transaction = state.database.begin().await.unwrap();
        store_source(&transaction, &source).await.unwrap();
        merge_items(&transaction, &household, &source, items.into(), state.now())
            .await
            .unwrap();
        transaction.commit().await.unwrap();
        source.id.to_string()
    }

    pub async fn get_only_item(&self) -> Value {
        let items = self.owner.list_items().await;
        assert_eq!(items.len(), 1, "{items:#?}");
        items[0].clone()
    }

    pub async fn list_values(&self, field: &str) -> Vec<Value> {
        self.owner
            .list_items()
            .await
            .iter()
            .map(|item| item[field].clone())
            .collect()
    }
}

pub fn with_start_time(item: ExtractedItem, time: &str) -> ExtractedItem {
    ExtractedItem {
        start_time: Some(time.parse().unwrap()),
        ..item
    }
}
