//! Settings, read from the environment and validated at start. A secret has no default.

use std::net::SocketAddr;

use axum::http::HeaderValue;
use clap::Parser;
use ipnet::IpNet;
use lettre::message::Mailbox;

use crate::ask::language_model::LanguageModelConfig;
use crate::auth::apple::AppleConfig;
use crate::inbound_mail::InboundMailConfig;
use crate::secret::SecretKey;

#[derive(Clone, Parser)]
pub struct Config {
    /// The PostgreSQL database: postgres://user:password@host/name.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// The size of this process's main connection pool. Inbound mail has up to 8 further connections.
    #[arg(long, env, default_value_t = 24, value_parser = clap::value_parser!(u32).range(10..))]
    pub database_pool_size: u32,

    /// At least 32 random characters. Signs access tokens and keys the hashes of one-time codes.
    #[arg(long, env, hide_env_values = true, value_parser = crate::secret::SecretKeyParser)]
    pub secret_key: SecretKey,

    /// The address on which the HTTP API listens.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub http_address: SocketAddr,

    /// Networks of reverse proxies whose X-Forwarded-For header names the client.
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// Browser origins that may call the API. The phone app needs none.
    #[arg(long, env, value_delimiter = ',')]
    pub cors_origins: Vec<HeaderValue>,

    /// The app's bundle id. Sign in with Apple is offered only when this is set.
    #[arg(long, env, value_delimiter = ',')]
    pub apple_client_ids: Vec<String>,

    /// Where Apple publishes the keys that sign its identity tokens.
    #[arg(long, env, default_value = "https://appleid.apple.com/auth/keys")]
    pub apple_key_set_url: url::Url,

    #[command(flatten)]
    pub apple: AppleConfig,

    /// The app's OAuth client ids. Google sign-in is offered only when this is set.
    #[arg(long, env, value_delimiter = ',')]
    pub google_client_ids: Vec<String>,

    /// Where Google publishes the keys that sign its identity tokens.
    #[arg(
        long,
        env,
        default_value = "https://www.googleapis.com/oauth2/v3/certs"
    )]
    pub google_key_set_url: url::Url,

    /// The P-256 public key, as PEM text, that verifies purchases. Without it they are refused.
    #[arg(long, env, hide_env_values = true, value_parser = crate::billing::parse_public_key)]
    pub billing_public_key: Option<jsonwebtoken::DecodingKey>,

    /// The domain of households' forwarding addresses.
    #[arg(long, env)]
    pub inbound_domain: String,

    #[command(flatten)]
    pub inbound_mail: InboundMailConfig,

    /// Where attachments and photos are kept: a directory, or s3://bucket/prefix.
    #[arg(long, env, default_value = "data/files")]
    pub file_store: String,

    /// The relay for outbound mail: smtps://user:password@host, or smtp://host:port?tls=required.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// The sender of outbound mail: Bookbag <hello@example.com>.
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Non-public networks from which calendar feeds may be fetched.
    #[arg(long, env, value_delimiter = ',')]
    pub feed_allowed_networks: Vec<IpNet>,

    /// A gateway that speaks Gorush's API. Without one, the app schedules local notifications.
    #[arg(long, env, hide_env_values = true)]
    pub push_gateway_url: Option<url::Url>,

    /// The bearer token of the push gateway, if it requires one.
    #[arg(long, env, hide_env_values = true)]
    pub push_gateway_token: Option<String>,

    /// The iOS app's bundle identifier.
    #[arg(long, env, default_value = "app.bookbag")]
    pub push_apns_topic: String,

    #[command(flatten)]
    pub language_model: LanguageModelConfig,

    /// The address on which Prometheus metrics are served. Without it, none are recorded.
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,

    /// A tracing filter for the JSON log on stdout.
    #[arg(long, env, default_value = "warn,bookbag_server=info")]
    pub log_filter: String,
}
