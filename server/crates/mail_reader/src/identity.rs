//! What identifies a message and its author, read without decoding the body.

use mail_parser::HeaderName;

use crate::mime_part::MimePart;

pub struct MailIdentity<'a> {
    /// The lower-case `From` address. `None` unless the message has exactly one.
    pub from_address: Option<String>,
    pub message_id: Option<String>,
    /// Everything after the headers, to which relays add nothing.
    pub raw_body: &'a [u8],
}

pub fn read_identity(raw_message: &[u8]) -> MailIdentity<'_> {
    let root = MimePart::parse(raw_message);
    let headers = root.headers.parts.iter().flat_map(|part| &part.headers);
    let get_values = |name: HeaderName<'static>| {
        headers
            .clone()
            .filter(move |header| header.name == name)
            .map(|header| &header.value)
    };
    let from_address = match get_values(HeaderName::From).collect::<Vec<_>>()[..] {
        [value] => value
            .as_address()
            .filter(|mailboxes| mailboxes.iter().count() == 1)
            .and_then(|mailboxes| mailboxes.first()?.address()),
        _ => None,
    };
    MailIdentity {
        from_address: from_address.map(str::to_lowercase),
        message_id: get_values(HeaderName::MessageId)
            .find_map(|value| value.as_text())
            .map(str::to_owned),
        raw_body: root.body,
    }
}
