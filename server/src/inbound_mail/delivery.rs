//! Turns a received message into a source of the household whose member sent it.

use std::net::IpAddr;

use bookbag_mail_reader::{Mail, MailError, MailIdentity, read_identity, read_mail};
use bytes::Bytes;
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter, QuerySelect, QueryTrait};
use sha2::{Digest, Sha256};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use super::reply::{self, Reply};
use super::sender_check::{Verdict, check_envelope_sender, check_from_address};
use crate::auth::CurrentMember;
use crate::entity::source::SourceKind;
use crate::entity::{household, member, user_email};
use crate::household::INBOUND_PREFIX;
use crate::source::{NewFile, NewSource, receive_source};
use crate::state::App;

pub struct Envelope {
    pub client_ip: IpAddr,
    pub helo_domain: String,
    /// The MAIL FROM address, which is empty for a bounce.
    pub sender: String,
    /// The lower-case local part of each RCPT TO address.
    pub mailboxes: Vec<String>,
}

/// A member of an addressed household, and the address of theirs that the message names.
struct Sender {
    membership: CurrentMember,
    address: String,
}

/// Answers 250 only after the source is committed, with its items or its job.
pub async fn deliver_message(app: &App, envelope: &Envelope, raw_message: Bytes) -> Reply {
    try_delivery(app, envelope, raw_message)
        .await
        .unwrap_or_else(|error| {
            tracing::error!(
                error = format!("{error:#}"),
                "cannot store an inbound message"
            );
            reply::STORAGE_FAILURE
        })
}

async fn try_delivery(app: &App, envelope: &Envelope, raw_message: Bytes) -> anyhow::Result<Reply> {
    let identity = read_identity(&raw_message);
    let sender = match authenticate_sender(app, envelope, &identity, &raw_message).await? {
        Ok(sender) => sender,
        Err(refusal) => return Ok(refusal),
    };
    let is_automatic_forward = identity.from_address.as_ref() != Some(&sender.address);
    let (mail, delivery_hash) =
        spawn_blocking(move || (read_mail(&raw_message), hash_delivery(&raw_message))).await?;
    let mut mail = match mail {
        Ok(mail) => mail,
        Err(MailError::AttachmentsTooLarge) => return Ok(reply::MESSAGE_TOO_LARGE),
        Err(MailError::TooComplex) => return Ok(reply::MESSAGE_TOO_COMPLEX),
    };
    if is_automatic_forward {
        mail.take_origin_from_headers();
    }
    let source = build_source(mail, sender.address, delivery_hash);
    receive_source(app, &sender.membership, source).await?;
    Ok(reply::ACCEPTED)
}

async fn authenticate_sender(
    app: &App,
    envelope: &Envelope,
    identity: &MailIdentity<'_>,
    raw_message: &[u8],
) -> Result<Result<Sender, Reply>, DbErr> {
    let is_trusted = app.config.inbound_mail.is_trusted_relay(envelope.client_ip);
    let envelope_sender = envelope.sender.to_lowercase();
    let from_candidates = identity
        .from_address
        .iter()
        .map(|address| (address.clone(), true));
    let envelope_candidates =
        [strip_suffix(&envelope_sender), envelope_sender].map(|address| (address, false));
    let mut refusal = reply::SENDER_REFUSED;
    for (address, is_from_header) in from_candidates.chain(envelope_candidates) {
        let Some(membership) = find_addressed_member(app, envelope, &address).await? else {
            continue;
        };
        let verdict = match (is_trusted, is_from_header) {
            (true, _) => Verdict::Pass,
            (false, true) => check_from_address(app, envelope, &address, raw_message).await,
            (false, false) => check_envelope_sender(app, envelope).await,
        };
        match verdict {
            Verdict::Pass => {
                return Ok(Ok(Sender {
                    membership,
                    address,
                }));
            }
            Verdict::DnsFailure => refusal = reply::DNS_FAILURE,
            Verdict::Fail => {}
        }
    }
    Ok(Err(refusal))
}

/// The member who owns `address`, if the envelope names their household's alias.
async fn find_addressed_member(
    app: &App,
    envelope: &Envelope,
    address: &str,
) -> Result<Option<CurrentMember>, DbErr> {
    if address.contains('\0') {
        return Ok(None);
    }
    let owner_id = user_email::Entity::find_by_id(address)
        .select_only()
        .column(user_email::Column::UserId)
        .into_query();
    let row = member::Entity::find()
        .filter(member::Column::UserId.in_subquery(owner_id))
        .find_also_related(household::Entity)
        .filter(household::Column::DeletedAt.is_null())
        .one(&app.inbound_database)
        .await?;
    let Some((member, Some(household))) = row else {
        return Ok(None);
    };
    let is_addressed = envelope
        .mailboxes
        .iter()
        .any(|mailbox| mailbox.strip_prefix(INBOUND_PREFIX) == Some(&household.inbound_alias));
    Ok(is_addressed.then_some(CurrentMember { member, household }))
}

/// An automatic forward's envelope sender is the member's address with a `+suffix`.
fn strip_suffix(address: &str) -> String {
    match (address.split_once('+'), address.rsplit_once('@')) {
        (Some((mailbox, _)), Some((_, domain))) => format!("{mailbox}@{domain}"),
        _ => address.to_owned(),
    }
}

/// Without a Message-ID, the whole message is compared, since many letters share a short body.
fn hash_delivery(raw_message: &[u8]) -> Vec<u8> {
    let identity = read_identity(raw_message);
    match identity.message_id {
        Some(message_id) => Sha256::new()
            .chain_update(message_id)
            .chain_update([0])
            .chain_update(identity.raw_body)
            .finalize()
            .to_vec(),
        None => Sha256::digest(raw_message).to_vec(),
    }
}

fn build_source(mail: Mail, sender_address: String, delivery_hash: Vec<u8>) -> NewSource {
    let files = mail.attachments.into_iter().map(|attachment| NewFile {
        name: attachment.name,
        kind: attachment.kind,
        content: attachment.content,
        needs_reading: true,
    });
    NewSource {
        id: Uuid::now_v7(),
        kind: SourceKind::Email,
        sender_address: Some(sender_address),
        subject: mail
            .subject
            .filter(|subject| !subject.trim().is_empty())
            .or(mail.letter.original_subject),
        body_text: mail.letter.text,
        original_sender: mail.letter.original_sender,
        original_date: mail.letter.original_date,
        delivery_hash: Some(delivery_hash),
        files: files.collect(),
    }
}
