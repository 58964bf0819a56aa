//! Decides which addresses a feed may be fetched from. A feed URL is user input.

use std::net::IpAddr;
use std::sync::LazyLock;

use ipnet::IpNet;

/// The IANA special-purpose ranges that are not globally reachable, the IPv6 ranges that embed an
/// IPv4 address, and all of IPv6 outside global unicast (2000::/3).
static REFUSED_NETWORKS: LazyLock<Vec<IpNet>> = LazyLock::new(|| {
    [
        "0.0.0.0/8",
        "10.0.0.0/8",
        "100.64.0.0/10",
        "127.0.0.0/8",
        // Azure's platform endpoint, which lies in public address space.
        "168.63.129.16/32",
        "169.254.0.0/16",
        "172.16.0.0/12",
        "192.0.0.0/24",
        "192.0.2.0/24",
        "192.88.99.0/24",
        "192.168.0.0/16",
        "198.18.0.0/15",
        "198.51.100.0/24",
        "203.0.113.0/24",
        "224.0.0.0/3",
        "::/3",
        "2001::/23",
        "2001:db8::/32",
        "2002::/16",
        "3fff::/20",
        "4000::/2",
        "8000::/1",
    ]
    .iter()
    .map(|network| network.parse().expect("the network is in CIDR notation"))
    .collect()
});

/// Whether `address` is public, or lies in one of `allowed_networks`.
pub fn is_address_allowed(address: IpAddr, allowed_networks: &[IpNet]) -> bool {
    let address = address.to_canonical();
    let contains_address = |network: &IpNet| network.contains(&address);
    allowed_networks.iter().any(contains_address) || !REFUSED_NETWORKS.iter().any(contains_address)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[track_caller]
    fn assert_refused(addresses: &[&str]) {
        for address in addresses {
            assert!(
                !is_address_allowed(address.parse().unwrap(), &[]),
                "{address}"
            );
        }
    }

    #[test]
    fn loopback_and_unspecified_addresses_are_refused() {
        assert_refused(&["127.0.0.1", "127.255.0.9", "0.0.0.0", "::1", "::"]);
    }

    #[test]
    fn private_addresses_are_refused() {
        assert_refused(&[
            "10.1.2.3",
            "172.31.255.255",
            "192.168.1.1",
            "100.64.0.1",
            "fd12::1",
        ]);
    }

    #[test]
    fn link_local_and_metadata_addresses_are_refused() {
        assert_refused(&[
            "169.254.169.254",
            "168.63.129.16",
            "100.100.100.200",
            "fe80::1",
            "fd00:ec2::254",
        ]);
    }

    #[test]
    fn multicast_and_broadcast_addresses_are_refused() {
        assert_refused(&["224.0.0.1", "255.255.255.255", "ff02::1"]);
    }

    #[test]
    fn private_addresses_embedded_in_ipv6_are_refused() {
        assert_refused(&[
            "::ffff:10.0.0.1",
            "::10.0.0.1",
            "64:ff9b::a00:1",
            "2002:a00:1::",
        ]);
    }

    #[test]
    fn public_addresses_are_allowed() {
        for address in [
            "93.184.216.34",
            "172.32.0.1",
            "::ffff:93.184.216.34",
            "2a00:1450::1",
        ] {
            assert!(
                is_address_allowed(address.parse().unwrap(), &[]),
                "{address}"
            );
        }
    }

    #[test]
    fn configured_network_allows_only_its_own_addresses() {
        let networks = ["10.1.0.0/16".parse().unwrap()];
        assert!(is_address_allowed("10.1.2.3".parse().unwrap(), &networks));
        assert!(!is_address_allowed("10.2.2.3".parse().unwrap(), &networks));
    }
}
