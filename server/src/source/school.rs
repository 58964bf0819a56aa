//! Learns which school a source came from, so that a later letter that names none is matched too.

use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr};
use uuid::Uuid;

use crate::database::build_statement;

const MAX_DOMAINS_PER_SCHOOL: i32 = 20;
/// Mailbox providers and school messaging services, whose domains say nothing about a school.
const SHARED_DOMAIN_LABELS: [&str; 24] = [
    "aol",
    "btinternet",
    "gmail",
    "googlemail",
    "hotmail",
    "icloud",
    "live",
    "outlook",
    "sky",
    "yahoo",
    "arbor-education",
    "bromcomcloud",
    "classcharts",
    "classdojo",
    "groupcall",
    "mychildatschool",
    "parentmail",
    "parentpay",
    "schoolcomms",
    "schoolgateway",
    "schoolping",
    "scopay",
    "teachers2parents",
    "weduc",
];

pub(super) async fn learn_sender_domain(
    transaction: &DatabaseTransaction,
    school_id: Uuid,
    original_sender: &str,
) -> Result<(), DbErr> {
    let Some(domain) = find_own_domain(original_sender) else {
        return Ok(());
    };
    let statement = build_statement(
        "UPDATE school SET sender_domains = array_append(sender_domains, $2)
         WHERE id = $1 AND $2 <> ALL (sender_domains) AND cardinality(sender_domains) < $3",
        [
            school_id.into(),
            domain.into(),
            MAX_DOMAINS_PER_SCHOOL.into(),
        ],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

fn find_own_domain(sender: &str) -> Option<String> {
    let (_, rest) = sender.rsplit_once('@')?;
    let domain = rest.split(['>', ' ']).next()?.to_lowercase();
    let is_shared = domain
        .split('.')
        .any(|label| SHARED_DOMAIN_LABELS.contains(&label));
    (!is_shared && domain.contains('.')).then_some(domain)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn school_domain_is_found() {
        assert_eq!(
            find_own_domain("Office <a@Oakfield.example>").unwrap(),
            "oakfield.example"
        );
    }

    #[test]
    fn messaging_service_domain_is_ignored() {
        assert_eq!(
            find_own_domain("Oakfield <a@mail.parentmail.example>"),
            None
        );
    }
}
