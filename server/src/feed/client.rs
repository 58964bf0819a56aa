//! Downloads a feed, within limits on address, redirects, time and size.

use std::error::Error;
use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;
use std::time::Duration;

use ipnet::IpNet;
use reqwest::dns::{Addrs, Name, Resolve, Resolving};
use reqwest::header::{ACCEPT, ETAG, HeaderName, IF_MODIFIED_SINCE, IF_NONE_MATCH, LAST_MODIFIED};
use reqwest::redirect::Policy;
use reqwest::{Client, Response, StatusCode};
use url::{Host, Url};

use super::address::is_address_allowed;
use crate::entity::school::FeedError;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(8);
/// For a request with its redirects and its body.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(20);
const MAX_REDIRECT_COUNT: usize = 5;
/// After decompression.
const MAX_BODY_BYTES: usize = 10 * 1024 * 1024;

#[derive(Debug, thiserror::Error)]
#[error("the host has no address that a feed may be fetched from")]
struct AddressRefused;

/// The response headers that a later conditional request quotes.
pub struct Validators {
    pub etag: Option<String>,
    pub last_modified: Option<String>,
}

pub enum Download {
    NotModified,
    Modified {
        body: Vec<u8>,
        validators: Validators,
    },
}

pub struct FeedClient {
    client: Client,
    guard: AddressGuard,
}

impl FeedClient {
    pub fn new(allowed_networks: &[IpNet]) -> reqwest::Result<Self> {
        let guard = AddressGuard {
            allowed_networks: allowed_networks.into(),
        };
        let client = Client::builder()
            // A proxy would resolve the host itself, out of the guard's sight.
            .no_proxy()
            .dns_resolver(guard.clone())
            .redirect(guard.clone().into_redirect_policy())
            // The URL often holds a secret.
            .referer(false)
            .user_agent(concat!("Bookbag/", env!("CARGO_PKG_VERSION")))
            .connect_timeout(CONNECT_TIMEOUT)
            .timeout(REQUEST_TIMEOUT)
            .pool_max_idle_per_host(0)
            .build()?;
        Ok(Self { client, guard })
    }

    /// Sends a conditional request when `validators` is given.
    pub async fn download(
        &self,
        url: &str,
        validators: Option<&Validators>,
    ) -> Result<Download, FeedError> {
        let response = match url.strip_prefix("webcal://") {
            // The scheme does not say whether the host has TLS.
            Some(rest) => match self
                .send_request(&format!("https://{rest}"), validators)
                .await
            {
                Err(FeedError::Unreachable) => {
                    self.send_request(&format!("http://{rest}"), validators)
                        .await
                }
                result => result,
            },
            None => self.send_request(url, validators).await,
        }?;
        match response.status() {
            StatusCode::NOT_MODIFIED if validators.is_some() => Ok(Download::NotModified),
            status if status.is_success() => Ok(Download::Modified {
                validators: Validators {
                    etag: get_header(&response, ETAG),
                    last_modified: get_header(&response, LAST_MODIFIED),
                },
                body: read_body(response).await?,
            }),
            StatusCode::NOT_FOUND | StatusCode::GONE => Err(FeedError::NotFound),
            // Like a sign-in page, these mean that the link is not a public calendar.
            StatusCode::UNAUTHORIZED | StatusCode::FORBIDDEN => Err(FeedError::NotACalendar),
            _ => Err(FeedError::Unreachable),
        }
    }

    async fn send_request(
        &self,
        url: &str,
        validators: Option<&Validators>,
    ) -> Result<Response, FeedError> {
        let url = Url::parse(url).map_err(|_| FeedError::NotFound)?;
        if self.guard.has_refused_literal(&url) {
            return Err(FeedError::AddressRefused);
        }
        let mut request = self
            .client
            .get(url)
            .header(ACCEPT, "text/calendar, */*;q=0.5");
        if let Some(etag) = validators.and_then(|validators| validators.etag.as_ref()) {
            request = request.header(IF_NONE_MATCH, etag);
        }
        if let Some(date) = validators.and_then(|validators| validators.last_modified.as_ref()) {
            request = request.header(IF_MODIFIED_SINCE, date);
        }
        request.send().await.map_err(classify_error)
    }
}

fn get_header(response: &Response, name: HeaderName) -> Option<String> {
    Some(response.headers().get(name)?.to_str().ok()?.to_owned())
}

async fn read_body(mut response: Response) -> Result<Vec<u8>, FeedError> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await.map_err(classify_error)? {
        if body.len() + chunk.len() > MAX_BODY_BYTES {
            return Err(FeedError::TooLarge);
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

fn classify_error(error: reqwest::Error) -> FeedError {
    let mut causes = std::iter::successors(error.source(), |&cause| cause.source());
    if causes.any(|cause| cause.is::<AddressRefused>()) {
        FeedError::AddressRefused
    } else {
        FeedError::Unreachable
    }
}

/// Checks names as the client's resolver, so the connection goes to the address that was checked.
#[derive(Clone)]
struct AddressGuard {
    allowed_networks: Arc<[IpNet]>,
}

impl AddressGuard {
    /// A host that is an IP address never reaches the resolver.
    fn has_refused_literal(&self, url: &Url) -> bool {
        let address: IpAddr = match url.host() {
            Some(Host::Ipv4(address)) => address.into(),
            Some(Host::Ipv6(address)) => address.into(),
            Some(Host::Domain(_)) | None => return false,
        };
        !is_address_allowed(address, &self.allowed_networks)
    }

    fn into_redirect_policy(self) -> Policy {
        Policy::custom(move |attempt| {
            if self.has_refused_literal(attempt.url()) {
                attempt.error(AddressRefused)
            } else {
                Policy::limited(MAX_REDIRECT_COUNT).redirect(attempt)
            }
        })
    }
}

impl Resolve for AddressGuard {
    fn resolve(&self, name: Name) -> Resolving {
        let allowed_networks = self.allowed_networks.clone();
        Box::pin(async move {
            let addresses: Vec<SocketAddr> = tokio::net::lookup_host((name.as_str(), 0))
                .await?
                .filter(|address| is_address_allowed(address.ip(), &allowed_networks))
                .collect();
            if addresses.is_empty() {
                return Err(AddressRefused.into());
            }
            Ok(Box::new(addresses.into_iter()) as Addrs)
        })
    }
}
