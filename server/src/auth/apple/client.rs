//! A client of the Sign in with Apple REST API.

use std::time::Duration;

use anyhow::{Context, bail};
use chrono::{DateTime, TimeDelta, Utc};
use clap::Args;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::Response;
use serde::Deserialize;
use serde_json::json;
use url::Url;

use crate::auth::identity_token::APPLE_ISSUER;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const CLIENT_SECRET_LIFETIME: TimeDelta = TimeDelta::minutes(5);

#[derive(Clone, Args)]
pub struct AppleConfig {
    /// The Sign in with Apple key (the .p8 file), as PEM text. Without it, no token is revoked.
    #[arg(long, env, hide_env_values = true, allow_hyphen_values = true)]
    #[arg(requires_all = ["apple_key_id", "apple_team_id"])]
    pub apple_private_key: Option<String>,

    /// The id of that key.
    #[arg(long, env, requires = "apple_private_key")]
    pub apple_key_id: Option<String>,

    /// The id of the Apple Developer team.
    #[arg(long, env, requires = "apple_private_key")]
    pub apple_team_id: Option<String>,

    /// The host of Apple's /auth/token and /auth/revoke.
    #[arg(long, env, default_value = APPLE_ISSUER)]
    pub apple_api_url: Url,
}

pub struct AppleClient {
    client: reqwest::Client,
    api_url: Url,
    private_key: EncodingKey,
    key_id: String,
    team_id: String,
}

#[derive(Deserialize)]
struct TokenResponse {
    refresh_token: String,
}

impl AppleClient {
    /// `None` unless `APPLE_PRIVATE_KEY` is set.
    pub fn from_config(config: &AppleConfig) -> anyhow::Result<Option<Self>> {
        let AppleConfig {
            apple_private_key: Some(pem),
            apple_key_id: Some(key_id),
            apple_team_id: Some(team_id),
            apple_api_url: api_url,
        } = config.clone()
        else {
            return Ok(None);
        };
        Ok(Some(Self {
            client: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            api_url,
            private_key: EncodingKey::from_ec_pem(pem.as_bytes())
                .context("APPLE_PRIVATE_KEY is not an elliptic-curve key in PEM form")?,
            key_id,
            team_id,
        }))
    }

    /// Returns the refresh token. A code works once, within five minutes.
    pub async fn exchange_code(
        &self,
        client_id: &str,
        code: &str,
        now: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let fields = [("grant_type", "authorization_code"), ("code", code)];
        let response = self.post_form("/auth/token", client_id, fields, now);
        Ok(response.await?.json::<TokenResponse>().await?.refresh_token)
    }

    /// Succeeds also for a token that is already invalid.
    pub async fn revoke_token(
        &self,
        client_id: &str,
        refresh_token: &str,
        now: DateTime<Utc>,
    ) -> anyhow::Result<()> {
        let fields = [
            ("token_type_hint", "refresh_token"),
            ("token", refresh_token),
        ];
        self.post_form("/auth/revoke", client_id, fields, now)
            .await?;
        Ok(())
    }

    async fn post_form(
        &self,
        path: &str,
        client_id: &str,
        fields: [(&str, &str); 2],
        now: DateTime<Utc>,
    ) -> anyhow::Result<Response> {
        let client_secret = self.sign_client_secret(client_id, now)?;
        let credentials = [("client_id", client_id), ("client_secret", &client_secret)];
        let request = self.client.post(self.api_url.join(path)?);
        let response = request.form(&[credentials, fields].concat()).send().await?;
        let status = response.status();
        if !status.is_success() {
            // The body names the cause, such as `invalid_client`.
            bail!(
                "Apple answered {path} with {status}: {}",
                response.text().await?
            );
        }
        Ok(response)
    }

    fn sign_client_secret(
        &self,
        client_id: &str,
        now: DateTime<Utc>,
    ) -> jsonwebtoken::errors::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let claims = json!({
            "iss": self.team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now.timestamp(),
            "exp": (now + CLIENT_SECRET_LIFETIME).timestamp(),
        });
        jsonwebtoken::encode(&header, &claims, &self.private_key)
    }
}
