//! Verifies Apple's and Google's identity tokens.

use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::Value;
use sha2::{Digest, Sha256};

use crate::config::Config;
use crate::entity::user_identity::Provider;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::input::{EmailAddress, clean_line, define_text_type};
use crate::state::App;

pub const APPLE_ISSUER: &str = "https://appleid.apple.com";
const APPLE_ISSUERS: &[&str] = &[APPLE_ISSUER];
const GOOGLE_ISSUERS: &[&str] = &["https://accounts.google.com", "accounts.google.com"];

define_text_type!(Subject, clean_line, 1..=255);

#[derive(Deserialize)]
pub struct IdentityClaims {
    #[serde(rename = "sub")]
    pub subject: Subject,
    #[serde(rename = "aud")]
    pub client_id: String,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    expires_at: DateTime<Utc>,
    nonce: Option<String>,
    email: Option<String>,
    /// Apple sends a string or a boolean.
    #[serde(default)]
    email_verified: Value,
    /// Google only.
    pub given_name: Option<String>,
}

impl IdentityClaims {
    pub fn get_verified_email(&self) -> Option<EmailAddress> {
        let is_verified = self.email_verified == true || self.email_verified == "true";
        self.email.clone().filter(|_| is_verified)?.try_into().ok()
    }

    fn matches_nonce(&self, provider: Provider, nonce: Option<&str>) -> bool {
        match provider {
            Provider::Apple => {
                self.nonce == nonce.map(|nonce| format!("{:x}", Sha256::digest(nonce)))
            }
            // Google's iOS SDK adds a nonce of its own when the app passes none.
            Provider::Google => nonce.is_none() || self.nonce.as_deref() == nonce,
        }
    }
}

pub fn is_configured(config: &Config, provider: Provider) -> bool {
    get_client_ids(config, provider)
        .iter()
        .any(|id| !id.is_empty())
}

fn get_client_ids(config: &Config, provider: Provider) -> &[String] {
    match provider {
        Provider::Apple => &config.apple_client_ids,
        Provider::Google => &config.google_client_ids,
    }
}

pub async fn verify_identity_token(
    app: &App,
    provider: Provider,
    token: &str,
    nonce: Option<&str>,
) -> ApiResult<IdentityClaims> {
    if !is_configured(&app.config, provider) {
        return Err(ApiError::not_found("identity provider"));
    }
    let (key_set, issuers) = match provider {
        Provider::Apple => (&app.apple_keys, APPLE_ISSUERS),
        Provider::Google => (&app.google_keys, GOOGLE_ISSUERS),
    };
    let header = jsonwebtoken::decode_header(token).map_err(build_refusal)?;
    let key_id = header.kid.ok_or_else(|| build_refusal("kid is missing"))?;
    let key = key_set
        .find_key(&key_id, app.now())
        .await?
        .ok_or_else(|| build_refusal("kid is unknown"))?;

    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_issuer(issuers);
    validation.set_audience(get_client_ids(&app.config, provider));
    validation.set_required_spec_claims(&["iss", "aud"]);
    // Expiry is checked below, against the injected clock.
    validation.validate_exp = false;
    let claims = DecodingKey::from_jwk(&key)
        .and_then(|key| jsonwebtoken::decode::<IdentityClaims>(token, &key, &validation))
        .map_err(build_refusal)?
        .claims;
    if claims.expires_at <= app.now() {
        return Err(build_refusal("exp has passed"));
    }
    if !claims.matches_nonce(provider, nonce) {
        return Err(build_refusal("nonce does not match"));
    }
    Ok(claims)
}

fn build_refusal(cause: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        ErrorCode::InvalidIdentityToken,
        format!("identityToken is invalid: {cause}"),
    )
}
