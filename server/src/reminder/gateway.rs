//! The client of a push gateway that speaks Gorush's API.

use std::time::Duration;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use url::Url;
use uuid::Uuid;

use super::wording::ScheduledNotification;
use crate::config::Config;
use crate::entity::device::Platform;

/// Gorush's default `core.max_notification`. It answers a larger request with 400.
pub const MAX_PUSHES_PER_REQUEST: usize = 100;
const DEFAULT_PATH: &str = "/api/push";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);
/// Lower-case parts of the errors with which APNs and FCM reject a token for good.
const DEAD_TOKEN_ERRORS: [&str; 7] = [
    "unregistered",
    "baddevicetoken",
    "expiredtoken",
    "notregistered",
    "not-registered",
    "requested entity was not found",
    "not a valid fcm registration token",
];

/// One notification for one device.
pub struct Push<'a> {
    pub token: &'a str,
    pub platform: Platform,
    pub notification: ScheduledNotification,
    /// On the phone, the notification replaces one that has the same id.
    pub collapse_id: Uuid,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Outcome {
    Accepted,
    DeadToken,
    Failed,
}

pub struct PushGateway {
    client: reqwest::Client,
    url: Url,
    bearer_token: Option<String>,
    apns_topic: String,
}

impl PushGateway {
    /// Returns `None` when `PUSH_GATEWAY_URL` is not set.
    pub fn from_config(config: &Config) -> reqwest::Result<Option<Self>> {
        let Some(mut url) = config.push_gateway_url.clone() else {
            return Ok(None);
        };
        if url.path() == "/" {
            url.set_path(DEFAULT_PATH);
        }
        Ok(Some(Self {
            client: reqwest::Client::builder()
                .no_proxy()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            url,
            bearer_token: config.push_gateway_token.clone(),
            apns_topic: config.push_apns_topic.clone(),
        }))
    }

    /// Sends at most `MAX_PUSHES_PER_REQUEST` pushes, and returns an outcome for each, in order.
    pub async fn send_pushes(&self, pushes: &[Push<'_>]) -> reqwest::Result<Vec<Outcome>> {
        let notifications = pushes
            .iter()
            .enumerate()
            .map(|(index, push)| self.build_message(index, push))
            .collect();
        let mut request = self
            .client
            .post(self.url.clone())
            .json(&RequestBody { notifications });
        if let Some(token) = &self.bearer_token {
            request = request.bearer_auth(token);
        }
        let response: ResponseBody = request.send().await?.error_for_status()?.json().await?;
        if response.counts.is_some_and(|count| count < pushes.len()) {
            tracing::error!(
                "the push gateway dropped notifications; enable both ios and android in its configuration"
            );
        }

        let mut outcomes = vec![Outcome::Accepted; pushes.len()];
        for entry in response
            .logs
            .unwrap_or_default()
            .iter()
            .filter(|entry| !entry.error.is_empty())
        {
            if let Some(outcome) = entry
                .notif_id
                .parse()
                .ok()
                .and_then(|index: usize| outcomes.get_mut(index))
            {
                *outcome = classify_error(&entry.error);
            }
        }
        Ok(outcomes)
    }

    fn build_message<'a>(&'a self, index: usize, push: &'a Push) -> Message<'a> {
        let ScheduledNotification {
            title,
            body,
            item_ids,
            date,
            ..
        } = &push.notification;
        let platform_fields = match push.platform {
            Platform::Ios => json!({
                "platform": 1,
                "topic": self.apns_topic,
                "collapse_id": push.collapse_id,
            }),
            // Here, `topic` would broadcast to an FCM topic.
            Platform::Android => json!({
                "platform": 2,
                "android": { "notification": { "tag": push.collapse_id } },
            }),
        };
        Message {
            notif_id: index.to_string(),
            tokens: [push.token],
            platform_fields,
            title,
            message: body,
            priority: "high",
            sound: "default",
            data: MessageData {
                item_id: (item_ids.len() == 1).then(|| item_ids[0]),
                date: *date,
            },
        }
    }
}

fn classify_error(error: &str) -> Outcome {
    let lower_case_error = error.to_lowercase();
    if DEAD_TOKEN_ERRORS
        .iter()
        .any(|part| lower_case_error.contains(part))
    {
        return Outcome::DeadToken;
    }
    // A transport error quotes the APNs URL, whose path ends in the device token.
    tracing::warn!(error = error.split("/device/").next(), "push failed");
    Outcome::Failed
}

#[derive(Serialize)]
struct RequestBody<'a> {
    notifications: Vec<Message<'a>>,
}

/// Gorush masks the token in its error log, so each message has one token and its own id.
#[derive(Serialize)]
struct Message<'a> {
    notif_id: String,
    tokens: [&'a str; 1],
    #[serde(flatten)]
    platform_fields: Value,
    title: &'a str,
    message: &'a str,
    priority: &'static str,
    sound: &'static str,
    data: MessageData,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct MessageData {
    #[serde(skip_serializing_if = "Option::is_none")]
    item_id: Option<Uuid>,
    date: NaiveDate,
}

#[derive(Deserialize)]
struct ResponseBody {
    counts: Option<usize>,
    /// The failures. Those of APNs and FCM appear only when Gorush runs with `core.sync`.
    logs: Option<Vec<LogEntry>>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct LogEntry {
    notif_id: String,
    error: String,
}
