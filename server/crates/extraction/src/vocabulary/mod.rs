//! The words and phrases that extraction knows, loaded once from the files that `entry` describes.

mod entry;
mod key;
mod tag;

use std::hash::BuildHasher;
use std::sync::LazyLock;

use hashbrown::HashTable;
use rustc_hash::{FxBuildHasher, FxHashMap};

use self::entry::{Entry, parse_entries};
use crate::scoring::Stem;
pub use key::WordKey;
pub use tag::{Tag, TagName};

pub static VOCABULARY: LazyLock<Vocabulary> = LazyLock::new(Vocabulary::load);
pub static UNKNOWN_TERM: Term = Term::new("", Tag::empty());

/// An index into `Vocabulary::terms`.
type TermId = u16;

/// The id of every term that is not in the vocabulary.
const UNKNOWN_ID: TermId = TermId::MAX;

/// A word or phrase of the vocabulary. The fields that every stage reads come first and share a cache line.
#[derive(Debug)]
#[repr(C, align(64))]
pub struct Term {
    key: WordKey,
    pub tags: Tag,
    /// The key of `text` in the scorer's weights.
    pub stem: Stem,
    /// A Bloom filter of the words that continue this term towards a phrase.
    next_words: u64,
    id: TermId,
    pub value: u8,
    /// Whether the term is an entry of several words.
    pub is_phrase: bool,
    /// Lower case. Empty for an unknown word.
    pub text: &'static str,
    /// The label from the section of `Tag::OBJECT`, which a word can have beside a verb's label.
    pub object_label: &'static str,
    pub label: &'static str,
}

impl Term {
    pub const fn new(text: &'static str, tags: Tag) -> Self {
        Self {
            key: WordKey::from_text(text),
            tags,
            stem: Stem::from_word(text.as_bytes()),
            next_words: 0,
            id: UNKNOWN_ID,
            value: 0,
            is_phrase: false,
            text,
            object_label: "",
            label: "",
        }
    }

    /// Whether this term is in the vocabulary.
    pub fn is_known(&self) -> bool {
        self.id != UNKNOWN_ID
    }

    /// Whether this term is `text`. Once inlined, a constant `text` costs one comparison of integers.
    #[inline(always)]
    pub fn has_text(&self, text: &str) -> bool {
        self.key.get_ending() == WordKey::from_text(text).get_ending()
            && (text.len() < WordKey::ENDING_LENGTH || self.text == text)
    }

    /// Whether a phrase starts with this term and goes on.
    pub fn has_continuations(&self) -> bool {
        self.next_words != 0
    }

    /// False where no phrase goes on from this term with `word`.
    pub fn may_precede(&self, word: &Term) -> bool {
        self.next_words & compute_filter_bit(word.id) != 0
    }

    fn add_entry(&mut self, entry: &Entry) {
        self.tags |= entry.tags;
        match entry.argument.map(|argument| (argument, argument.parse())) {
            Some((_, Ok(value))) => self.value = value,
            Some((label, _)) if entry.tags.contains(Tag::OBJECT) => self.object_label = label,
            Some((label, _)) => self.label = label,
            None => {}
        }
    }
}

fn compute_filter_bit(id: TermId) -> u64 {
    1 << (u32::from(id) % u64::BITS)
}

/// The tables hold ids, which keeps them small enough to stay in the processor's cache.
#[derive(Default)]
pub struct Vocabulary {
    terms: Vec<Term>,
    /// The words, hashed by `Term::key`.
    words: HashTable<TermId>,
    /// A trie of the phrases: the first words of a phrase and the next word give the term for both.
    continuations: FxHashMap<(TermId, TermId), TermId>,
}

impl Vocabulary {
    /// Returns the term for a word, and whether the word is its plural. A word with an entry of
    /// its own ("news") is not the plural of another ("new").
    #[inline(always)]
    pub fn find_term(&self, key: WordKey) -> Option<(&Term, bool)> {
        match self.find_word(key) {
            Some(term) => Some((term, false)),
            None if key.ends_with("s") => Some((self.find_singular(key)?, true)),
            None => None,
        }
    }

    /// Returns the term for `head` followed by `word`, where a phrase is or starts with them.
    pub fn find_continuation(&self, head: &Term, word: &Term) -> Option<&Term> {
        if !head.may_precede(word) {
            return None;
        }
        let id = self.continuations.get(&(head.id, word.id))?;
        Some(&self.terms[usize::from(*id)])
    }

