//! Short-lived access tokens. They name the user only: membership is read on each request.

use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::secret::SecretKey;

const LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
pub struct AccessClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

pub struct AccessTokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenKeys {
    pub fn new(secret_key: &SecretKey) -> anyhow::Result<Self> {
        let signing_key = secret_key.compute_hash("access_token", "");
        let mut validation = Validation::new(Algorithm::HS256);
        // `verify_token` checks expiry against the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(&signing_key)?,
            decoding_key: DecodingKey::from_secret(&signing_key)?,
            validation,
        })
    }

    pub fn sign_token(
        &self,
        user_id: Uuid,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = AccessClaims {
            user_id,
            session_id,
            expires_at: now + LIFETIME,
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    pub fn verify_token(&self, token: &str, now: DateTime<Utc>) -> ApiResult<AccessClaims> {
        jsonwebtoken::decode::<AccessClaims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|token| token.claims)
            .filter(|claims| now < claims.expires_at)
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::Unauthenticated,
                    "the access token is missing, invalid or expired",
                )
            })
    }
}
