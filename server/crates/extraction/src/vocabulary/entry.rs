//! Parses the files in `vocabulary/`.
//!
//! A line `[TAG TAG]` gives its tags to the entries below it. Commas and line ends separate entries,
//! `|` separates spellings, and `= x` gives them a number or a label. A term may stand under several
//! headings. Plurals need no entry, and a hyphen in a letter matches a space in a phrase.

use super::Tag;

const TABLES: [&str; 7] = [
    include_str!("../../vocabulary/grammar.txt"),
    include_str!("../../vocabulary/calendar.txt"),
    include_str!("../../vocabulary/audience.txt"),
    include_str!("../../vocabulary/nouns.txt"),
    include_str!("../../vocabulary/requests.txt"),
    include_str!("../../vocabulary/cues.txt"),
    include_str!("../../vocabulary/layout.txt"),
];

pub struct Entry {
    pub spelling: &'static str,
    pub tags: Tag,
    pub argument: Option<&'static str>,
}

pub fn parse_entries() -> Vec<Entry> {
    let mut entries = Vec::new();
    let mut tags = Tag::empty();
    let lines = TABLES.iter().flat_map(|table| table.lines());
    for line in lines.filter(|line| !line.is_empty() && !line.starts_with('#')) {
        if let Some(names) = line.strip_prefix('[') {
            tags = names
                .trim_end_matches(']')
                .split(' ')
                .map(|name| Tag::from_name(name).unwrap_or_else(|| panic!("unknown tag {name}")))
                .fold(Tag::empty(), Tag::union);
            continue;
        }
        for definition in line.split(", ") {
            let (spellings, argument) = match definition.split_once(" = ") {
                Some((spellings, argument)) => (spellings, Some(argument)),
                None => (definition, None),
            };
            entries.extend(spellings.split('|').map(|spelling| Entry {
                spelling,
                tags,
                argument,
            }));
        }
    }
    entries
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_spelling_is_lower_case_and_trimmed() {
        for Entry { spelling, .. } in parse_entries() {
            assert!(!spelling.is_empty());
            assert_eq!(spelling, spelling.trim().to_lowercase());
        }
    }
}
