//! Divides a letter into sections, one for each event or request, so that a price or a time is never
//! taken from the event next to it.

use bookbag_extraction::{Audience, resolve_audience};

use super::{
    Statement,
    boundary::choose_section,
    letter::{Line, read_lines},
    theme::Theme,
};
use crate::{
    Knowledge, Source,
    language::{Cue, Terms},
};

/// A letter with this many dated events is a newsletter, whatever its title.
const NEWSLETTER_EVENT_COUNT: usize = 4;

#[derive(Default)]
pub struct Section<'a> {
    pub statements: Vec<Statement<'a>>,
    /// The theme of the statements that name it.
    pub theme: Theme,
    /// How many of the leading statements name it: all up to the first dated one, or the first sentence.
    name_count: usize,
    /// Whether it holds more than headings.
    pub has_sentence: bool,
    /// The heading of the list or paragraph that holds it.
    heading: Option<Statement<'a>>,
    /// The parts of the letter's title that name it.
    titles: Vec<Statement<'a>>,
}

impl<'a> Section<'a> {
    pub fn from_statement(statement: Statement<'a>) -> Self {
        let mut section = Self::default();
        section.push(statement, false);
        section.name_statements();
        section
    }

    pub fn is_dated(&self) -> bool {
        self.statements.iter().any(Statement::is_dated_event)
    }

    fn push(&mut self, mut statement: Statement<'a>, is_heading: bool) {
        if let Some(previous) = self
            .statements
            .last()
            .filter(|previous| statement.continues(previous))
        {
            statement.terms.extend(previous.theme.terms.iter().cloned());
        }
        let is_naming = !self.is_dated()
            && (statement.is_dated_event() || statement.is_cancellation() || !self.has_sentence)
            || self.theme.terms.is_empty();
        self.has_sentence |= !is_heading;
        self.statements.push(statement);
        if is_naming {
            self.name_count = self.statements.len();
            self.statements
                .iter()
                .for_each(|statement| self.theme.extend(&statement.theme));
        }
    }

    /// Removes the last sentence, if it names the event whose date `dated` gives.
    fn take_introduction(&mut self, dated: &Statement) -> Option<Statement<'a>> {
        let is_spare = self.statements.len() > self.name_count && dated.is_dated_event();
        self.statements.pop_if(|last| {
            is_spare
                && last.dates.is_empty()
                && dated.theme.refers_to(&last.theme)
                && !last.theme.refers_to(&self.theme)
        })
    }

    /// Gives each statement the terms that name the section.
    fn name_statements(&mut self) {
        let naming = || {
            self.statements[..self.name_count]
                .iter()
                .chain(&self.titles)
        };
        let name_terms: Terms = naming()
            .flat_map(|statement| statement.terms.iter().cloned())
            .collect();
        let broader_name_terms: Terms = naming()
            .flat_map(|statement| statement.broader_terms.iter().cloned())
            .collect();
        for statement in &mut self.statements {
            statement.name_terms = name_terms.clone();
            statement.broader_name_terms = broader_name_terms.clone();
        }
        for title in &self.titles {
            self.theme.extend(&title.theme);
        }
    }

    /// Gives each statement that names nobody the audience of the section, else of its heading or letter.
    fn assign_audience(&mut self, letter_audience: &Audience) {
        let naming = self.statements[..self.name_count]
            .iter()
            .rev()
            .chain(&self.heading);
        // A greeting to one class does not make the rest of its paragraph that class's.
        let has_subject = self.is_dated()
            || !self.theme.occasions.is_empty()
            || !self.titles.is_empty()
            || self.heading.is_some()
            || self
                .statements
                .iter()
                .any(|statement| !statement.amounts.is_empty() || !statement.dates.is_empty());
        let named = naming
            .map(|statement| &statement.audience)
            .find(|audience| audience.is_named && has_subject);
        let audience = named.unwrap_or(letter_audience).clone();
        for statement in self
            .statements
            .iter_mut()
            .filter(|statement| !statement.audience.is_named)
        {
            statement.audience = audience.clone();
        }
    }
}

