//! Lists the sentences that name children, and says where each stands relative to an item.

use std::ops::Range;

use super::feature::Relation;
use crate::audience::{ChildSet, Scope, is_group_news};
use crate::document::Document;
use crate::draft::Draft;
use crate::segment::Role;
use crate::token::TokenSlice;
use crate::vocabulary::Tag;

/// A sentence or a clause that names a child, a group or the whole school.
#[derive(Clone)]
pub struct GroupMention {
    pub sentence: usize,
    pub children: ChildSet,
    /// The index of its first group in `Document::tokens`.
    pub group_token: Option<usize>,
}

impl GroupMention {
    fn read(document: &Document, sentence: usize, mut tokens: Range<usize>) -> Option<Self> {
        let addressees = Scope::read(&document.tokens[tokens.clone()])?
            .select_children(&document.roster, document.get_pupils());
        Some(Self {
            sentence,
            children: addressees.children,
            group_token: tokens.find(|&index| document.tokens[index].has(Tag::GROUP)),
        })
    }

    /// Returns the mention in the clause of `draft`, where that is a part of this one's sentence.
    pub fn narrow_to(&self, document: &Document, draft: &Draft) -> Self {
        let is_in_part = self.sentence == draft.sentence
            && draft.clause != document.sentences[self.sentence].tokens;
        is_in_part
            .then(|| Self::read(document, self.sentence, draft.clause.clone()))
            .flatten()
            .unwrap_or_else(|| self.clone())
    }
}

pub fn list_group_mentions(document: &Document) -> Vec<GroupMention> {
    let sentences = document.sentences.iter().enumerate();
    sentences
        .filter(|(_, sentence)| sentence.has(Tag::GROUP | Tag::WHOLE_SCHOOL))
        .filter(|(index, _)| !is_group_news(document, *index))
        .filter_map(|(index, sentence)| {
            GroupMention::read(document, index, sentence.tokens.clone())
        })
        .collect()
}

/// Returns where the sentence at `index` stands, relative to `draft`.
pub fn find_relation(document: &Document, draft: &Draft, index: usize) -> Relation {
    let (own, other) = (
        &document.sentences[draft.sentence],
        &document.sentences[index],
    );
    if index == draft.sentence {
        let clause_tags = document.tokens[draft.clause.clone()].collect_tags();
        return match clause_tags.intersects(Tag::GROUP | Tag::WHOLE_SCHOOL) {
            true => Relation::Clause,
            false => Relation::Sentence,
        };
    }
    let (earlier, later) = match other.role {
        Role::Subject => return Relation::Subject,
        Role::Salutation => return Relation::Salutation,
        Role::Boilerplate => return Relation::Boilerplate,
        _ if own.heading == Some(index) => return Relation::Heading,
        Role::Heading => (Relation::EarlierHeading, Relation::LaterHeading),
        _ if own.paragraph == other.paragraph => {
            (Relation::EarlierInParagraph, Relation::LaterInParagraph)
        }
        _ if own.heading == other.heading => (Relation::EarlierInSection, Relation::LaterInSection),
        _ => (Relation::Earlier, Relation::Later),
    };
    if index < draft.sentence {
        earlier
    } else {
        later
    }
}
