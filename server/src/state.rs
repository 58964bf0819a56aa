//! What every handler and job shares.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use mail_auth::MessageAuthenticator;
use object_store::ObjectStore;
use sea_orm::DatabaseConnection;

use crate::ask::language_model::LanguageModel;
use crate::auth::access_token::AccessTokenKeys;
use crate::auth::apple::AppleClient;
use crate::auth::key_set::KeySetCache;
use crate::clock::Clock;
use crate::config::Config;
use crate::feed::FeedClient;
use crate::job::JobSignals;
use crate::live_update::Hub;
use crate::mailer::Mailer;
use crate::reminder::PushGateway;

/// The outside world, passed in so that tests can replace it.
#[derive(Clone)]
pub struct Services {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub resolver: MessageAuthenticator,
    pub object_store: Arc<dyn ObjectStore>,
}

pub struct App {
    pub config: Config,
    pub database: DatabaseConnection,
    /// The same database, for looking up a mail's sender and processing a plain email.
    pub inbound_database: DatabaseConnection,
    pub services: Services,
    pub access_token_keys: AccessTokenKeys,
    pub apple_keys: KeySetCache,
    pub google_keys: KeySetCache,
    pub apple_client: Option<AppleClient>,
    pub hub: Hub,
    pub job_signals: JobSignals,
    pub feed_client: FeedClient,
    pub push_gateway: Option<PushGateway>,
    pub language_model: Option<LanguageModel>,
}

pub type AppState = Arc<App>;

impl App {
    pub fn new(
        config: Config,
        database: DatabaseConnection,
        inbound_database: DatabaseConnection,
        services: Services,
    ) -> anyhow::Result<AppState> {
        Ok(Arc::new(Self {
            access_token_keys: AccessTokenKeys::new(&config.secret_key)?,
            apple_keys: KeySetCache::new(config.apple_key_set_url.clone()),
            google_keys: KeySetCache::new(config.google_key_set_url.clone()),
            apple_client: AppleClient::from_config(&config.apple)?,
            hub: Hub::default(),
            job_signals: JobSignals::default(),
            feed_client: FeedClient::new(&config.feed_allowed_networks)?,
            push_gateway: PushGateway::from_config(&config)?,
            language_model: LanguageModel::from_config(&config.language_model)?,
            config,
            database,
            inbound_database,
            services,
        }))
    }

    pub fn now(&self) -> DateTime<Utc> {
        self.services.clock.now()
    }
}
