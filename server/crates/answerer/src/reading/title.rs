//! Reads what a letter's subject, or a photographed page's heading, says about the whole of it.

use super::{Statement, letter::Line, theme::Theme};
use crate::{
    Source,
    language::{Cue, Terms, Word, WordClass, WordList, classify_word, is_activity, split_words},
};

/// A letter with this many dated events is a newsletter, whatever its title.
const NEWSLETTER_EVENT_COUNT: usize = 4;

const MAX_NOTICE_LINE_COUNT: usize = 6;

pub struct Title<'a> {
    pub whole: Statement<'a>,
    /// "Reindeer and library books" has two.
    pub parts: Vec<Statement<'a>>,
    pub is_on_one_subject: bool,
}

impl<'a> Title<'a> {
    pub fn read(
        source: &'a Source,
        lines: &[Line],
        event_count: usize,
        household_stems: &Terms,
    ) -> Self {
        let headings = lines.iter().take_while(|line| line.is_heading());
        let text = match source.subject.as_deref() {
            None | Some("") => {
                Vec::from_iter(headings.map(|line| line.statement.text.as_str())).join(" ")
            }
            Some(subject) => subject.to_owned(),
        };
        let read = |text: &str| {
            Statement::read(text.to_owned(), source, source.written_on, household_stems)
        };
        let whole = read(&text);
        let occasions = &whole.theme.occasions;
        let part_texts: Vec<_> = text
            .split(" and ")
            .flat_map(|part| part.split([',', '&', '+']))
            .collect();
        // "Workshop and tour" are parts of one day out.
        let is_one_outing = event_count == 1
            && !occasions.is_empty()
            && occasions.iter().all(|occasion| is_activity(occasion));
        let mut parts: Vec<_> = part_texts.into_iter().map(read).collect();
        // The second part of "Our play - new place and time" or "Choir for Years 3 and 4" names nothing.
        let has_one_name = parts
            .iter()
            .filter(|part| !part.theme.terms.is_empty())
            .count()
            == 1;
        if parts.len() == 1 || is_one_outing || has_one_name {
            parts = vec![whole.clone()];
        }
        let is_newsletter =
            whole.cues.has(Cue::Newsletter) || event_count >= NEWSLETTER_EVENT_COUNT;
        let names_subject =
            !occasions.is_empty() || !is_newsletter && !whole.theme.terms.is_empty();
        Self {
            is_on_one_subject: parts.len() == 1 && names_subject,
            whole,
            parts,
        }
    }

    /// Returns the theme of a letter on one subject.
    pub fn get_subject_theme(&self) -> Option<&Theme> {
        self.is_on_one_subject.then_some(&self.whole.theme)
    }

    /// Where the title or a short letter announces a change, marks the sentences that may be that change.
    pub fn mark_updates(&self, lines: &mut [Line]) {
        let is_notice = lines.len() <= MAX_NOTICE_LINE_COUNT
            && lines
                .iter()
                .any(|line| line.statement.cues.has(Cue::Unchanged));
        if !self.whole.is_change() && !is_notice {
            return;
        }
        let theme = &self.whole.theme;
        for statement in lines.iter_mut().map(|line| &mut line.statement) {
            // A dated sentence about something else gives the reason: "the hall is booked on 5 May".
            statement.is_in_update = !statement.is_dated_event()
                || statement.theme.terms.is_empty()
                || statement.theme.count_shared_terms(theme) > 0
                || statement.theme.refers_to(theme);
        }
    }
}

/// Returns the stems of `title`, apart from those that announce a change. Empty if it names only a group.
pub fn list_naming_stems(title: &Statement) -> Vec<String> {
    let mut words = split_words(&title.text);
    words.retain(|word| {
        let is_cue = |cue: &Cue| title.cues.has_within(*cue, &word.span);
        classify_word(&word.stem) != WordClass::Ignored
            && ![Cue::Changed, Cue::Cancelled].iter().any(is_cue)
    });
    let names_group = |word: &Word| {
        word.text.contains(char::is_numeric) || WordList::SchoolStage.contains(&word.text)
    };
    if words.iter().all(names_group) {
        return Vec::new();
    }
    words.into_iter().map(|word| word.stem).collect()
}
