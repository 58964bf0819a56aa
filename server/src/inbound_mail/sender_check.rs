//! Decides with SPF and DKIM whether a message really comes from the address that it names.

use std::time::Duration;

use mail_auth::spf::verify::SpfParameters;
use mail_auth::{AuthenticatedMessage, DkimResult, SpfResult};
use tokio::time::timeout;

use super::delivery::Envelope;
use crate::state::App;

const DNS_TIMEOUT: Duration = Duration::from_secs(20);

/// Ordered so that the best of several checks is their maximum.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Verdict {
    Fail,
    DnsFailure,
    Pass,
}

/// DKIM does not sign the envelope, so SPF alone vouches for its sender.
pub async fn check_envelope_sender(app: &App, envelope: &Envelope) -> Verdict {
    let parameters = SpfParameters::verify_mail_from(
        envelope.client_ip,
        &envelope.helo_domain,
        &app.config.inbound_domain,
        &envelope.sender,
    );
    let output = timeout(DNS_TIMEOUT, app.services.resolver.verify_spf(parameters)).await;
    match output.map(|output| output.result()) {
        Ok(SpfResult::Pass) => Verdict::Pass,
        Ok(SpfResult::TempError) | Err(_) => Verdict::DnsFailure,
        Ok(_) => Verdict::Fail,
    }
}

/// DMARC's test, applied whether or not the domain publishes a policy.
pub async fn check_from_address(
    app: &App,
    envelope: &Envelope,
    from_address: &str,
    raw_message: &[u8],
) -> Verdict {
    let from_domain = get_domain(from_address);
    let spf_verdict = if is_aligned(get_domain(&envelope.sender), from_domain) {
        check_envelope_sender(app, envelope).await
    } else {
        Verdict::Fail
    };
    if spf_verdict == Verdict::Pass {
        return spf_verdict;
    }
    spf_verdict.max(check_signatures(app, from_domain, raw_message).await)
}

async fn check_signatures(app: &App, from_domain: &str, raw_message: &[u8]) -> Verdict {
    let Some(mut message) = AuthenticatedMessage::parse(raw_message) else {
        return Verdict::Fail;
    };
    message
        .dkim_headers
        .retain(|signature| is_aligned(&signature.header.d, from_domain));
    let Ok(outputs) = timeout(DNS_TIMEOUT, app.services.resolver.verify_dkim(&message)).await
    else {
        return Verdict::DnsFailure;
    };
    let verdicts = outputs.iter().map(|output| match output.result() {
        DkimResult::Pass => Verdict::Pass,
        DkimResult::TempError(_) => Verdict::DnsFailure,
        _ => Verdict::Fail,
    });
    verdicts.max().unwrap_or(Verdict::Fail)
}

fn get_domain(address: &str) -> &str {
    address.rsplit_once('@').map_or("", |(_, domain)| domain)
}

/// DMARC's relaxed alignment: both domains have the same registrable domain.
fn is_aligned(domain: &str, other_domain: &str) -> bool {
    let get_registrable = |domain: &str| psl::domain_str(&domain.to_lowercase()).map(str::to_owned);
    get_registrable(domain)
        .is_some_and(|registrable| Some(registrable) == get_registrable(other_domain))
}