pub fn read_sections<'a>(
    source: &'a Source,
    knowledge: &'a Knowledge,
    household_stems: &Terms,
) -> Vec<Section<'a>> {
    let mut lines = read_lines(source, knowledge, household_stems);
    let subject = source.subject.as_deref().unwrap_or_default();
    let leading_headings = lines
        .iter()
        .take_while(|line| line.is_heading())
        .map(|line| line.statement.text.as_str());
    let title_text = if subject.is_empty() {
        leading_headings.collect::<Vec<_>>().join(" ")
    } else {
        subject.to_owned()
    };
    let read_title =
        |text: &str| Statement::read(text.to_owned(), source, source.written_on, household_stems);
    let title_parts: Vec<_> = title_text
        .split(" and ")
        .flat_map(|part| part.split([',', '&', '+']))
        .map(read_title)
        .collect();

    let greeting = lines
        .iter()
        .find(|line| line.is_greeting())
        .map(|line| line.statement.audience.clone());
    let letter_audience = greeting
        .filter(|audience| audience.is_named)
        .unwrap_or_else(|| resolve_audience(&title_text, source.school_id, &knowledge.household));
    let is_newsletter = lines
        .iter()
        .filter(|line| line.statement.is_dated_event())
        .count()
        >= NEWSLETTER_EVENT_COUNT;
    let sole_title = match title_parts.as_slice() {
        [title]
            if !title.theme.occasions.is_empty()
                || !title.cues.has(Cue::Newsletter)
                    && !is_newsletter
                    && !title.theme.terms.is_empty() =>
        {
            Some(title)
        }
        _ => None,
    };

    if sole_title.is_some_and(|title| {
        !title.theme.occasions.is_empty()
            && !title
                .cues
                .has_any(&[Cue::Closure, Cue::HalfTerm, Cue::Holiday])
    }) {
        lines
            .iter_mut()
            .for_each(|line| line.statement.discount_closure());
    }

    let mut sections = divide_lines(lines, sole_title.map(|title| &title.theme));
    for title in &title_parts {
        let is_only_section = sections.len() == 1;
        let main_index = find_main_section(&sections, &title.theme)
            .or((is_only_section || sole_title.is_some()).then_some(0));
        if let Some(section) = main_index.and_then(|index| sections.get_mut(index)) {
            section.titles.push(title.clone());
        }
    }
    for section in &mut sections {
        let context = sole_title
            .into_iter()
            .chain(&section.heading)
            .flat_map(|statement| statement.terms.union(&statement.broader_terms));
        let context_terms: Terms = context.cloned().collect();
        section.statements.iter_mut().for_each(|statement| {
            statement
                .context_terms
                .extend(context_terms.iter().cloned())
        });
        section.name_statements();
        section.assign_audience(&letter_audience);
    }
    sections
}

/// Returns the section that `title` names: the first dated one that shares a term, else the first that does.
pub fn find_main_section(sections: &[Section], title: &Theme) -> Option<usize> {
    let is_named = |section: &Section| {
        section.theme.count_shared_terms(title) > 0 || title.refers_to(&section.theme)
    };
    let find = |is_match: &dyn Fn(&Section) -> bool| sections.iter().position(is_match);
    find(&|section| section.is_dated() && is_named(section) && !section.theme.differs_from(title))
        .or_else(|| find(&is_named))
}

/// `title` is the theme of a letter on one subject.
fn divide_lines<'a>(lines: Vec<Line<'a>>, title: Option<&Theme>) -> Vec<Section<'a>> {
    let mut sections: Vec<Section> = Vec::new();
    let mut current_index: Option<usize> = None;
    let mut heading = None;
    for line in lines.into_iter().filter(|line| !line.is_greeting()) {
        if line.starts_paragraph || line.is_heading() {
            heading = line.is_heading().then(|| line.statement.clone());
        }
        let index = current_index
            .and_then(|index| choose_section(&line, &sections, index, title))
            .unwrap_or_else(|| {
                let mut section = Section {
                    heading: heading.clone(),
                    ..Section::default()
                };
                let previous = current_index
                    .filter(|_| !line.starts_paragraph)
                    .map(|index| &mut sections[index]);
                if let Some(introduction) =
                    previous.and_then(|previous| previous.take_introduction(&line.statement))
                {
                    section.push(introduction, false);
                }
                sections.push(section);
                sections.len() - 1
            });
        let is_heading = line.is_heading();
        sections[index].push(line.statement, is_heading);
        current_index = Some(index);
    }
    sections
}
