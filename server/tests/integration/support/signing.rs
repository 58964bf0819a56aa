//! Stand-ins for an identity provider and an app store. Their keys are generated for each run.

use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, LazyLock, Mutex};

use aws_lc_rs::encoding::AsDer;
use aws_lc_rs::rsa;
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, KeyPair};
use axum::http::StatusCode;
use axum::routing::get;
use axum::{Json, Router};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use bookbag_server::billing::parse_public_key;
use bookbag_server::config::Config;
use jsonwebtoken::jwk::{Jwk, JwkSet};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header};
use serde_json::Value;
use url::Url;

use super::serve_on_loopback;

pub const APPLE_CLIENT_ID: &str = "app.bookbag";
pub const GOOGLE_CLIENT_ID: &str = "ios.apps.example";

/// Shared, because generating an RSA key is slow.
static RSA_KEYS: LazyLock<[EncodingKey; 2]> = LazyLock::new(|| {
    std::array::from_fn(|_| {
        let key_pair = rsa::KeyPair::generate(rsa::KeySize::Rsa2048).unwrap();
        let pem = encode_pem("PRIVATE KEY", key_pair.as_der().unwrap().as_ref());
        EncodingKey::from_rsa_pem(pem.as_bytes()).unwrap()
    })
});

fn encode_pem(label: &str, der: &[u8]) -> String {
    format!(
        "-----BEGIN {label}-----\n{}\n-----END {label}-----\n",
        BASE64_STANDARD.encode(der)
    )
}

/// Serves a key set on loopback, as both Apple and Google. At first it holds key 0 with id "first".
pub struct TestIdentityProvider {
    url: Url,
    /// `None` while the provider is down.
    key_set: Arc<Mutex<Option<JwkSet>>>,
    fetch_count: Arc<AtomicUsize>,
}

impl TestIdentityProvider {
    pub async fn start() -> Self {
        let key_set: Arc<Mutex<Option<JwkSet>>> = Arc::default();
        let fetch_count = Arc::new(AtomicUsize::new(0));
        let (served_key_set, counter) = (key_set.clone(), fetch_count.clone());
        let handler = async move || {
            counter.fetch_add(1, Ordering::SeqCst);
            let key_set = served_key_set.lock().unwrap().clone();
            key_set.map(Json).ok_or(StatusCode::BAD_GATEWAY)
        };
        let address = serve_on_loopback(Router::new().route("/keys", get(handler))).await;
        let url = format!("http://{address}/keys").parse().unwrap();
        let provider = Self {
            url,
            key_set,
            fetch_count,
        };
        provider.publish_key(0, "first");
        provider
    }

    pub fn configure(&self, config: &mut Config) {
        config.apple_client_ids = vec![APPLE_CLIENT_ID.to_owned()];
        config.apple_key_set_url = self.url.clone();
        config.google_client_ids = vec!["web.apps.example".to_owned(), GOOGLE_CLIENT_ID.to_owned()];
        config.google_key_set_url = self.url.clone();
    }

    /// Replaces the published key.
    pub fn publish_key(&self, key_index: usize, key_id: &str) {
        let mut key = Jwk::from_encoding_key(&RSA_KEYS[key_index], Algorithm::RS256).unwrap();
        key.common.key_id = Some(key_id.to_owned());
        *self.key_set.lock().unwrap() = Some(JwkSet { keys: vec![key] });
    }

    pub fn set_down(&self) {
        *self.key_set.lock().unwrap() = None;
    }

    pub fn get_fetch_count(&self) -> usize {
        self.fetch_count.load(Ordering::SeqCst)
    }
}

pub fn sign_identity_token(key_index: usize, key_id: &str, claims: &Value) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(key_id.to_owned());
    jsonwebtoken::encode(&header, claims, &RSA_KEYS[key_index]).unwrap()
}

/// A P-256 key pair.
pub struct TestKeyPair(EcdsaKeyPair);

impl TestKeyPair {
    pub fn generate() -> Self {
        Self(EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap())
    }

    pub fn get_public_key(&self) -> DecodingKey {
        let pem = encode_pem("PUBLIC KEY", self.0.public_key().as_der().unwrap().as_ref());
        parse_public_key(&pem).unwrap()
    }

    /// As PEM text.
    pub fn encode_private_key(&self) -> String {
        encode_pem("PRIVATE KEY", self.0.to_pkcs8v1().unwrap().as_ref())
    }
}

pub struct TestStore(TestKeyPair);

impl TestStore {
    pub fn generate() -> Self {
        Self(TestKeyPair::generate())
    }

    pub fn configure(&self, config: &mut Config) {
        config.billing_public_key = Some(self.0.get_public_key());
    }

    pub fn sign_transaction(&self, claims: &Value) -> String {
        let key = EncodingKey::from_ec_pem(self.0.encode_private_key().as_bytes()).unwrap();
        jsonwebtoken::encode(&Header::new(Algorithm::ES256), claims, &key).unwrap()
    }
}
