//! Fetches and caches the keys that identity providers publish.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use tokio::sync::Mutex;
use url::Url;

use crate::error::{ApiError, ApiResult, ErrorCode};

const FETCH_TIMEOUT: Duration = Duration::from_secs(5);
/// How long a key that the provider has withdrawn is still accepted.
const MAX_AGE: TimeDelta = TimeDelta::hours(1);
/// Bounds the fetches that tokens with unknown key ids can cause.
const MIN_FETCH_INTERVAL: TimeDelta = TimeDelta::seconds(10);

pub struct KeySetCache {
    url: Url,
    state: Mutex<CacheState>,
}

#[derive(Default)]
struct CacheState {
    keys: Option<JwkSet>,
    last_fetch_at: Option<DateTime<Utc>>,
    has_last_fetch_failed: bool,
}

impl KeySetCache {
    pub fn new(url: Url) -> Self {
        Self {
            url,
            state: Mutex::default(),
        }
    }

    /// `None` if the provider has no such key. A known key stays usable while the provider is down.
    pub async fn find_key(&self, key_id: &str, now: DateTime<Utc>) -> ApiResult<Option<Jwk>> {
        // Held during the fetch, so that concurrent sign-ins share one request.
        let mut state = self.state.lock().await;
        let max_age = match state.find_key(key_id) {
            Some(_) => MAX_AGE,
            None => MIN_FETCH_INTERVAL,
        };
        if state
            .last_fetch_at
            .is_none_or(|fetch_at| now - fetch_at >= max_age)
        {
            let result = self.fetch_keys().await;
            state.last_fetch_at = Some(now);
            state.has_last_fetch_failed = result.is_err();
            match result {
                Ok(keys) => state.keys = Some(keys),
                Err(error) => tracing::warn!(url = %self.url, ?error, "cannot fetch the key set"),
            }
        }
        match state.find_key(key_id) {
            None if state.has_last_fetch_failed => Err(ApiError::new(
                ErrorCode::Unavailable,
                "the identity provider's key set is unavailable",
            )),
            key => Ok(key.cloned()),
        }
    }

    async fn fetch_keys(&self) -> reqwest::Result<JwkSet> {
        let client = reqwest::Client::builder().timeout(FETCH_TIMEOUT).build()?;
        let response = client.get(self.url.clone()).send().await?;
        response.error_for_status()?.json().await
    }
}

impl CacheState {
    fn find_key(&self, key_id: &str) -> Option<&Jwk> {
        self.keys.as_ref()?.find(key_id)
    }
}
