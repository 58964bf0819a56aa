//! What a stretch of text is about, and whether two stretches are about the same thing.

use crate::language::{
    Terms, TextTerms, Word, WordClass, WordList, classify_word, is_activity, is_occasion, is_season,
};

#[derive(Debug, Clone, Default)]
pub struct Theme {
    /// Kinds of event or request: "trip", "disco", "dinner-money".
    pub occasions: Terms,
    broader_occasions: Terms,
    /// The words that tell two occasions of one kind apart: "chess" in "chess club".
    qualifiers: Terms,
    /// Capitalised words that do not open a sentence.
    names: Terms,
    /// Every distinctive term, those above included.
    pub terms: Terms,
}

impl Theme {
    /// `household_stems` are the names of children and schools, which are in letters on every topic.
    pub fn read(words: &[Word], text_terms: &TextTerms, household_stems: &Terms) -> Self {
        let is_distinctive = |word: &&Word| {
            classify_word(&word.stem) == WordClass::Distinctive
                && !household_stems.contains(&word.stem)
        };
        let mut theme = Self {
            terms: words
                .iter()
                .filter(is_distinctive)
                .map(|word| word.stem.clone())
                .collect(),
            broader_occasions: text_terms
                .broader
                .iter()
                .filter(|term| is_occasion(term))
                .cloned()
                .collect(),
            ..Self::default()
        };
        let concepts = &text_terms.concepts;
        for (concept, range) in concepts.iter().filter(|(concept, _)| is_occasion(concept)) {
            let preceding = words[..range.start].last().filter(|word| {
                is_distinctive(word) && word.span.end + 1 == words[range.start].span.start
            });
            theme
                .qualifiers
                .extend(preceding.map(|word| word.stem.clone()));
            theme.occasions.insert(concept.clone());
            theme.terms.insert(concept.clone());
        }
        for (index, pair) in words.windows(2).enumerate() {
            let is_person = WordList::Honorific.contains(&pair[0].text);
            let is_concept = concepts
                .iter()
                .any(|(concept, range)| is_occasion(concept) && range.contains(&(index + 1)));
            if pair[1].is_capitalised
                && is_distinctive(&&pair[1])
                && !is_season(&pair[1].stem)
                && !is_person
                && !is_concept
            {
                theme.names.insert(pair[1].stem.clone());
            }
        }
        theme
    }

    /// Counts the distinctive words of an event's title as names, capitalised or not.
    pub fn add_title(&mut self, title: &Self) {
        let names = title
            .terms
            .iter()
            .filter(|term| !is_occasion(term) && !is_season(term) && self.terms.contains(*term));
        self.names.extend(names.cloned().collect::<Vec<_>>());
    }

    pub fn add_broader_occasions(&mut self, terms: &[String]) {
        self.broader_occasions.extend(terms.iter().cloned());
    }

    pub fn extend(&mut self, other: &Self) {
        self.occasions.extend(other.occasions.iter().cloned());
        self.broader_occasions
            .extend(other.broader_occasions.iter().cloned());
        self.qualifiers.extend(other.qualifiers.iter().cloned());
        self.names.extend(other.names.iter().cloned());
        self.terms.extend(other.terms.iter().cloned());
    }

    pub fn shares_name(&self, other: &Self) -> bool {
        !self.names.is_disjoint(&other.names)
    }

    pub fn has_name_outside(&self, terms: &Terms) -> bool {
        !self.names.is_subset(terms)
    }

    /// Whether this text names a kind of occasion, and `other` only a broader kind.
    pub fn is_narrower_than(&self, other: &Self) -> bool {
        self.occasions.is_disjoint(&other.occasions)
            && self.occasions.is_disjoint(&other.broader_occasions)
            && !self.broader_occasions.is_disjoint(&other.occasions)
    }

    /// Whether this text describes, without naming it, the kind of occasion that `other` names.
    pub fn implies_occasion_of(&self, other: &Self) -> bool {
        !self.broader_occasions.is_disjoint(&other.occasions)
    }

    pub fn count_shared_terms(&self, other: &Self) -> usize {
        self.terms.intersection(&other.terms).count()
    }

    /// Whether this text mentions what `other` is about, by its name or as "the trip".
    pub fn refers_to(&self, other: &Self) -> bool {
        let is_without_conflict = self.occasions.is_empty()
            || other.occasions.is_empty() && other.broader_occasions.is_empty();
        let shares_name = !other.names.is_disjoint(&self.terms)
            && (is_without_conflict || !self.names.is_disjoint(&other.terms));
        (shares_name || self.shares_occasion(other)) && !self.has_other_qualifier(other)
    }

    /// Whether this text has enough of the words of `other` to single it out.
    pub fn names(&self, other: &Self) -> bool {
        let shared_count = self
            .terms
            .intersection(&other.terms)
            .filter(|term| !is_season(term))
            .count();
        (shared_count >= 2 || shared_count == 1 && other.terms.len() == 1)
            && !self.has_other_qualifier(other)
    }

    /// Whether this text names an occasion, and it is not the one that `other` is about.
    pub fn differs_from(&self, other: &Self) -> bool {
        !self.occasions.is_empty() && !self.refers_to(other)
    }

    /// Whether its occasions may all be parts of a larger one, as in "the workshop costs £4".
    pub fn has_only_activities(&self) -> bool {
        self.qualifiers.is_empty() && self.occasions.iter().all(|occasion| is_activity(occasion))
    }

    fn shares_occasion(&self, other: &Self) -> bool {
        // "The club" may be the breakfast club, but "chess club" is not.
        let is_general_name = |general: &Self, specific: &Self| {
            !general.occasions.is_disjoint(&specific.broader_occasions)
                && (general.qualifiers.is_empty()
                    || !general.qualifiers.is_disjoint(&specific.terms))
        };
        !self.occasions.is_disjoint(&other.occasions)
            || is_general_name(self, other)
            || is_general_name(other, self)
    }

    /// Whether this text qualifies its occasion ("the netball match") with a word that `other` lacks.
    pub fn has_unmatched_qualifier(&self, other: &Self) -> bool {
        !self.qualifiers.is_empty() && self.qualifiers.is_disjoint(&other.terms)
    }

    fn has_other_qualifier(&self, other: &Self) -> bool {
        self.has_unmatched_qualifier(other) && other.has_unmatched_qualifier(self)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::language::split_words;

    fn refers_to(text: &str, other_text: &str) -> bool {
        let read = |text: &str| {
            let words = split_words(text);
            Theme::read(&words, &TextTerms::find(&words), &Terms::new())
        };
        read(text).refers_to(&read(other_text))
    }

    #[test]
    fn a_bare_occasion_refers_to_a_named_one() {
        assert!(refers_to(
            "the trip is now cheaper",
            "our visit to the museum"
        ));
    }

    #[test]
    fn a_name_is_enough() {
        assert!(refers_to(
            "the price of Glenmore has fallen",
            "our residential at Glenmore"
        ));
    }

    #[test]
    fn two_clubs_are_different() {
        assert!(!refers_to("chess club", "drama club"));
    }
}
