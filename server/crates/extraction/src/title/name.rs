//! The text of a title, with the stems by which two titles are compared.

use smallvec::SmallVec;

use crate::lexer::repair_word;
use crate::token::{Case, Token, TokenSlice};
use crate::vocabulary::{Tag, VOCABULARY, WordKey};

const STEM_LENGTH: usize = 5;
/// Extra capacity for the words that a title adds to a phrase, to avoid a reallocation.
const SPARE_LENGTH: usize = 24;
/// Two names are joined into one title up to this many bytes.
const MAX_JOINED_LENGTH: usize = 54;
const MAX_TITLE_LENGTH: usize = 120;
/// A shorter run of capitals in a group label is a class code.
const MIN_GROUP_WORD_LENGTH: usize = 3;

/// The first letters of a word, packed into an integer with the initial in its lowest byte.
type Stem = u64;

/// The function words inside vocabulary phrases such as "last day of term".
const FILLER_STEMS: [Stem; 9] = [
    0,
    pack_stem(b"day"),
    pack_stem(b"of"),
    pack_stem(b"the"),
    pack_stem(b"and"),
    pack_stem(b"in"),
    pack_stem(b"to"),
    pack_stem(b"school"),
    pack_stem(b"up"),
];

#[derive(Debug, Clone, Default)]
pub struct Name {
    /// As it would stand inside a sentence.
    pub text: String,
    pub tags: Tag,
    stems: SmallVec<[Stem; 4]>,
    /// What stands for "Topic: detail" or "Name (remark)" inside another title.
    short_text: Option<String>,
}

impl Name {
    pub fn from_label(label: &str, tags: Tag) -> Self {
        let mut text = String::with_capacity(label.len() + SPARE_LENGTH);
        text.push_str(label);
        Self {
            text,
            tags,
            stems: label
                .as_bytes()
                .split(|byte| *byte == b' ')
                .take(3)
                .map(pack_stem)
                .collect(),
            short_text: None,
        }
    }

    pub fn from_tokens(text: &str, tokens: &[Token]) -> Self {
        let mut name = Self::default();
        name.push_tokens(text, tokens);
        name
    }

    pub fn push_text(&mut self, text: &str) {
        if self.text.is_empty() {
            self.text.reserve(text.len() + SPARE_LENGTH);
        }
        if !self.text.is_empty() && !text.is_empty() {
            self.text.push(' ');
        }
        self.text.push_str(text);
    }

    /// Appends the group `label`, without capitals that are only for emphasis: "YEAR 6" becomes "Year 6".
    pub fn push_group(&mut self, label: &str) {
        for word in label.split(' ') {
            self.push_text(word);
            if word.len() < MIN_GROUP_WORD_LENGTH
                || !word.bytes().all(|byte| byte.is_ascii_uppercase())
            {
                continue;
            }
            let term = VOCABULARY.find_term(WordKey::from_bytes(word.bytes()));
            let tags = term.map_or(Tag::empty(), |(term, _)| term.tags);
            if !tags.contains(Tag::ACRONYM) {
                let initial_length = usize::from(!tags.contains(Tag::CONJUNCTION));
                let start = self.text.len() - word.len();
                make_lower_case_from(&mut self.text, start + initial_length);
            }
        }
    }

    pub fn push_name(&mut self, other: &Name) {
        self.push_text(other.short_text.as_ref().unwrap_or(&other.text));
        self.tags |= other.tags;
        self.stems.extend_from_slice(&other.stems);
    }

    /// Whether the title would still be short with `other` joined to it.
    pub fn has_room_for(&self, other: &Name) -> bool {
        self.text.len() + other.text.len() <= MAX_JOINED_LENGTH
    }

    /// Appends a colon and `detail`.
    pub fn push_detail(&mut self, detail: &Name) {
        self.short_text.get_or_insert_with(|| self.text.clone());
        self.text.push(':');
        self.push_name(detail);
    }

    /// Appends `remark` in brackets. It has no part in comparisons or in other titles.
    pub fn push_remark(&mut self, remark: &Name) {
        self.short_text.get_or_insert_with(|| self.text.clone());
        self.text.extend([" (", &remark.text, ")"]);
    }

    /// Returns "`topic`: name". Inside another title the name stands alone.
    pub fn prefix_topic(self, mut topic: Name) -> Name {
        topic.push_detail(&self);
        Name {
            short_text: Some(self.text),
            ..topic
        }
    }