    #[inline(always)]
    fn find_word(&self, key: WordKey) -> Option<&Term> {
        let get_term = |id: &TermId| &self.terms[usize::from(*id)];
        let hash = FxBuildHasher.hash_one(key);
        let id = self.words.find(hash, |id| get_term(id).key == key)?;
        Some(get_term(id))
    }

    fn find_singular(&self, plural: WordKey) -> Option<&Term> {
        let regular = self.find_word(plural.strip_suffix("s")?);
        regular
            .filter(|term| term.text.len() > 1)
            .or_else(|| {
                let term = self.find_word(plural.strip_suffix("es")?)?;
                term.text.ends_with(['h', 'x', 's', 'o']).then_some(term)
            })
            .or_else(|| self.find_word(plural.strip_suffix("ies")?.append(b'y')))
    }

    fn load() -> Self {
        let (phrase_entries, word_entries): (Vec<_>, Vec<_>) = parse_entries()
            .into_iter()
            .partition(|entry| entry.spelling.contains([' ', '/']));
        let mut vocabulary = Self::default();
        for entry in word_entries {
            let id = vocabulary.insert_word(entry.spelling);
            vocabulary.terms[usize::from(id)].add_entry(&entry);
        }
        for entry in phrase_entries {
            vocabulary.add_phrase(&entry);
        }
        vocabulary
    }

    fn add_phrase(&mut self, entry: &Entry) {
        let mut words = entry.spelling.split([' ', '/']);
        let mut id = self.intern_word(words.next().unwrap_or_default());
        for word in words {
            let word_id = self.intern_word(word);
            let terms = &mut self.terms;
            terms[usize::from(id)].next_words |= compute_filter_bit(word_id);
            let continuation = self.continuations.entry((id, word_id));
            id = *continuation.or_insert_with(|| push_term(terms, ""));
        }
        let term = &mut self.terms[usize::from(id)];
        if !term.is_phrase {
            *term = Term {
                id,
                next_words: term.next_words,
                is_phrase: true,
                ..Term::new(entry.spelling, Tag::empty())
            };
        }
        term.add_entry(entry);
    }

    /// Returns the id of the term that the lexer will find for `word`.
    fn intern_word(&mut self, word: &'static str) -> TermId {
        match self.find_term(WordKey::from_text(word)) {
            Some((term, _)) => term.id,
            None => self.insert_word(word),
        }
    }

    fn insert_word(&mut self, word: &'static str) -> TermId {
        if let Some(term) = self.find_word(WordKey::from_text(word)) {
            return term.id;
        }
        let id = push_term(&mut self.terms, word);
        let hash_term = |id: &TermId| FxBuildHasher.hash_one(self.terms[usize::from(*id)].key);
        self.words.insert_unique(hash_term(&id), id, hash_term);
        id
    }
}

fn push_term(terms: &mut Vec<Term>, text: &'static str) -> TermId {
    let id = TermId::try_from(terms.len()).expect("the vocabulary has too many terms for TermId");
    terms.push(Term {
        id,
        ..Term::new(text, Tag::empty())
    });
    id
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_plural_finds_its_singular() {
        for (plural, singular) in [
            ("trips", "trip"),
            ("parties", "party"),
            ("matches", "match"),
            ("uses", "use"),
        ] {
            let (term, is_plural) = VOCABULARY
                .find_term(WordKey::from_bytes(plural.bytes()))
                .unwrap();
            assert_eq!((term.text, is_plural), (singular, true));
        }
    }

    #[test]
    fn a_term_has_the_tags_of_all_its_headings() {
        let (term, _) = VOCABULARY.find_term(WordKey::from_bytes(*b"may")).unwrap();
        assert!(term.tags.contains(Tag::MONTH | Tag::MODAL));
    }

    #[test]
    fn texts_with_the_same_ending_differ() {
        let term = Term::new("half term break", Tag::empty());
        assert!(term.has_text("half term break"));
        assert!(!term.has_text("full term break"));
    }

    #[test]
    fn every_word_fits_a_key() {
        for term in VOCABULARY.terms.iter().filter(|term| !term.is_phrase) {
            assert!(term.text.len() < WordKey::CAPACITY, "{}", term.text);
        }
    }
}
