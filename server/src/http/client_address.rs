//! The network address of the client, for rate limits.

use std::net::{IpAddr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::{IpNet, Ipv6Net};

use crate::error::ApiError;
use crate::state::AppState;

/// An IPv4 address, or an IPv6 /64 network since one subscriber holds all of it.
pub struct ClientAddress(pub String);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, app: &AppState) -> Result<Self, ApiError> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, app)
            .await
            .map_err(anyhow::Error::from)?;
        Ok(Self(
            match find_client_ip(peer.ip(), &parts.headers, &app.config.trusted_proxies) {
                IpAddr::V4(address) => address.to_string(),
                IpAddr::V6(address) => Ipv6Net::new_assert(address, 64).trunc().to_string(),
            },
        ))
    }
}

/// Walks X-Forwarded-For from the right, for as long as each hop is a trusted proxy.
fn find_client_ip(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let header_values = headers.get_all("x-forwarded-for");
    let mut hops = header_values
        .iter()
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .rev();
    let mut client = peer.to_canonical();
    while trusted_proxies
        .iter()
        .any(|network| network.contains(&client))
    {
        match hops
            .next()
            .and_then(|hop| hop.trim().parse::<IpAddr>().ok())
        {
            Some(hop) => client = hop.to_canonical(),
            None => break,
        }
    }
    client
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_with_header(header: &str, trusted_proxies: &[IpNet]) -> String {
        let headers =
            HeaderMap::from_iter([("x-forwarded-for".parse().unwrap(), header.parse().unwrap())]);
        find_client_ip("127.0.0.1".parse().unwrap(), &headers, trusted_proxies).to_string()
    }

    #[test]
    fn header_from_an_untrusted_peer_is_ignored() {
        assert_eq!(find_with_header("192.0.2.1", &[]), "127.0.0.1");
    }

    #[test]
    fn client_is_the_last_hop_before_the_trusted_proxies() {
        let trusted_proxies = ["127.0.0.0/8".parse().unwrap()];
        assert_eq!(
            find_with_header("192.0.2.1, 192.0.2.2", &trusted_proxies),
            "192.0.2.2"
        );
    }
}