    /// Returns the "Chester Zoo" of "trip to Chester Zoo".
    pub fn get_destination(&self) -> Option<&str> {
        let (_, destination) = self.text.split_once(" to ")?;
        self.tags.contains(Tag::TRIP).then_some(destination)
    }

    /// Whether the name has the form "Topic: detail".
    pub fn has_detail(&self) -> bool {
        self.short_text.is_some()
    }

    /// Returns the two parts of "Topic: detail" or "Name (remark)".
    pub fn split_parts(&self) -> Option<(&str, &str)> {
        let index = memchr::memchr2(b':', b'(', self.text.as_bytes())?;
        let (first, rest) = self.text.split_at(index);
        let second = match rest.strip_prefix(": ") {
            Some(detail) => detail,
            None => rest.strip_prefix('(')?.strip_suffix(')')?,
        };
        Some((first.trim_end(), second))
    }

    /// Appends "for" and `purpose`.
    pub fn push_purpose(&mut self, purpose: &Name) {
        self.push_text("for");
        self.push_name(purpose);
    }

    pub fn push_tokens(&mut self, text: &str, tokens: &[Token]) {
        self.text.reserve(tokens.get_span().len() + SPARE_LENGTH);
        for (index, token) in tokens
            .iter()
            .enumerate()
            .filter(|(_, token)| !is_quotation_mark(token))
        {
            let previous = tokens.before(index, 1);
            let follows_space = index == 0
                || !token.is_attached()
                || (is_quotation_mark(previous) && !previous.is_attached());
            if follows_space && !self.text.is_empty() {
                self.text.push(' ');
            }
            let start = self.text.len();
            push_token(&mut self.text, text, token);
            if needs_lower_case(tokens, index, &self.text[start..]) {
                let initial = self.text[start..]
                    .chars()
                    .next()
                    .filter(|_| token.has(Tag::PROPER_NOUN | Tag::MONTH));
                make_lower_case_from(&mut self.text, start + initial.map_or(0, char::len_utf8));
            }
            self.tags |= token.term.tags;
            if token.is_content_word() {
                for stem in list_stems(text, token) {
                    self.stems.push(stem);
                }
            }
        }
    }

    /// Removes the regular plural ending of the last word.
    pub fn make_singular(&mut self) {
        if let Some(stem) = self.text.strip_suffix("ies") {
            self.text.replace_range(stem.len().., "y");
        } else if self.text.ends_with('s') {
            self.text.pop();
        }
    }

    pub fn word_count(&self) -> usize {
        1 + self.text.bytes().filter(|byte| *byte == b' ').count()
    }

    /// Whether the name is one noun with at most an ordinal: "meeting", "first session".
    pub fn is_bare(&self) -> bool {
        self.word_count() == 1 || (self.word_count() == 2 && self.tags.contains(Tag::ORDINAL))
    }

    /// Whether the names share a word that says what they are about.
    pub fn is_related(&self, other: &Name) -> bool {
        self.stems.iter().any(|stem| other.stems.contains(stem))
            || (self.tags & other.tags).contains(Tag::TRIP)
    }

    /// Whether this name has every such word of `other`.
    pub fn includes(&self, other: &Name) -> bool {
        let is_trip_word = |stem: &Stem| {
            self.tags.contains(Tag::TRIP)
                && [pack_stem(b"trip"), pack_stem(b"visit")].contains(stem)
        };
        other
            .stems
            .iter()
            .all(|stem| self.stems.contains(stem) || is_trip_word(stem))
    }

    /// Whether either name includes the other.
    pub fn is_nested_with(&self, other: &Name) -> bool {
        self.includes(other) || other.includes(self)
    }

    /// Counts the words of `tokens` that this name has.
    pub fn count_shared_words(&self, text: &str, tokens: &[Token]) -> usize {
        // Comparing initials first saves stemming most words.
        let may_share_stem = |token: &Token| {
            let initial = text.as_bytes()[token.start].to_ascii_lowercase();
            token.term.is_phrase || self.stems.iter().any(|stem| *stem as u8 == initial)
        };
        tokens
            .iter()
            .filter(|token| {
                (self.tags.contains(Tag::TRIP) && token.is_any(&["trip", "visit"]))
                    || (token.is_content_word()
                        && may_share_stem(token)
                        && list_stems(text, token).any(|stem| self.stems.contains(&stem)))
            })
            .count()
    }

    pub fn to_title(&self) -> String {
        Self::format_title(self.text.clone())
    }

