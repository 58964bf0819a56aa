//! Recognises the single lines that mail clients write: markers, rules, signatures, attributions.

use std::sync::LazyLock;

use regex::Regex;

use super::header_block::HeaderBlock;
use super::header_date::parse_header_date;

const MARKER_PHRASES: &str = "(?:begin |start of |end |end of )?forwarded (?:message|e-?mail)\
    |original (?:message|e-?mail|appointment)\
    |(?:début du )?message (?:transféré|réexpédié|d['’]origine|original)\
    |(?:anfang der )?(?:weitergeleiteten?|ursprüngliche|original-?) ?nachricht\
    |(?:inicio del )?mensaje (?:reenviado|original)\
    |(?:inizio )?messaggio (?:inoltrato|originale)\
    |(?:início da )?mensagem (?:encaminhada|reencaminhada|original)\
    |(?:begin )?(?:doorgestuurd|oorspronkelijk) bericht\
    |(?:początek )?przekaz\\w+ wiadomoś\\w+|wiadomość (?:oryginalna|przekazana)|oryginalna wiadomość\
    |mesaj(?:ul)? (?:redirecționat|original)\
    |neges (?:wreiddiol|a anfonwyd ymlaen|wedi['’]i hanfon ymlaen)";

/// A phrase between dashes anywhere in a line, or a phrase on a line of its own.
static MARKER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(&format!(
        r"(?i)[-=—─_]{{2,}}\s*(?:{MARKER_PHRASES}|forwarded (?:message from|by) .+?)\s*[-=—─_]{{2,}}|^[\s*]*(?:{MARKER_PHRASES})\s*:?[\s*]*$"
    ))
    .expect("MARKER is a valid pattern")
});

static DEVICE_SIGNATURE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?xi)^(?:
            (?:get|sent\ (?:from|with|via|using))\ (?:my\ |the\ |all\ new\ )*\[?
            (?:iphone|ipad|android|galaxy|samsung|huawei|xperia|pixel|blackberry|smartphone|phone|mobile
              |outlook|mail|windows|yahoo|aol|sky|bt|gmail|gmx|proton|spark|bluemail|fastmail)
            (?:\W(?:[^0-9£]|k-9){0,60}(?:10|11)?)?(?:[<(]https?://\S+[^0-9£]{0,30})?
          | yahoo\ mail:\ search.*
          | (?:envoyé\ de\ mon|enviado\ d\w+\ m\w+|wysłane\ z|von\ meinem)\ \w+(?:\ gesendet)?
        )$",
    )
    .expect("DEVICE_SIGNATURE is a valid pattern")
});

/// "On Fri, 16 Oct 2026 at 15:42, Oakfield <office@oakfield.example> wrote:"
static ATTRIBUTION: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"^(?:-+ )?On (?<date>.{6,50}?\d:\d\d(?::\d\d)?(?:\s?[AaPp][Mm])?(?: [A-Z]{3}\b)?(?: ?[+-]\d\d:?\d\d)?),? (?<sender>.+?),? wrote(?::| -+)$",
    )
    .expect("ATTRIBUTION is a valid pattern")
});

const RULE_CHARACTERS: [char; 5] = ['-', '=', '_', '—', '─'];
const MAX_BOILERPLATE_LINE_BYTES: usize = 250;

/// Returns the text before and after a forward marker in `line`.
pub(super) fn split_marker(line: &str) -> Option<(&str, &str)> {
    let is_candidate = line.trim_end_matches('*').ends_with(':')
        || line.ends_with("essage")
        || ["--", "==", "__", "——", "──"]
            .iter()
            .any(|dashes| line.contains(dashes));
    if !is_candidate {
        return None;
    }
    let marker = MARKER.find(line)?;
    Some((line[..marker.start()].trim(), line[marker.end()..].trim()))
}

pub(super) fn is_rule(line: &str) -> bool {
    line.len() >= 3 && line.trim_start().trim_matches(RULE_CHARACTERS).is_empty()
}

pub(super) fn is_device_signature(line: &str) -> bool {
    let line = line.trim_start();
    line.len() <= MAX_BOILERPLATE_LINE_BYTES
        && ["Sent ", "Get ", "Yahoo ", "Env", "Wys", "Von "]
            .iter()
            .any(|prefix| line.starts_with(prefix))
        && DEVICE_SIGNATURE.is_match(line)
}

/// Parses the attribution above a quoted letter, which may be wrapped onto a second line.
pub(super) fn parse_attribution(lines: &[&str]) -> Option<HeaderBlock<'static>> {
    if !lines[0].trim_start_matches(['-', ' ']).starts_with("On ") {
        return None;
    }
    let line_count = 1 + lines.iter().take(2).position(|line| {
        line.len() <= MAX_BOILERPLATE_LINE_BYTES
            && line.trim_end_matches([':', '-', ' ']).ends_with("wrote")
    })?;
    let attribution = lines[..line_count].join(" ").replace("< ", "<");
    let captures = ATTRIBUTION.captures(attribution.trim())?;
    Some(HeaderBlock {
        sender: Some(captures["sender"].to_owned()),
        subject: None,
        date: Some(parse_header_date(&captures["date"])?),
        line_count,
        trailing_text: "",
    })
}
