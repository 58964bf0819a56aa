//! The server's secret key, and the keyed hash that protects low-entropy values at rest.

use std::ffi::OsStr;

use clap::builder::TypedValueParser;
use clap::error::ErrorKind;
use hmac::{Hmac, Mac};
use sha2::Sha256;

const MIN_KEY_LENGTH: usize = 32;

#[derive(Clone)]
pub struct SecretKey(Vec<u8>);

impl SecretKey {
    /// HMAC-SHA-256 of `value`. `purpose` separates the uses of the one key.
    pub fn compute_hash(&self, purpose: &str, value: &str) -> Vec<u8> {
        let mac = Hmac::<Sha256>::new_from_slice(&self.0).expect("HMAC accepts any key length");
        let mac = mac
            .chain_update(purpose)
            .chain_update([0])
            .chain_update(value);
        mac.finalize().into_bytes().to_vec()
    }
}

/// Parses `SECRET_KEY`. clap's `FromStr` parser would print a rejected key.
#[derive(Clone)]
pub struct SecretKeyParser;

impl TypedValueParser for SecretKeyParser {
    type Value = SecretKey;

    fn parse_ref(
        &self,
        _: &clap::Command,
        _: Option<&clap::Arg>,
        value: &OsStr,
    ) -> Result<SecretKey, clap::Error> {
        if value.len() < MIN_KEY_LENGTH {
            let message = format!("SECRET_KEY must have at least {MIN_KEY_LENGTH} characters\n");
            return Err(clap::Error::raw(ErrorKind::InvalidValue, message));
        }
        Ok(SecretKey(value.as_encoded_bytes().to_vec()))
    }
}
