//! Divides a letter into sections, one for each event or request, so that a price or a time is never
//! taken from the event next to it.

use std::rc::Rc;

use bookbag_extraction::{Audience, resolve_audience};

use super::{
    DateMention, DateRole, Statement, TimeRole,
    audience::{discount_passing_groups, is_part_of_location, narrow_substituted_cancellations},
    boundary::{Outline, choose_section, turns_to_earlier_topic},
    calendar::revise_term_dates,
    letter::{Line, read_lines},
    location::mark_venue_rows,
    sharing::{join_loose_sections, share_closing_sentences},
    theme::Theme,
    title::{Title, list_naming_stems},
};
use crate::{
    Knowledge, Source,
    language::{Cue, Terms, stem_word},
};

const MAX_NOTE_LINE_COUNT: usize = 5;
const MIN_RESIDENTIAL_PENCE: i32 = 10_000;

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
    /// The words by which its letter's title may name an earlier topic.
    pub title_stems: Vec<String>,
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

    /// Gives each statement the terms of its heading, and of the title of a letter on one subject.
    fn add_context(&mut self, title: &Title<'a>) {
        let subject = title.is_on_one_subject.then_some(&title.whole);
        let context = subject
            .into_iter()
            .chain(&self.heading)
            .flat_map(|statement| statement.terms.union(&statement.broader_terms));
        let context_terms: Rc<Terms> = Rc::new(context.cloned().collect());
        for statement in &mut self.statements {
            statement.context_terms = Rc::clone(&context_terms);
        }
    }

    /// An event with a coach is a trip, one of several days with a large price is a residential, and a
    /// note of a child's part and clothes is about a performance.
    fn list_implied_terms(&self) -> Vec<String> {
        let has_any = |is_met: fn(&Statement) -> bool| self.statements.iter().any(is_met);
        let has_transport = has_any(|statement| statement.terms.contains("coach"));
        let has_departure = has_any(|statement| {
            statement
                .times
                .iter()
                .any(|time| time.role == TimeRole::Departure)
        });
        let has_return = has_any(|statement| {
            statement
                .times
                .iter()
                .any(|time| time.role == TimeRole::End)
        });
        let has_destination =
            has_any(|statement| statement.is_dated_event() && statement.location_offset.is_some());
        let is_trip = (has_departure && (has_transport || has_return)
            || has_transport && has_destination)
            && !has_any(|statement| statement.dates.iter().any(DateMention::is_term_date));
        let is_residential =
            has_any(|statement| statement.dates.iter().any(|date| date.dates.end.is_some()))
                && has_any(|statement| {
                    statement
                        .amounts
                        .iter()
                        .any(|amount| amount.pence >= Some(MIN_RESIDENTIAL_PENCE))
                })
                && self.theme.has_only_activities();
        let is_cast = has_any(|statement| statement.broader_terms.contains("stage-role"))
            && has_any(|statement| statement.cues.has(Cue::Clothing))
            && !self.is_dated();
        [
            (is_cast, "production"),
            (is_cast, "concert"),
            (is_cast, "nativity"),
            (is_trip || is_residential, "trip"),
            (is_residential, "residential"),
        ]
        .into_iter()
        .filter(|(is_implied, _)| *is_implied)
        .map(|(_, word)| stem_word(word))
        .collect()
    }

    /// Gives each statement the terms that name the section.
    fn name_statements(&mut self) {
        let implied_terms = self.list_implied_terms();
        self.theme.add_broader_occasions(&implied_terms);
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
            .chain(implied_terms.iter().cloned())
            .collect();
        let (name_terms, broader_name_terms) = (Rc::new(name_terms), Rc::new(broader_name_terms));
        for statement in &mut self.statements {
            statement.name_terms = Rc::clone(&name_terms);
            statement.broader_name_terms = Rc::clone(&broader_name_terms);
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

/// `earlier_sections` are those of the household's earlier letters.
pub fn read_sections<'a>(
    source: &'a Source,
    knowledge: &'a Knowledge,
    household_stems: &Terms,
    earlier_sections: &[Section],
) -> Vec<Section<'a>> {
    let mut lines = read_lines(source, knowledge, household_stems);
    let event_count = lines
        .iter()
        .filter(|line| line.statement.is_dated_event())
        .count();
    let title = Title::read(source, &lines, event_count, household_stems);
    discount_passing_groups(&mut lines, &knowledge.household, &title.whole.text);
    revise_term_dates(&mut lines, &title);
    title.mark_updates(&mut lines);
    mark_reasons(&mut lines);
    narrow_substituted_cancellations(&mut lines);
    mark_venue_rows(&mut lines, household_stems);

    let greeting = lines.iter().find(|line| line.is_greeting());
    let letter_audience = greeting
        .map(|line| line.statement.audience.clone())
        .filter(|audience| audience.is_named)
        .unwrap_or_else(|| {
            let resolve = |text| resolve_audience(text, source.school_id, &knowledge.household);
            let audience = resolve(&title.whole.text);
            if is_part_of_location(&title.whole.text, &audience) {
                resolve("")
            } else {
                audience
            }
        });
    let is_diary = title.whole.cues.has_any(&[Cue::Calendar, Cue::Newsletter])
        && title.whole.theme.occasions.is_empty();
    let outline = Outline {
        title: title.get_subject_theme(),
        has_diary: lines.iter().filter(|line| line.is_diary_entry()).count() > 1,
        is_short_note: title.is_on_one_subject && lines.len() <= MAX_NOTE_LINE_COUNT,
        has_one_event: event_count <= 1 && !title.whole.cues.has(Cue::Newsletter),
    };
    let mut sections = divide_lines(lines, &outline, earlier_sections);
    if (title.is_on_one_subject || source.subject.is_none()) && !is_diary {
        share_closing_sentences(&mut sections);
    }
    if let Some(theme) = outline.title {
        join_loose_sections(&mut sections, theme);
    }
    attach_title(&mut sections, &title);
    for section in &mut sections {
        section.add_context(&title);
        section.name_statements();
        section.assign_audience(&letter_audience);
    }
    sections
}

