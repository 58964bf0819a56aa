//! Lists the sentences that name children, and says where each stands relative to an item.

use super::feature::Relation;
use crate::audience::{ChildSet, Scope, is_group_news};
use crate::document::Document;
use crate::draft::Draft;
use crate::entity::GroupKind;
use crate::scoring::Stem;
use crate::segment::Role;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// A sentence that names a child, a group or the whole school.
pub struct GroupMention {
    pub sentence: usize,
    pub children: ChildSet,
    /// No prose stands before it.
    pub is_in_opening: bool,
    /// `None` where the sentence names only the whole school.
    pub first_group: Option<GroupWording>,
}

/// The kind of a group, and the tokens on each side of it.
pub struct GroupWording {
    pub kind: GroupKind,
    pub previous_stem: Stem,
    pub next_stem: Stem,
}

impl GroupMention {
    /// Returns the children that this mention offers to `draft`: in its own sentence, those of its clause.
    pub fn find_children(&self, document: &Document, draft: &Draft) -> ChildSet {
        let is_in_part = self.sentence == draft.sentence
            && draft.clause != document.sentences[self.sentence].tokens;
        is_in_part
            .then(|| read_children(document, &document.tokens[draft.clause.clone()]))
            .flatten()
            .unwrap_or(self.children)
    }
}

pub fn list_group_mentions(document: &Document) -> Vec<GroupMention> {
    let sentences = &document.sentences;
    let opening_length = sentences
        .iter()
        .take_while(|sentence| sentence.role != Role::Prose)
        .count();
    let read_mention = |index: usize| {
        let words = document.get_words(index);
        Some(GroupMention {
            sentence: index,
            children: read_children(document, words)?,
            is_in_opening: index <= opening_length,
            first_group: read_first_group(words),
        })
    };
    (0..sentences.len())
        .filter(|&index| sentences[index].has(Tag::GROUP | Tag::WHOLE_SCHOOL))
        .filter(|&index| !is_group_news(document, index))
        .filter_map(read_mention)
        .collect()
}

fn read_children(document: &Document, words: &[Token]) -> Option<ChildSet> {
    let addressees = Scope::read(words)?.select_children(&document.roster, document.get_pupils());
    Some(addressees.children)
}

fn read_first_group(words: &[Token]) -> Option<GroupWording> {
    words.iter().enumerate().find_map(|(index, token)| {
        Some(GroupWording {
            kind: token.as_group()?.kind,
            previous_stem: Stem::from_neighbour(words.before(index, 1)),
            next_stem: Stem::from_neighbour(words.at(index + 1)),
        })
    })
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
