//! Fixed-window rate limits, counted in PostgreSQL so that they hold across processes.

use chrono::TimeDelta;
use sea_orm::ConnectionTrait;

use crate::database::build_statement;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::App;

pub struct RateLimit {
    pub name: &'static str,
    pub max_requests: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    pub const fn per_hour(name: &'static str, max_requests: i32) -> Self {
        Self {
            name,
            max_requests,
            window: TimeDelta::hours(1),
        }
    }

    /// Counts one request for `subject`, which is stored only as a keyed hash.
    pub async fn count_request(&self, app: &App, subject: &str) -> ApiResult<()> {
        let now = app.now();
        let key_hash = app.config.secret_key.compute_hash(self.name, subject);
        let statement = build_statement(
            "INSERT INTO rate_limit AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
             ON CONFLICT (key_hash) DO UPDATE SET
                 request_count = CASE WHEN stored.expires_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
                 expires_at = CASE WHEN stored.expires_at <= $2 THEN $3 ELSE stored.expires_at END
             WHERE stored.expires_at <= $2 OR stored.request_count < $4",
            [key_hash.into(), now.into(), (now + self.window).into(), self.max_requests.into()],
        );
        if app.database.execute_raw(statement).await?.rows_affected() == 0 {
            let message = format!(
                "rate limit {} of {} requests reached",
                self.name, self.max_requests
            );
            return Err(ApiError::new(ErrorCode::RateLimited, message));
        }
        Ok(())
    }
}