    /// Shortens `title` at a space to `MAX_TITLE_LENGTH` characters, and capitalises it.
    pub fn format_title(mut title: String) -> String {
        if title.len() > MAX_TITLE_LENGTH
            && let Some((end, _)) = title.char_indices().nth(MAX_TITLE_LENGTH)
        {
            title.truncate(
                title[..end]
                    .rfind(' ')
                    .filter(|space| *space > 0)
                    .unwrap_or(end),
            );
        }
        // A closing quotation mark after a plural is read as part of that word.
        title.truncate(title.trim_end_matches(['\'', '’']).len());
        if let Some(initial) = title.get_mut(..1) {
            initial.make_ascii_uppercase();
        }
        title
    }
}

/// Returns the text of `tokens` on one line.
pub fn render_text(text: &str, tokens: &[Token]) -> String {
    let mut rendered = String::with_capacity(tokens.get_span().len());
    for token in tokens {
        if !rendered.is_empty() && !token.is_attached() {
            rendered.push(' ');
        }
        push_token(&mut rendered, text, token);
    }
    rendered
}

/// Appends the text of `token`, with its recognition errors repaired.
fn push_token(output: &mut String, text: &str, token: &Token) {
    let source = &text[token.span()];
    if token.is_plain {
        return output.push_str(source);
    }
    if !token.is_word() || source.bytes().any(|byte| byte == b'\n') {
        return push_word(output, source);
    }
    for (index, word) in source.split([' ']).enumerate() {
        if index > 0 {
            output.push(' ');
        }
        output.push_str(&repair_word(word));
    }
}

/// Appends `word` without the line breaks that wrapping put inside it.
fn push_word(output: &mut String, word: &str) {
    if !word.bytes().any(|byte| byte == b'\n') {
        return output.push_str(word);
    }
    for line in word
        .lines()
        .map(|line| line.trim_start_matches(['>', ' ']).trim_end())
    {
        match line.strip_suffix('-') {
            Some(start) => output.push_str(start),
            None => output.extend([line, " "]),
        }
    }
    output.truncate(output.trim_end().len());
}

fn list_stems<'a>(text: &'a str, token: &Token) -> impl Iterator<Item = Stem> + use<'a> {
    let max_word_count = if token.term.is_phrase { usize::MAX } else { 1 };
    text.as_bytes()[token.span()]
        .splitn(max_word_count, |byte| matches!(byte, b' ' | b'-'))
        .map(pack_stem)
        .filter(|stem| !FILLER_STEMS.contains(stem))
}

const fn pack_stem(word: &[u8]) -> Stem {
    let word = match word {
        [stem @ .., b'i', b'e', b's'] | [stem @ .., b'y' | b'Y' | b's' | b'S'] => stem,
        _ => word,
    };
    let (mut stem, mut index) = (0, 0);
    while index < word.len() && index < STEM_LENGTH && word[index].is_ascii_alphanumeric() {
        stem |= (word[index].to_ascii_lowercase() as Stem) << (8 * index);
        index += 1;
    }
    stem
}

fn is_quotation_mark(token: &Token) -> bool {
    token.is_any_symbol(&['\'', '"'])
}

/// Whether the token at `index`, written as `rendered`, has capitals only for emphasis or to start a sentence.
fn needs_lower_case(tokens: &[Token], index: usize, rendered: &str) -> bool {
    let token = &tokens[index];
    let may_change = index == 0 || token.case == Case::Upper;
    if !may_change || !token.is_word() || token.has(Tag::ACRONYM) {
        return false;
    }
    let is_title_case = || {
        let is_capitalised_word =
            |token: &Token| token.is_word() && token.is_capitalised() && !token.has(Tag::ACRONYM);
        tokens[1..].iter().any(is_capitalised_word) && !tokens.at(1).has(Tag::PREPOSITION)
    };
    let is_common_word =
        !token.term.tags.is_empty() && !token.has(Tag::HONORIFIC | Tag::PLATFORM | Tag::MONTH);
    let is_emphasised = token.case == Case::Upper
        && (is_common_word
            || token.has(Tag::MONTH)
            || (tokens.is_in_capitals() && token.span().len() > 3));
    let is_sentence_case = index == 0
        && is_common_word
        && !is_title_case()
        && (token.is_plain || !rendered.chars().skip(1).any(char::is_uppercase))
        && !token.has(Tag::PROPER_NOUN);
    is_emphasised || is_sentence_case
}

fn make_lower_case_from(text: &mut String, start: usize) {
    if text[start..].is_ascii() {
        text[start..].make_ascii_lowercase();
    } else {
        let word = text.split_off(start);
        text.push_str(&word.to_lowercase());
    }
}