/// "The hall is booked on 13 July" cancels nothing when the next sentence gives a new date.
fn mark_reasons(lines: &mut [Line]) {
    for index in 1..lines.len() {
        let next = &lines[index].statement;
        let has_new_date = next.dates.iter().any(|date| {
            date.is_replacement || date.role == DateRole::Event && next.cues.has(Cue::Changed)
        });
        lines[index - 1].statement.precedes_new_date = has_new_date;
    }
}

/// Gives each part of `title` to the section that it names.
fn attach_title<'a>(sections: &mut [Section<'a>], title: &Title<'a>) {
    let default_index = (sections.len() == 1 || title.is_on_one_subject).then_some(0);
    for part in &title.parts {
        let index = find_main_section(sections, &part.theme).or(default_index);
        if let Some(section) = index.and_then(|index| sections.get_mut(index)) {
            section.titles.push(part.clone());
            section.title_stems.extend(list_naming_stems(part));
        }
    }
    let is_unnamed =
        |section: &&mut Section| section.titles.is_empty() && section.theme.occasions.is_empty();
    for section in sections
        .iter_mut()
        .filter(is_unnamed)
        .filter(|_| title.is_on_one_subject)
    {
        section.title_stems = list_naming_stems(&title.whole);
    }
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

fn divide_lines<'a>(
    lines: Vec<Line<'a>>,
    outline: &Outline,
    earlier_sections: &[Section],
) -> Vec<Section<'a>> {
    let mut sections: Vec<Section> = Vec::new();
    let mut current_index: Option<usize> = None;
    let mut heading = None;
    for line in lines.into_iter().filter(|line| !line.is_greeting()) {
        if line.starts_paragraph || line.is_heading() {
            heading = line.is_heading().then(|| line.statement.clone());
        }
        let index = current_index
            .and_then(|index| choose_section(&line, &sections, index, outline))
            .filter(|index| {
                !turns_to_earlier_topic(
                    &line.statement,
                    &sections[*index],
                    outline.title,
                    earlier_sections,
                )
            })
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
