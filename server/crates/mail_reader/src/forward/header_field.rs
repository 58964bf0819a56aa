//! Parses one `Label: value` line of a forwarded message's headers.

use std::sync::LazyLock;

use regex::Regex;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum FieldName {
    From,
    Date,
    Subject,
    To,
    Cc,
    Bcc,
    ReplyTo,
    /// A header that carries nothing of use, such as `Importance`.
    Other,
}

impl FieldName {
    pub fn holds_addresses(self) -> bool {
        !matches!(self, Self::Date | Self::Subject | Self::Other)
    }

    /// Labels in English, Welsh and the languages that UK families' phones are most often set to.
    fn from_label(label: &str) -> Option<Self> {
        Some(match label.to_lowercase().as_str() {
            "from" | "oddi wrth" | "gan" | "de" | "von" | "da" | "van" | "od" | "nadawca"
            | "de la" | "expéditeur" | "från" | "fra" | "от" | "kimden" => Self::From,
            "date"
            | "sent"
            | "date sent"
            | "dyddiad"
            | "anfonwyd"
            | "wedi anfon"
            | "envoyé"
            | "envoyé le"
            | "datum"
            | "gesendet"
            | "fecha"
            | "enviado"
            | "enviado el"
            | "data"
            | "inviato"
            | "enviada"
            | "enviada em"
            | "verzonden"
            | "wysłano"
            | "wysłane"
            | "trimis"
            | "dată"
            | "skickat"
            | "sendt"
            | "dato"
            | "дата"
            | "отправлено"
            | "tarih" => Self::Date,
            "subject" | "pwnc" | "testun" | "objet" | "sujet" | "betreff" | "asunto"
            | "oggetto" | "assunto" | "onderwerp" | "temat" | "subiect" | "ämne" | "emne"
            | "тема" | "konu" => Self::Subject,
            "to" | "at" | "i" | "à" | "pour" | "an" | "para" | "a" | "aan" | "do" | "adresat"
            | "către" | "till" | "til" | "кому" | "kime" => Self::To,
            "cc" | "copi" | "copie" | "kopie" | "kopia" | "dw" => Self::Cc,
            "bcc" => Self::Bcc,
            "reply-to" | "reply to" | "ateb i" | "répondre à" | "antwort an" | "responder a"
            | "rispondi a" | "antwoord aan" | "odpowiedź-do" => Self::ReplyTo,
            "importance" | "priority" | "sensitivity" | "organization" | "organisation"
            | "attachment" | "attachments" | "sender" | "sent by" | "message-id"
            | "delivered-to" | "return-path" | "mime-version" | "content-type" => Self::Other,
            label
                if ["x-", "list-", "resent-", "thread-"]
                    .iter()
                    .any(|prefix| label.starts_with(prefix)) =>
            {
                Self::Other
            }
            _ => return None,
        })
    }
}

#[derive(Debug, Clone, Copy)]
pub(super) struct Field<'a> {
    pub name: FieldName,
    pub value: &'a str,
}

const MAX_LABEL_BYTES: usize = 28;

static INLINE_LABEL: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:From|Sent|Date|Reply-To|To|Cc|CC|Subject):")
        .expect("INLINE_LABEL is a valid pattern")
});

/// Accepts bold (`*From:*`), spaced (`De :`) and tabulated (`From: | …`) labels.
pub(super) fn parse_field(line: &str) -> Option<Field<'_>> {
    let is_decoration = |character: char| character.is_whitespace() || "*|".contains(character);
    let line = line.trim_start();
    let colon_index = line
        .bytes()
        .take(MAX_LABEL_BYTES)
        .position(|byte| byte == b':')?;
    Some(Field {
        name: FieldName::from_label(line[..colon_index].trim_matches(is_decoration))?,
        value: line[colon_index + 1..].trim_matches(is_decoration),
    })
}

/// Splits a line on which a client ran the headers together, as far as `Subject`.
pub(super) fn split_inline_fields(line: &str) -> Vec<Field<'_>> {
    let mut fields: Vec<Field> = Vec::new();
    let mut next_field = parse_field(line);
    while let Some(mut field) = next_field.take() {
        let is_repeated = |name| name == field.name || fields.iter().any(|seen| seen.name == name);
        if field.name != FieldName::Subject
            && let Some(label) = INLINE_LABEL.find(field.value)
        {
            next_field =
                parse_field(&field.value[label.start()..]).filter(|next| !is_repeated(next.name));
            if next_field.is_some() {
                field.value = field.value[..label.start()].trim_end_matches([' ', '*']);
            }
        }
        fields.push(field);
    }
    fields
}
