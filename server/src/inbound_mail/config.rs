//! Settings of the SMTP listener.

use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::Args;
use ipnet::IpNet;
use rustls::ServerConfig;
use rustls::crypto::aws_lc_rs;
use rustls::pki_types::pem::PemObject;
use rustls::pki_types::{CertificateDer, PrivateKeyDer};
use tokio_rustls::TlsAcceptor;

#[derive(Clone, Args)]
pub struct InboundMailConfig {
    /// The address on which the inbound SMTP listener listens.
    #[arg(long, env, default_value = "127.0.0.1:2525")]
    pub inbound_smtp_address: SocketAddr,

    /// Networks of relays that have already checked SPF and DKIM. The sender must still be a member.
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_relays: Vec<IpNet>,

    /// The PEM certificate chain for STARTTLS. Without it, STARTTLS is not offered.
    #[arg(long, env, requires = "inbound_tls_key_file")]
    pub inbound_tls_certificate_file: Option<PathBuf>,

    /// The PEM private key of that certificate.
    #[arg(long, env, requires = "inbound_tls_certificate_file")]
    pub inbound_tls_key_file: Option<PathBuf>,

    /// The number of SMTP connections that may be open at once.
    #[arg(long, env, default_value_t = 500)]
    pub inbound_max_connections: usize,

    /// How long an SMTP client may stay silent.
    #[arg(long, env, default_value_t = 120, value_parser = clap::value_parser!(u64).range(1..=3600))]
    pub inbound_idle_timeout_seconds: u64,
}

impl InboundMailConfig {
    pub(super) fn is_trusted_relay(&self, client_ip: IpAddr) -> bool {
        self.trusted_relays
            .iter()
            .any(|network| network.contains(&client_ip))
    }

    pub(super) fn load_tls_acceptor(&self) -> anyhow::Result<Option<TlsAcceptor>> {
        let (Some(certificate_file), Some(key_file)) = (
            &self.inbound_tls_certificate_file,
            &self.inbound_tls_key_file,
        ) else {
            return Ok(None);
        };
        let certificates = CertificateDer::pem_file_iter(certificate_file)
            .and_then(Iterator::collect)
            .context("cannot read INBOUND_TLS_CERTIFICATE_FILE")?;
        let key =
            PrivateKeyDer::from_pem_file(key_file).context("cannot read INBOUND_TLS_KEY_FILE")?;
        let tls_config =
            ServerConfig::builder_with_provider(Arc::new(aws_lc_rs::default_provider()))
                .with_safe_default_protocol_versions()?
                .with_no_client_auth()
                .with_single_cert(certificates, key)
                .context("INBOUND_TLS_KEY_FILE does not match INBOUND_TLS_CERTIFICATE_FILE")?;
        Ok(Some(Arc::new(tls_config).into()))
    }
}
